export const map = {
  label: 'Map: {{name}}',
  offline: 'No internet. The map still works.',
  search: 'Address, plot or office',
  settings: 'Settings',
  coordinates: 'Coordinates',
  shareLocation: 'Share location',
  resetNorth: 'Reset to north',
  showMunicipality: 'Back to the municipality',
  toolbar: {
    layers: 'Layers',
    measure: 'Measure',
    report: 'Report',
    record: 'Record',
    myItems: 'Mine',
  },
};
