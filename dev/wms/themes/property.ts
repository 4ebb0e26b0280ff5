import type {MapSymbol, Theme} from './Theme';

const GROUP = {pl: 'Nieruchomości i planowanie', en: 'Property and planning'};

function createZoneSymbol(code: string, name: string, fill: string): MapSymbol {
  return {
    label: `${code}  ${name}`,
    featureClass: code,
    kind: 'area',
    fill,
    stroke: {color: '#5C4A3640', widthPx: 0.6},
  };
}

function createNetworkSymbol(
  layerName: string,
  label: string,
  color: string,
  dashPx?: number[],
): MapSymbol {
  return {layerName, label, kind: 'line', stroke: {color, widthPx: 2, dashPx}};
}

/** The hues follow the convention of Polish zoning plans. */
export const ZONING: Theme = {
  entry: {
    id: 'zoning',
    title: 'Plan miejscowy',
    group: GROUP.pl,
    description: 'Co i gdzie wolno budować',
    attribution: 'Urząd Miasta',
    defaultOpacity: 0.6,
  },
  englishTexts: {
    title: 'Zoning plan',
    group: GROUP.en,
    description: 'What may be built, and where',
    attribution: 'Town Hall',
  },
  infoFormat: 'text/html',
  attributeLabels: {
    przeznaczenie: {pl: 'Przeznaczenie', en: 'Land use'},
    symbol: {pl: 'Symbol', en: 'Symbol'},
    maks_wysokosc: {pl: 'Maks. wysokość', en: 'Max. height'},
  },
  symbols: [
    createZoneSymbol('MN', 'Zabudowa jednorodzinna', '#EBC48A'),
    createZoneSymbol('MW', 'Zabudowa wielorodzinna', '#C08A52'),
    createZoneSymbol('U', 'Usługi', '#E8706A'),
    createZoneSymbol('P', 'Produkcja i składy', '#B58FD0'),
    createZoneSymbol('ZP', 'Zieleń urządzona', '#7CC47A'),
    createZoneSymbol('ZL', 'Lasy', '#4A9A62'),
    createZoneSymbol('R', 'Tereny rolnicze', '#F3EC9A'),
    createZoneSymbol('WS', 'Wody', '#7DBDEB'),
    createZoneSymbol('KD', 'Drogi i komunikacja', '#FFFFFF'),
  ],
  areaLabel: {property: 'symbol', color: '#4A3620', minZoom: 15},
  thumbnailZoom: 12.6,
};

export const PLOTS: Theme = {
  entry: {
    id: 'plots',
    title: 'Działki',
    group: GROUP.pl,
    description: 'Granice i numery działek',
    attribution: 'Starostwo Powiatowe',
    minZoom: 15,
    defaultOpacity: 1,
  },
  englishTexts: {
    title: 'Plots',
    group: GROUP.en,
    description: 'Plot boundaries and numbers',
    attribution: 'County Office',
  },
  infoFormat: 'application/vnd.ogc.gml',
  attributeLabels: {
    number: {pl: 'Numer', en: 'Number'},
    precinct: {pl: 'Obręb', en: 'Precinct'},
    id: {pl: 'Identyfikator', en: 'Identifier'},
  },
  symbols: [
    {
      label: 'Granica działki',
      featureClass: null,
      kind: 'area',
      stroke: {color: '#C2356F', widthPx: 1},
    },
  ],
  areaLabel: {property: 'number', color: '#9C1F55', minZoom: 16},
  thumbnailZoom: 14.7,
};

/** The colours are those of the Polish base map (mapa zasadnicza). */
export const UTILITIES: Theme = {
  entry: {
    id: 'utilities',
    title: 'Uzbrojenie terenu',
    group: GROUP.pl,
    description: 'Woda, kanalizacja, gaz, prąd',
    attribution: 'Starostwo Powiatowe',
    minZoom: 16,
    defaultOpacity: 1,
  },
  englishTexts: {
    title: 'Utilities',
    group: GROUP.en,
    description: 'Water, sewers, gas, power',
    attribution: 'County Office',
  },
  infoFormat: 'application/vnd.ogc.gml',
  attributeLabels: {
    class: {pl: 'Sieć', en: 'Network'},
    parametry: {pl: 'Parametry', en: 'Specification'},
    rok_budowy: {pl: 'Rok budowy', en: 'Year built'},
  },
  symbols: [
    createNetworkSymbol('water', 'Wodociąg', '#1F6FE0'),
    createNetworkSymbol('sewers', 'Kanalizacja', '#8A5A2B'),
    createNetworkSymbol('gas', 'Gazociąg', '#E3AE00'),
    createNetworkSymbol('power', 'Linia energetyczna', '#DE3434', [7, 5]),
  ],
  thumbnailZoom: 15.7,
};

export const PRECINCTS: Theme = {
  entry: {
    id: 'precincts',
    title: 'Obręby',
    group: GROUP.pl,
    description: 'Podział ewidencyjny miasta',
    attribution: 'Starostwo Powiatowe',
  },
  englishTexts: {
    title: 'Precincts',
    group: GROUP.en,
    description: 'Cadastral districts of the town',
    attribution: 'County Office',
  },
  infoFormat: 'application/json',
  attributeLabels: {
    nazwa: {pl: 'Nazwa', en: 'Name'},
    numer: {pl: 'Numer', en: 'Number'},
    powierzchnia: {pl: 'Powierzchnia', en: 'Area'},
  },
  symbols: [
    {
      label: 'Granica obrębu',
      featureClass: null,
      kind: 'area',
      stroke: {color: '#6B3FB5', widthPx: 1.5},
      casing: {color: '#9B6FE033', widthPx: 8},
    },
  ],
  areaLabel: {property: 'numer', color: '#57309B', minZoom: 11},
  thumbnailZoom: 10.8,
};
