import type {MapSymbol, Theme} from './Theme';

const GROUP = {pl: 'Miasto na co dzień', en: 'Around town'};

function createRouteSymbol(
  label: string,
  color: string,
  dashPx?: number[],
): MapSymbol {
  return {
    label,
    kind: 'line',
    stroke: {color, widthPx: 3, dashPx},
    casing: {color: '#FFFFFF', widthPx: 6},
  };
}

function createMonumentSymbol(label: string, fill: string): MapSymbol {
  return {label, kind: 'point', fill, stroke: {color: '#FFFFFF', widthPx: 1.5}};
}

function createLampSymbol(
  featureClass: string,
  label: string,
  fill: string,
): MapSymbol {
  return {
    label,
    featureClass,
    kind: 'point',
    fill,
    stroke: {color: '#FFFFFF', widthPx: 2},
    casing: {color: `${fill}40`, widthPx: 9},
  };
}

export const CYCLE_ROUTES: Theme = {
  entry: {
    id: 'cycle-routes',
    title: 'Trasy rowerowe',
    group: GROUP.pl,
    description: 'Drogi, pasy i szlaki',
    attribution: 'Zarząd Dróg Miejskich',
    defaultOpacity: 1,
  },
  englishTexts: {
    title: 'Cycle routes',
    group: GROUP.en,
    description: 'Paths, lanes and trails',
    attribution: 'Roads Authority',
  },
  infoFormat: 'application/json',
  attributeLabels: {
    class: {pl: 'Rodzaj', en: 'Type'},
    nazwa: {pl: 'Nazwa', en: 'Name'},
    nawierzchnia: {pl: 'Nawierzchnia', en: 'Surface'},
    dlugosc: {pl: 'Długość', en: 'Length'},
  },
  symbols: [
    createRouteSymbol('Droga dla rowerów', '#D6336C'),
    createRouteSymbol('Pas rowerowy', '#F08C00'),
    createRouteSymbol('Ciąg pieszo-rowerowy', '#0C8F8F'),
    createRouteSymbol('Szlak turystyczny', '#2B8A3E', [5, 6]),
  ],
  thumbnailZoom: 11.4,
};

export const HERITAGE: Theme = {
  entry: {
    id: 'heritage',
    title: 'Zabytki',
    group: GROUP.pl,
    description: 'Obiekty z rejestru zabytków',
    attribution: 'Konserwator Zabytków',
    defaultOpacity: 1,
  },
  englishTexts: {
    title: 'Heritage',
    group: GROUP.en,
    description: 'Listed buildings and areas',
    attribution: 'Heritage Office',
  },
  infoFormat: 'text/html',
  attributeLabels: {
    nazwa: {pl: 'Nazwa', en: 'Name'},
    datowanie: {pl: 'Datowanie', en: 'Date'},
    numer_rejestru: {pl: 'Nr w rejestrze', en: 'Register no.'},
  },
  symbols: [
    {
      label: 'Strefa ochrony konserwatorskiej',
      kind: 'area',
      fill: '#C9853A40',
      stroke: {color: '#9A5518', widthPx: 2, dashPx: [7, 5]},
    },
    createMonumentSymbol('Zabytek architektury', '#B4451F'),
    createMonumentSymbol('Zabytek sakralny', '#7140A8'),
    createMonumentSymbol('Zabytek techniki', '#37566F'),
  ],
  thumbnailZoom: 12.8,
};

export const STREET_LIGHTING: Theme = {
  entry: {
    id: 'street-lighting',
    title: 'Oświetlenie ulic',
    group: GROUP.pl,
    description: 'Latarnie i rodzaje opraw',
    attribution: 'Zarząd Dróg Miejskich',
    minZoom: 15,
    defaultOpacity: 1,
  },
  englishTexts: {
    title: 'Street lighting',
    group: GROUP.en,
    description: 'Lamps and their types',
    attribution: 'Roads Authority',
  },
  infoFormat: 'application/vnd.ogc.gml',
  attributeLabels: {
    numer: {pl: 'Numer latarni', en: 'Lamp number'},
    class: {pl: 'Oprawa', en: 'Type'},
    moc: {pl: 'Moc', en: 'Power'},
  },
  symbols: [
    createLampSymbol('LED', 'Latarnia LED', '#2F9BE0'),
    createLampSymbol('Sodowa', 'Latarnia sodowa', '#E8680C'),
    createLampSymbol('Stylowa', 'Latarnia stylowa', '#F0AD00'),
  ],
  thumbnailZoom: 15,
};
