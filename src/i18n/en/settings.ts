export const settings = {
  language: 'Language',
  coordinateFormat: 'Coordinate format',
  storedData: 'Data on this phone',
  information: 'Information',
  cache: {
    title: 'Clear cache',
    size: 'Uses {{size}}',
    confirmTitle: 'Clear the cache?',
    confirmDescription:
      'This removes the saved layer catalogue, offline search data and layer tiles. Your places, routes, reports, photos and layer choices stay.',
    clear: 'Clear',
    cleared: 'Cache cleared',
    clearFailed: 'Could not clear the whole cache. Try again.',
  },
  about: {
    title: 'About',
    summary: 'Contact, privacy and data sources',
    version: '{{name}} · version {{version}}',
    contact: 'Write to the municipality',
    privacyPolicy: 'Privacy policy',
  },
  privacy: {
    title: 'What leaves your phone',
    reports: {
      title: 'Reports',
      description:
        'The municipality receives the category, description, location and photo of each report that you send.',
    },
    search: {
      title: 'Searches',
      description:
        'The text that you search for goes to the municipality’s server.',
    },
    layers: {
      title: 'Map layers',
      description:
        'A layer’s provider receives the area that you view and the points that you tap. Like every server, it sees your IP address.',
    },
    local: {
      title: 'The rest stays with you',
      description:
        'Places and routes stay on your phone and in its backup, unless you share them. There are no accounts, adverts or analytics.',
    },
  },
  credits: {
    title: 'Data sources and credits',
    baseMap: 'Base map',
    searchData: 'Search',
    searchDataSource:
      'Plots, addresses and public points published by the municipality',
    layers: 'Layers',
    layersSource: 'Each layer names its source in its legend',
    mapEngine: 'Map engine',
    icons: 'Icons',
    typeface: 'Typeface',
  },
};
