export const measure = {
  length: 'Length',
  area: 'Area',
  perimeter: 'Perimeter',
  totalLength: 'Total length',
  undo: 'Undo',
  clear: 'Clear',
  saveAsPlace: 'Save as place',
  vertexCount_one: '{{count}} point',
  vertexCount_other: '{{count}} points',
  addFirstVertex: 'Tap the map to start measuring.',
  addVertices_one: 'Add {{count}} more point.',
  addVertices_other: 'Add {{count}} more points.',
  selfIntersecting:
    'The outline crosses itself, so the area cannot be calculated. Undo points until it no longer crosses.',
};
