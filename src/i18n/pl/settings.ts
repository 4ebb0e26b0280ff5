export const settings = {
  language: 'Język',
  coordinateFormat: 'Format współrzędnych',
  storedData: 'Dane w telefonie',
  information: 'Informacje',
  cache: {
    title: 'Wyczyść pamięć podręczną',
    size: 'Zajmuje {{size}}',
    confirmTitle: 'Wyczyścić pamięć podręczną?',
    confirmDescription:
      'Usuniemy zapisany katalog warstw, dane do wyszukiwania offline i pobrane fragmenty warstw. Twoje miejsca, trasy, zgłoszenia, zdjęcia i wybór warstw zostaną.',
    clear: 'Wyczyść',
    cleared: 'Wyczyszczono pamięć podręczną',
    clearFailed:
      'Nie udało się wyczyścić całej pamięci podręcznej. Spróbuj ponownie.',
  },
  about: {
    title: 'O aplikacji',
    summary: 'Kontakt, prywatność i źródła danych',
    version: '{{name}} · wersja {{version}}',
    contact: 'Napisz do urzędu',
    privacyPolicy: 'Polityka prywatności',
  },
  privacy: {
    title: 'Co opuszcza Twój telefon',
    reports: {
      title: 'Zgłoszenia',
      description:
        'Urząd otrzymuje kategorię, opis, położenie i zdjęcie z każdego wysłanego zgłoszenia.',
    },
    search: {
      title: 'Wyszukiwanie',
      description: 'Szukany tekst trafia na serwer urzędu.',
    },
    layers: {
      title: 'Warstwy mapy',
      description:
        'Dostawca warstwy wie, który obszar oglądasz i których punktów dotykasz. Jak każdy serwer, widzi Twój adres IP.',
    },
    local: {
      title: 'Reszta zostaje u Ciebie',
      description:
        'Miejsca i trasy są tylko w telefonie i jego kopii zapasowej, chyba że je udostępnisz. Nie ma kont, reklam ani analityki.',
    },
  },
  credits: {
    title: 'Źródła danych i autorzy',
    baseMap: 'Mapa bazowa',
    searchData: 'Wyszukiwarka',
    searchDataSource:
      'Działki, adresy i punkty publiczne udostępnione przez urząd',
    layers: 'Warstwy',
    layersSource: 'Źródło każdej warstwy podajemy w jej legendzie',
    mapEngine: 'Silnik mapy',
    icons: 'Ikony',
    typeface: 'Krój pisma',
  },
};
