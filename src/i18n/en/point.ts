export const point = {
  report: 'Report here',
  recommend: 'Recommend place',
  share: 'Share',
};
