export const coordinates = {
  formats: {wgs84: {name: 'WGS84'}, cs92: {name: 'CS92'}},
};
