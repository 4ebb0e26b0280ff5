export const common = {
  back: 'Wstecz',
  cancel: 'Anuluj',
  clearText: 'Wyczyść tekst',
  close: 'Zamknij',
  copied: 'Skopiowano do schowka',
  copy: 'Kopiuj: {{label}}',
  delete: 'Usuń',
  edit: 'Edytuj',
  linkFailed: 'Na tym telefonie nie ma aplikacji, która otworzy ten link.',
  loading: 'Wczytywanie',
  openSystemSettings: 'Otwórz ustawienia',
  optional: '(opcjonalnie)',
  retry: 'Spróbuj ponownie',
  save: 'Zapisz',
  shareFailed: 'Nie udało się udostępnić. Spróbuj ponownie.',
  storageWriteFailed:
    'Nie udało się zapisać. Zwolnij miejsce w telefonie i spróbuj ponownie.',
  unreadableRecords_one:
    'Nie udało się odczytać {{count}} wpisu. Nie usuwamy go z telefonu.',
  unreadableRecords_few:
    'Nie udało się odczytać {{count}} wpisów. Nie usuwamy ich z telefonu.',
  unreadableRecords_many:
    'Nie udało się odczytać {{count}} wpisów. Nie usuwamy ich z telefonu.',
  crash: {
    title: 'Coś poszło nie tak',
    description: 'Twoje miejsca, trasy i zgłoszenia są zapisane w telefonie.',
    newerDataTitle: 'Zaktualizuj aplikację',
    newerDataDescription:
      'Twoje dane zapisała nowsza wersja Okolicy. Otworzymy je po aktualizacji.',
    restart: 'Uruchom ponownie',
  },
  myItems: {
    title: 'Moje',
    places: 'Miejsca',
    routes: 'Trasy',
    reports: 'Zgłoszenia',
  },
};
