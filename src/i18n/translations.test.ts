import {en} from './en';
import {pl} from './pl';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key]
      : listKeys(value, `${prefix}${key}.`),
  );
}

function removePluralSuffixes(keys) {
  return [...new Set(keys.map(key => key.replace(PLURAL_SUFFIX, '')))].sort();
}

it('has the same keys in Polish and English', () => {
  expect(removePluralSuffixes(listKeys(en))).toEqual(
    removePluralSuffixes(listKeys(pl)),
  );
});

it.each([
  ['Polish', pl, ['one', 'few', 'many']],
  ['English', en, ['one', 'other']],
])('has every %s plural form', (_language, resource, forms) => {
  const pluralKeys = listKeys(resource).filter(key => PLURAL_SUFFIX.test(key));

  const expectedKeys = removePluralSuffixes(pluralKeys).flatMap(key =>
    forms.map(form => `${key}_${form}`),
  );

  expect(pluralKeys).toEqual(expect.arrayContaining(expectedKeys));
});
