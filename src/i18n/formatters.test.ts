import {createFormatters} from './formatters';

it.each([
  ['pl', 0, '0\u00a0m'],
  ['pl', 12.34, '12,3\u00a0m'],
  ['pl', 846.2, '846\u00a0m'],
  ['pl', 996.8, '1,00\u00a0km'],
  ['en', 1860, '1.86\u00a0km'],
])('formats a length in %s: %d m as "%s"', (language, lengthM, expected) => {
  expect(createFormatters(language).formatLength(lengthM)).toBe(expected);
});

it.each([
  [934.2, '934\u00a0m²'],
  [9999.5, '1,00\u00a0ha'],
  [48_200, '4,82\u00a0ha'],
])('formats %d m² as "%s"', (areaM2, expected) => {
  expect(createFormatters('pl').formatArea(areaM2)).toBe(expected);
});

it('writes a Polish month in the genitive', () => {
  expect(createFormatters('pl').formatDateTime('2020-01-05T14:20:00')).toBe(
    '5\u00a0stycznia 2020, 14:20',
  );
});

it('omits the current year', () => {
  expect(
    createFormatters('en').formatDate(
      `${new Date().getFullYear()}-03-07T12:00:00`,
    ),
  ).toBe('7\u00a0March');
});
