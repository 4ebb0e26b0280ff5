export const coordinates = {
  show: 'Pokaż',
  swap: 'Zamień',
  paste: 'Wklej ze schowka',
  noPairInClipboard: 'W schowku nie ma pary współrzędnych.',
  notConverted:
    'Przeliczamy tylko poprawne współrzędne z terenu Polski. Wróć do poprzedniego formatu, aby zobaczyć wpisane wartości.',
  formats: {
    wgs84: {
      name: 'WGS84',
      option: 'WGS84 (stopnie)',
      north: 'Szerokość geograficzna',
      east: 'Długość geograficzna',
      northExample: 'np. 52,2297',
      eastExample: 'np. 21,0122',
      swapHint:
        'Ten punkt leży poza gminą. Po zamianie szerokości i długości znajdzie się w jej granicach.',
    },
    cs92: {
      name: 'PUWG 1992',
      option: 'PUWG 1992 (metry)',
      north: 'X (północ)',
      east: 'Y (wschód)',
      northExample: 'np. 486 757,20',
      eastExample: 'np. 637 382,20',
      swapHint:
        'Ten punkt leży poza gminą. Po zamianie X i Y znajdzie się w jej granicach.',
    },
  },
  errors: {
    required: 'Wpisz wartość.',
    notANumber: 'To nie jest liczba. Użyj cyfr i jednego przecinka lub kropki.',
    tooManyDecimals: 'Wpisz najwyżej 7 cyfr po przecinku.',
    latitudeRange: 'Szerokość musi wynosić od −90 do 90.',
    longitudeRange: 'Długość musi wynosić od −180 do 180.',
    cs92Range: 'Wartość musi wynosić od 100 000 do 950 000 m.',
    cs2000:
      'Siedem cyfr wskazuje na układ PUWG 2000. Wartości w PUWG 1992 mają ich sześć.',
  },
};
