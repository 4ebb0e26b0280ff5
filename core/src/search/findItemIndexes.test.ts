import fc from 'fast-check';

import {
  buildAddress,
  buildPlot,
  buildPublicPoint,
} from '@test/builders/searchItems';

import {findItemIndexes} from './findItemIndexes';
import {buildGroups} from './searchGroup';
import {createSearchIndex} from './searchIndex';
import {sortSearchItems} from './sortSearchItems';

const UNIT = '061006_2';

const ITEMS = [
  ...[
    'Lipowa 120',
    'Lipowa 12A',
    'Lipowa 12',
    'Lipowa 2',
    'Aleja Lipowa 2',
    'Lisowa 7',
    'Żytnia 6/8',
    'Żytnia 98-100',
    'Żytnia 5 B',
    '1 Maja 3',
    '3 Maja 1',
    '3 Maja 5',
    '11 Listopada 4',
    'Dywizjonu 303 9',
    'Jana Pawła II 17',
    'Kościuszki 8',
    'gen. Józefa Bema 4',
    'Doktora Witolda Chodźki 1',
    'Marii Konopnickiej 2',
    'Sportowa 2',
  ].map(label => buildAddress(label)),
  buildAddress('Lipowa 2', {
    id: 'Lipowa 2, Kijany',
    subtitle: 'Kijany',
    locality: 'Kijany',
  }),
  buildAddress('Nowa Wieś 12', {subtitle: 'Nowa Wieś', locality: 'Nowa Wieś'}),
  buildPlot(`${UNIT}.0004.12`, {subtitle: 'Nowa Wieś'}),
  buildPlot(`${UNIT}.0004.120`, {subtitle: 'Nowa Wieś'}),
  buildPlot(`${UNIT}.0004..77`, {subtitle: 'Nowa Wieś'}),
  buildPlot(`${UNIT}.0012.AR_1.12/3`),
  buildPlot(`${UNIT}.0012.AR_12.12/3`),
  buildPlot('p-1', {label: '1234/5', subtitle: 'Precinct 7'}),
  ...[
    'Szkoła Podstawowa nr 2 im. Marii Konopnickiej',
    'Szkoła Podstawowa nr 20 w Borowinie',
    'XIV Liceum Ogólnokształcące',
    'Miejski Ośrodek Sportu i Rekreacji',
    'Muzeum na Zamku',
    'Urząd Pocztowy',
    'Urząd Miejski',
  ].map(label => buildPublicPoint(label)),
  buildPublicPoint('Apteka', {address: 'ul. Lipowa 12'}),
];

function findIds(query, kind, items = ITEMS) {
  const sortedItems = sortSearchItems(items);
  const index = createSearchIndex(buildGroups(sortedItems));
  return findItemIndexes(index, query, kind).map(
    itemIndex => sortedItems[itemIndex].id,
  );
}

describe('addresses', () => {
  it.each([
    ['LIPOWA12a', 'Lipowa 12A'],
    ['zytnia 5b', 'Żytnia 5 B'],
    ['Żytnia 5 B'.normalize('NFD'), 'Żytnia 5 B'],
    ['Lipowa 12a/7', 'Lipowa 12A'],
    ['Lipowa 12m7', 'Lipowa 12'],
    ['Lipowa 12 kl. 2 lok. 7', 'Lipowa 12'],
    ['Borowin, ulica Lipowa nr 12', 'Lipowa 12'],
    ['Lipowa 12, 05-990 Borowin, Polska', 'Lipowa 12'],
    ['Lipowa 2 Kijany', 'Lipowa 2, Kijany'],
    ['al. Lipowa 2', 'Aleja Lipowa 2'],
    ['Żytnia 8', 'Żytnia 6/8'],
    ['Żytnia 98-100', 'Żytnia 98-100'],
    ['3 Maja', '3 Maja 1'],
    ['Trzeciego Maja 5', '3 Maja 5'],
    ['11 l', '11 Listopada 4'],
    ['Dywizjonu 303 9', 'Dywizjonu 303 9'],
    ['Jana Pawła 2 17', 'Jana Pawła II 17'],
    ['Tadeusza Kościuszki 8', 'Kościuszki 8'],
    ['Generała Bema 4', 'gen. Józefa Bema 4'],
    ['dr Chodźki 1', 'Doktora Witolda Chodźki 1'],
    ['Konopnicka 2', 'Marii Konopnickiej 2'],
    ['nowa wies 12', 'Nowa Wieś 12'],
  ])('ranks first for "%s": %s', (query, expectedId) => {
    expect(findIds(query)[0]).toBe(expectedId);
  });

  it.each([
    'Kosciuzski 8',
    'Kosciszki 8',
    'Kosciuuszki 8',
    'Losciuszki 8',
    'Oksciuszki 8',
    'Kosxiusz 8',
  ])('corrects the typo in "%s"', query => {
    expect(findIds(query)).toEqual(['Kościuszki 8']);
  });

  it('lists the exact house, longer numbers and then public points there', () => {
    expect(findIds('lipowa 12')).toEqual([
      'Lipowa 12',
      'Lipowa 12A',
      'Lipowa 120',
      'Apteka',
    ]);
  });

  it('does not take the name of a street for a typo of another', () => {
    expect(findIds('Lipowa 7')).toEqual([]);
  });
});

describe('plots', () => {
  it.each([
    ['12\\3', ['0012.AR_1.12/3', '0012.AR_12.12/3']],
    ['dz. 12/3 obr. 12 arkusz mapy 1', ['0012.AR_1.12/3']],
    ['0004 120', ['0004.120']],
    ['obręb Nowa Wieś, dz. 12', ['0004.12', '0004.120']],
    ['działka 120 obręb 4, gm. Borowin', ['0004.120']],
    [`${UNIT}.0012.12/3`, ['0012.AR_1.12/3', '0012.AR_12.12/3']],
    [`${UNIT}.0012.ar_12.12/3`, ['0012.AR_12.12/3']],
    [`${UNIT}.0012.A`, ['0012.AR_1.12/3', '0012.AR_12.12/3']],
    [`${UNIT}.0004..77`, ['0004..77']],
  ])('finds for "%s": %j', (query, expectedSuffixes) => {
    expect(findIds(query)).toEqual(
      expectedSuffixes.map(suffix => `${UNIT}.${suffix}`),
    );
  });

  it('lists the exact plot, its subdivisions and then longer numbers', () => {
    expect(findIds('12', 'plot')).toEqual([
      `${UNIT}.0004.12`,
      `${UNIT}.0012.AR_1.12/3`,
      `${UNIT}.0012.AR_12.12/3`,
      'p-1',
      `${UNIT}.0004.120`,
    ]);
  });

  it('finds a plot whose id is not a cadastral identifier', () => {
    expect(findIds('1234/5')).toEqual(['p-1']);
  });
});

describe('public points', () => {
  it.each([
    ['sp2', 'Szkoła Podstawowa nr 2 im. Marii Konopnickiej'],
    [
      'szkoła nr 2 w Borowinie',
      'Szkoła Podstawowa nr 2 im. Marii Konopnickiej',
    ],
    ['14 LO', 'XIV Liceum Ogólnokształcące'],
    ['MOSiR', 'Miejski Ośrodek Sportu i Rekreacji'],
    ['zamek', 'Muzeum na Zamku'],
    ['poczta Borowin', 'Urząd Pocztowy'],
    ['urząd miasta', 'Urząd Miejski'],
    ['apteka na Lipowej', 'Apteka'],
  ])('ranks first for "%s": %s', (query, expectedId) => {
    expect(findIds(query)[0]).toBe(expectedId);
  });
});

it.each([
  'Lipowa 13',
  'Lipowa 121',
  '3 Maja 3',
  '11 Listopada 1',
  '1234/6',
  '12/3 obręb 1',
  '061006_1.0004.12',
])('never changes a number: "%s" finds nothing', query => {
  expect(findIds(query)).toEqual([]);
});

it.each(['', ' ?! ', 'constructor', 'Nieznana 12 Borowin'])(
  'finds nothing for "%s"',
  query => {
    expect(findIds(query)).toEqual([]);
  },
);

it('returns only the requested kind', () => {
  expect(findIds('lipowa 12', 'poi')).toEqual(['Apteka']);
});

it('returns the 50 lowest numbers of a long street', () => {
  const labels = Array.from({length: 120}, (_, index) => `Długa ${index + 1}`);
  const items = labels.map(label => buildAddress(label)).reverse();

  expect(findIds('dluga', undefined, items)).toEqual(labels.slice(0, 50));
});

it('returns each item at most once for any text', () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom('12', 'lipowa', 'obr', 'm', '/', UNIT),
  );

  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const ids = findIds(fragments.join(' '));
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});
