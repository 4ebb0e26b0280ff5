import {formatPolishTime, parsePolishTime} from './polishTime';

it.each([
  ['2026-01-05', '2026-01-04T23:00:00Z'],
  ['2026-07-05', '2026-07-04T22:00:00Z'],
  ['05.01.2026', '2026-01-04T23:00:00Z'],
  ['5.01.2026 9:30', '2026-01-05T08:30:00Z'],
  ['2026-01-05 14:20:07', '2026-01-05T13:20:07Z'],
  ['2026-01-05T14:20', '2026-01-05T13:20:00Z'],
  ['2026-01-05T14:20:00Z', '2026-01-05T14:20:00Z'],
])('reads "%s" as %s', (text, expected) => {
  expect(parsePolishTime(text)).toEqual(new Date(expected));
});

it.each(['', '2026', '2026-02-30', '01/05/2026', 'wczoraj'])(
  'rejects "%s"',
  text => {
    expect(parsePolishTime(text)).toBeNull();
  },
);

it('writes summer time', () => {
  expect(formatPolishTime(new Date('2026-07-04T22:05:00Z'))).toBe(
    '2026-07-05 00:05:00',
  );
});
