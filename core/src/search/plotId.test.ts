import {parsePlotId} from './plotId';

describe('parsePlotId', () => {
  it.each([
    ['149901_1.0007.1234/5', '0007', null, '1234/5'],
    ['149901_1.0001.AR_2.15/1', '0001', '2', '15/1'],
    ['149901_1.0004..15', '0004', null, '.15'],
  ])('splits %s', (id, precinctNumber, sheetNumber, plotNumber) => {
    expect(parsePlotId(id)).toEqual({
      unit: '149901_1',
      precinctNumber,
      sheetNumber,
      plotNumber,
    });
  });

  it.each(['p-1', '1234/5', '149901_1.0007.'])('returns null for %s', id => {
    expect(parsePlotId(id)).toBeNull();
  });
});
