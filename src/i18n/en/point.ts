export const point = {
  title: 'Selected point',
  outsideMunicipality: 'This point lies outside the municipality.',
  report: 'Report here',
  recommend: 'Recommend place',
  recommendShort: 'Recommend',
  share: 'Share',
  shareLocation: {
    title: 'Your location',
    description: 'Send coordinates and a map link',
    accuracy: 'Accuracy',
    sharedName: 'My location',
  },
};
