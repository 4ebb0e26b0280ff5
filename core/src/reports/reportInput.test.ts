import {reportInputSchema} from './reportInput';

const descriptionSchema = reportInputSchema.shape.description;

it.each([
  ['9 characters', 'a'.repeat(9), false],
  ['10 characters', 'a'.repeat(10), true],
  ['1,000 characters', 'a'.repeat(1000), true],
  ['1,001 characters', 'a'.repeat(1001), false],
  ['5 characters padded with spaces', '   Lampa   \n', false],
  ['5 emoji', '💡'.repeat(5), false],
  ['1,000 emoji', '💡'.repeat(1000), true],
  ['999 characters with CRLF line breaks', `${'a\r\n'.repeat(499)}a`, true],
])('validates a description of %s', (_name, description, expected) => {
  expect(descriptionSchema.safeParse(description).success).toBe(expected);
});

it.each([
  ['CRLF', 'Dziura\r\nw jezdni', 'Dziura\nw jezdni'],
  ['control characters', 'Dziura\u0000 w \u001bjezdni', 'Dziura w jezdni'],
  ['decomposed letters', 'Złamana gałąź'.normalize('NFD'), 'Złamana gałąź'],
])('normalizes %s in a description', (_name, description, expected) => {
  expect(descriptionSchema.parse(description)).toBe(expected);
});
