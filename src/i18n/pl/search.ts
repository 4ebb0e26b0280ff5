export const search = {
  filters: {
    all: 'Wszystko',
    poi: 'Punkty publiczne',
    plot: 'Działki',
    address: 'Adresy',
  },
  kinds: {poi: 'Punkt publiczny', plot: 'Działka', address: 'Adres'},
  precinct: 'Obręb {{number}}',
  mapSheet: 'arkusz {{number}}',
  outdated: 'Wyniki z danych w telefonie ({{date}}). Mogą być nieaktualne.',
  truncated: 'To pierwsze {{limit}} wyników. Dopisz numer, ulicę lub obręb.',
  intro: {
    title: 'Czego szukasz?',
    description:
      'Wpisz ulicę i numer domu, numer działki albo nazwę urzędu, szkoły lub przychodni.',
  },
  recent: {
    title: 'Ostatnie wyszukiwania',
    remove: 'Usuń z historii: {{text}}',
  },
  empty: {
    title: 'Nic nie znaleziono',
    all: 'Sprawdź pisownię. Wpisz na przykład „Polna 12”, „działka 123/4” lub „biblioteka”.',
    poi: 'Wpisz nazwę lub jej część, na przykład „biblioteka” albo „SP 3”.',
    plot: 'Wpisz numer działki, na przykład „123/4” albo „123/4 obręb 7”.',
    address: 'Wpisz ulicę lub wieś i numer domu, na przykład „Polna 12”.',
    searchAll: 'Szukaj wszędzie',
  },
  offline: {
    title: 'Brak internetu',
    description:
      'Dane do wyszukiwania offline nie są jeszcze pobrane. Połącz się z internetem, aby szukać.',
  },
  unavailable: {
    title: 'Wyszukiwarka nie odpowiada',
    description:
      'Serwer urzędu ma chwilowy problem, a dane do wyszukiwania offline nie są jeszcze pobrane.',
  },
  details: {
    plotId: 'Identyfikator',
    mapSheet: 'Arkusz mapy',
    area: 'Powierzchnia',
    approximateArea: 'ok. {{area}} (z mapy)',
    locality: 'Miejscowość',
    plot: 'Działka',
    plotLink: '{{number}}, obręb {{precinct}}',
    plotUnavailable: 'Nie udało się wczytać działki. Spróbuj ponownie.',
    address: 'Adres',
    openingHours: 'Godziny otwarcia',
    phone: 'Telefon',
    website: 'Strona WWW',
  },
  index: {
    title: 'Wyszukiwanie offline',
    stored: 'Pobrano {{date}} · {{size}}',
    missing: 'Dane nie są pobrane',
    offline: 'Pobierzesz je po połączeniu z internetem',
    checking: 'Sprawdzanie…',
    downloading: 'Pobieranie… {{percent}}%',
    upToDate: 'Dane są aktualne',
    waitingForWifi: 'Pobierzemy przez Wi-Fi',
    waitingForWifiWithSize: 'Pobierzemy przez Wi-Fi ({{size}})',
    failed: 'Pobieranie się nie udało',
    storageFull: 'Za mało miejsca w telefonie',
    download: 'Pobierz dane do wyszukiwania',
    refresh: 'Odśwież dane do wyszukiwania',
  },
};
