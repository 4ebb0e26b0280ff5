import {mapColumns} from './columns';
import {addresses} from './datasets/addresses';
import {plots} from './datasets/plots';

it.each([
  [['STREET', 'House Number', 'Locality']],
  [['Ulica', 'Nr domu', 'MIEJSCOWOŚĆ']],
  [['ulica', 'numerPorzadkowy', 'miejscowosc']],
  [['ULIC_nazwa', 'Numer', 'SIMC_nazwa']],
  [['NAZWA_ULC', 'NUMER_PORZ', 'miejscowoś']],
  [['Ulica (pełna nazwa)', 'house_numb', 'miejscowo']],
])('recognises the address columns %j', columns => {
  const mapping = mapColumns(columns, addresses, {});

  expect(Object.fromEntries(mapping)).toEqual({
    street: 0,
    house_number: 1,
    locality: 2,
  });
});

it.each(['identyfika', 'ID_DZIALKI', 'parcel_identifier'])(
  'prefers %s to id and teryt as the plot identifier',
  column => {
    expect(mapColumns(['id', 'teryt', column], plots, {}).get('id')).toBe(2);
  },
);

it('prefers the column that --field names', () => {
  expect(mapColumns(['id', 'KLUCZ'], plots, {id: 'klucz'}).get('id')).toBe(1);
});

it.each([
  [['klucz'], {}, 'Name it with --field id=COLUMN'],
  [['id'], {precinct: 'rejon'}, 'there is no column "rejon"'],
  [['id', 'Obręb', 'obreb'], {}, '"Obręb" and "obreb" could each be precinct'],
])(
  'refuses the columns %j with the overrides %j',
  (columns, overrides, expectedMessage) => {
    expect(() => mapColumns(columns, plots, overrides)).toThrow(
      expectedMessage,
    );
  },
);
