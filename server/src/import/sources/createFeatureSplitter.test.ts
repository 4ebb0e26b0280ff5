import fc from 'fast-check';

import {createFeatureSplitter} from './createFeatureSplitter';

const syntaxText = fc.string({
  unit: fc.constantFrom('{', '}', '"', '\\', '[', 'features'),
});
const objects = fc.array(
  fc.object({key: syntaxText, values: [syntaxText], maxDepth: 2}),
);

function splitInChunks(collection: object, chunkLength: number) {
  const splitter = createFeatureSplitter();
  const chunks = JSON.stringify(collection, null, 1).match(
    new RegExp(`.{1,${chunkLength}}`, 'gs'),
  );
  const features = chunks
    .flatMap(splitter.splitChunk)
    .map(text => JSON.parse(text));
  return {features, root: JSON.parse(splitter.getRootText())};
}

it('separates the features from the other members, wherever the chunks end', () => {
  fc.assert(
    fc.property(
      objects,
      objects,
      fc.integer({min: 1, max: 50}),
      (features, links, chunkLength) => {
        const result = splitInChunks(
          {name: 'features', features, links},
          chunkLength,
        );

        expect(result).toEqual({
          features,
          root: {name: 'features', features: features.map(() => null), links},
        });
      },
    ),
  );
});
