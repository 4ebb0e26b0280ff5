import {labelFeatures} from './labelFeatures';

const ATTRIBUTES = [
  {name: 'numer', label: 'Numer'},
  {name: 'obreb', label: 'Obręb'},
];

function buildFeature(properties) {
  return Object.entries(properties).map(([name, value]) => ({name, value}));
}

it('keeps only the chosen attributes, in the chosen order', () => {
  const feature = buildFeature({gid: '7', obreb: 'Górki', numer: '15/1'});

  expect(labelFeatures([feature], ATTRIBUTES)).toEqual([
    [
      {label: 'Numer', value: '15/1'},
      {label: 'Obręb', value: 'Górki'},
    ],
  ]);
});

it('matches an attribute name in either case', () => {
  const feature = buildFeature({NUMER: '15/1'});

  expect(labelFeatures([feature], ATTRIBUTES)).toEqual([
    [{label: 'Numer', value: '15/1'}],
  ]);
});

it.each(['', ' ', 'Null'])(
  'drops a feature whose only value is "%s"',
  numer => {
    expect(labelFeatures([buildFeature({numer})], ATTRIBUTES)).toEqual([]);
  },
);

it('merges features that differ only in hidden attributes', () => {
  const features = [
    buildFeature({gid: '1', numer: '15/1'}),
    buildFeature({gid: '2', numer: '15/1'}),
  ];

  expect(labelFeatures(features, ATTRIBUTES)).toHaveLength(1);
});

it('keeps ten features of a service that ignores FEATURE_COUNT', () => {
  const features = Array.from({length: 500}, (_, index) =>
    buildFeature({numer: String(index)}),
  );

  expect(labelFeatures(features, ATTRIBUTES)).toHaveLength(10);
});
