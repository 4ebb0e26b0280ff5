import {buildTrackSource, getChunkSources} from './routeShapes';

const [A, B, C, D] = [1, 2, 3, 4].map(lat => ({lat, lon: 21}));

function listLines(source) {
  return source.data.features.map(({properties, geometry}) => ({
    kind: properties.kind,
    lats: geometry.coordinates.map(([, lat]) => lat),
  }));
}

it('separates two segments with a gap line', () => {
  const source = buildTrackSource('route', [
    A,
    B,
    {...C, isSegmentStart: true},
    D,
  ]);

  expect(listLines(source)).toEqual([
    {kind: 'segment', lats: [1, 2]},
    {kind: 'gap', lats: [2, 3]},
    {kind: 'segment', lats: [3, 4]},
  ]);
});

it('builds no line from a single point', () => {
  expect(listLines(buildTrackSource('route', [A]))).toEqual([]);
});

it('joins a chunk to the end of the previous one', () => {
  const sources = getChunkSources([[A, B], [C]]);

  expect(listLines(sources[1])).toEqual([{kind: 'segment', lats: [2, 3]}]);
});

it('reuses the source of a completed chunk', () => {
  const completedChunk = [A, B];
  const [expectedSource] = getChunkSources([completedChunk, [C]]);

  const [source] = getChunkSources([completedChunk, [C, D]]);

  expect(source).toBe(expectedSource);
});
