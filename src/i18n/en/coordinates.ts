export const coordinates = {
  show: 'Show',
  swap: 'Swap',
  paste: 'Paste from clipboard',
  noPairInClipboard: 'There is no pair of coordinates in the clipboard.',
  notConverted:
    'Only valid coordinates in Poland can be converted. Switch back to see what you typed.',
  formats: {
    wgs84: {
      name: 'WGS84',
      option: 'WGS84 (degrees)',
      north: 'Latitude',
      east: 'Longitude',
      northExample: 'e.g. 52.2297',
      eastExample: 'e.g. 21.0122',
      swapHint:
        'This point lies outside the municipality. With latitude and longitude swapped, it lies inside.',
    },
    cs92: {
      name: 'CS92',
      option: 'CS92 (metres)',
      north: 'X (northing)',
      east: 'Y (easting)',
      northExample: 'e.g. 486 757.20',
      eastExample: 'e.g. 637 382.20',
      swapHint:
        'This point lies outside the municipality. With X and Y swapped, it lies inside.',
    },
  },
  errors: {
    required: 'Enter a value.',
    notANumber: 'This is not a number. Use digits and one comma or point.',
    tooManyDecimals: 'Enter at most 7 decimal places.',
    latitudeRange: 'Latitude must be between −90 and 90.',
    longitudeRange: 'Longitude must be between −180 and 180.',
    cs92Range: 'A CS92 value must be between 100 000 and 950 000 m.',
    cs2000: 'Seven digits look like the CS2000 grid. CS92 values have six.',
  },
};
