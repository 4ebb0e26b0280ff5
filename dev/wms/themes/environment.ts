import type {Theme} from './Theme';

const GROUP = {pl: 'Środowisko', en: 'Environment'};

export const FLOOD_HAZARD: Theme = {
  entry: {
    id: 'flood-hazard',
    title: 'Zagrożenie powodziowe',
    group: GROUP.pl,
    description: 'Dokąd może sięgnąć woda',
    attribution: 'Zarząd Zlewni',
    defaultOpacity: 0.7,
  },
  englishTexts: {
    title: 'Flood hazard',
    group: GROUP.en,
    description: 'How far the water may reach',
    attribution: 'River Basin Authority',
  },
  infoFormat: 'application/json',
  attributeLabels: {
    prawdopodobienstwo: {pl: 'Ryzyko zalania', en: 'Probability'},
    glebokosc_wody: {pl: 'Głębokość wody', en: 'Water depth'},
    rzeka: {pl: 'Rzeka', en: 'River'},
  },
  symbols: [
    {
      label: 'Raz na 500 lat (0,2 %)',
      featureClass: '0,2 %',
      kind: 'area',
      fill: '#B3DAF5',
    },
    {
      label: 'Raz na 100 lat (1 %)',
      featureClass: '1 %',
      kind: 'area',
      fill: '#62A8E5',
    },
    {
      label: 'Raz na 10 lat (10 %)',
      featureClass: '10 %',
      kind: 'area',
      fill: '#2567BD',
    },
  ],
  thumbnailZoom: 12.2,
};

export const NOISE: Theme = {
  entry: {
    id: 'noise',
    title: 'Hałas',
    group: GROUP.pl,
    description: 'Drogowy i kolejowy',
    attribution: 'Wydział Środowiska',
    defaultOpacity: 0.7,
  },
  englishTexts: {
    title: 'Noise',
    group: GROUP.en,
    description: 'From roads and railways',
    attribution: 'Environment Department',
  },
  infoFormat: 'text/html',
  attributeLabels: {
    poziom_halasu: {pl: 'Poziom hałasu', en: 'Noise level'},
    uciazliwosc: {pl: 'Uciążliwość', en: 'Nuisance'},
  },
  symbols: [
    {label: '55–60 dB', kind: 'area', fill: '#FBE58A'},
    {label: '60–65 dB', kind: 'area', fill: '#F8B04C'},
    {label: '65–70 dB', kind: 'area', fill: '#E8603C'},
    {label: 'powyżej 70 dB', kind: 'area', fill: '#A3245B'},
  ],
  thumbnailZoom: 12.6,
};

export const PROTECTED_NATURE: Theme = {
  entry: {
    id: 'protected-nature',
    title: 'Ochrona przyrody',
    group: GROUP.pl,
    description: 'Rezerwaty i pomniki przyrody',
    attribution: 'Dyrekcja Ochrony Środowiska',
  },
  englishTexts: {
    title: 'Protected nature',
    group: GROUP.en,
    description: 'Reserves and natural monuments',
    attribution: 'Nature Conservation Office',
  },
  infoFormat: 'application/json',
  attributeLabels: {
    nazwa: {pl: 'Nazwa', en: 'Name'},
    class: {pl: 'Forma ochrony', en: 'Protected as'},
    rok_ustanowienia: {pl: 'Od roku', en: 'Since'},
    powierzchnia: {pl: 'Powierzchnia', en: 'Area'},
    obwod_pnia: {pl: 'Obwód pnia', en: 'Trunk girth'},
  },
  symbols: [
    {
      label: 'Rezerwat przyrody',
      kind: 'area',
      fill: '#2E9E5B80',
      stroke: {color: '#17703C', widthPx: 2},
    },
    {
      label: 'Użytek ekologiczny',
      kind: 'area',
      fill: '#A5CF4C80',
      stroke: {color: '#5F8A14', widthPx: 2, dashPx: [6, 5]},
    },
    {
      label: 'Pomnik przyrody',
      kind: 'point',
      fill: '#17703C',
      stroke: {color: '#FFFFFF', widthPx: 1.5},
      casing: {color: '#2E9E5B59', widthPx: 9},
    },
  ],
  thumbnailZoom: 11.8,
};
