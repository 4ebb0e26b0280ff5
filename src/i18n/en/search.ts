export const search = {
  filters: {
    all: 'All',
    poi: 'Public points',
    poiShort: 'Points',
    plot: 'Plots',
    address: 'Addresses',
  },
  kinds: {poi: 'Public point', plot: 'Plot', address: 'Address'},
  precinct: 'Precinct {{number}}',
  mapSheet: 'sheet\u00a0{{number}}',
  outdated: 'Results may be outdated. The data was downloaded on {{date}}.',
  truncated:
    'These are the first {{limit}} results. Add a number, street or precinct.',
  intro: {
    title: 'What are you looking for?',
    description:
      'Type a street and house number, a plot number, or the name of an office, school or clinic.',
  },
  recent: {
    title: 'Recent searches',
    remove: 'Remove from history: {{text}}',
  },
  empty: {
    title: 'Nothing found',
    all: 'Check the spelling. Type, for example, “Polna 12”, “123/4” or “biblioteka”.',
    poi: 'Type a Polish name or a part of it, for example “biblioteka” or “SP 3”.',
    plot: 'Type a plot number, for example “123/4” or “123/4 obręb 7”.',
    address:
      'Type a street or village and a house number, for example “Polna 12”.',
    searchAll: 'Search everything',
  },
  offline: {
    title: 'No internet',
    description:
      'The offline search data has not been downloaded yet. Connect to the internet to search.',
  },
  unavailable: {
    title: 'Search is not responding',
    description:
      'The municipality’s server has a temporary problem, and the offline search data has not been downloaded yet.',
  },
  details: {
    plotId: 'Identifier',
    mapSheet: 'Map sheet',
    area: 'Area',
    approximateArea: 'about {{area}} (from map)',
    locality: 'Locality',
    plot: 'Plot',
    plotLink: '{{number}}, precinct {{precinct}}',
    plotUnavailable: 'Could not load the plot. Try again.',
    address: 'Address',
    openingHours: 'Opening hours',
    phone: 'Phone',
    website: 'Website',
  },
  index: {
    title: 'Offline search',
    stored: 'Downloaded {{date}} · {{size}}',
    missing: 'Data not downloaded',
    offline: 'Connect to the internet to download it',
    checking: 'Checking…',
    downloading: 'Downloading… {{percent}}%',
    upToDate: 'Up to date',
    waitingForWifi: 'Waiting for Wi-Fi',
    waitingForWifiWithSize: 'Waiting for Wi-Fi ({{size}})',
    failed: 'The download failed',
    storageFull: 'Not enough space on your phone',
    download: 'Download search data',
    refresh: 'Refresh search data',
  },
};
