export const reports = {
  newReport: 'Nowe zgłoszenie',
  noCategory: 'Bez kategorii',
  noDescription: 'Bez opisu',
  categories: {
    lighting: 'Oświetlenie',
    roads: 'Drogi',
    greenery: 'Zieleń',
    waste: 'Odpady',
    other: 'Inne',
  },
  statuses: {
    Draft: 'Szkic',
    Queued: 'W kolejce',
    Sent: 'Wysłano',
    Failed: 'Nie wysłano',
  },
  progress: {
    draft: 'Urząd zobaczy ten szkic dopiero po wysłaniu.',
    sending: 'Wysyłamy…',
    waiting: 'Czeka na swoją kolej.',
    offline:
      'Wyślemy po połączeniu z internetem, gdy aplikacja będzie otwarta.',
    nextAttempt: 'Próba {{number}} z {{total}} o {{time}}.',
    resumesAt: 'Wyślemy po {{time}}, gdy aplikacja będzie otwarta.',
    sent: 'Zgłoszenie dotarło do urzędu i ma numer {{serverId}}.',
  },
  errors: {
    noResponse: 'Serwer urzędu nie odpowiada.',
    serverError: 'Serwer urzędu ma chwilowy problem.',
    unexpectedResponse:
      'Urząd nie potwierdził odbioru. Sieć Wi-Fi może wymagać zalogowania.',
    rateLimited: 'Z tej sieci wysłano ostatnio wiele zgłoszeń.',
    refused: 'Urząd nie przyjął zgłoszenia.',
    photoMissing:
      'Zdjęcia nie ma już w telefonie. Usuń je ze zgłoszenia lub dodaj nowe.',
  },
  actions: {
    retry: 'Ponów',
    sendNow: 'Wyślij teraz',
    showOnMap: 'Pokaż na mapie',
  },
  list: {
    emptyTitle: 'Nie masz jeszcze zgłoszeń',
    emptyDescription:
      'Zepsuta latarnia, dziura w jezdni, dzikie wysypisko? Daj znać urzędowi.',
    number: 'Nr {{serverId}}',
    storageError:
      'Nie możemy zapisać wyniku wysyłki. Zwolnij miejsce w telefonie. Zgłoszenia nie przepadną.',
  },
  detail: {
    title: 'Zgłoszenie',
    mapLabel: 'Mapa: miejsce zgłoszenia',
    number: 'Numer',
    createdAt: 'Utworzono',
    sentAt: 'Data wysłania',
  },
  deletion: {
    title: 'Usunąć zgłoszenie?',
    description: 'Opis i zdjęcie znikną z telefonu. Tego nie można cofnąć.',
    done: 'Usunięto zgłoszenie',
  },
  form: {
    editTitle: 'Edytuj zgłoszenie',
    location: 'Położenie',
    locationRequired: 'Zaznacz miejsce pinezką na mapie.',
    category: 'Czego dotyczy?',
    categoryRequired: 'Wybierz kategorię.',
    description: 'Opis',
    descriptionPlaceholder: 'Co się stało i gdzie dokładnie?',
    descriptionTooShort: 'Opis musi mieć co najmniej {{min}} znaków.',
    descriptionTooLong: 'Opis może mieć najwyżej {{max}} znaków.',
    emergency: 'W nagłych wypadkach dzwoń pod 112.',
    privacyPolicy: 'Polityka prywatności',
    submit: 'Wyślij zgłoszenie',
    submitted: 'Dziękujemy za zgłoszenie',
    draftSaved: 'Zapisano szkic (Moje › Zgłoszenia)',
    unsavedTitle: 'Nie udało się zapisać szkicu',
    unsavedDescription:
      'W telefonie brakuje miejsca. Jeśli teraz wyjdziesz, ostatnie zmiany przepadną.',
    leave: 'Wyjdź',
    stay: 'Zostań',
  },
  photo: {
    label: 'Zdjęcie',
    image: 'Zdjęcie do zgłoszenia',
    take: 'Zrób zdjęcie',
    choose: 'Wybierz z galerii',
    remove: 'Usuń zdjęcie',
    preparing: 'Przygotowujemy zdjęcie…',
    missing: 'Zdjęcia nie ma już w telefonie.',
    cameraDenied:
      'Okolica nie ma dostępu do aparatu. Przyznaj go w ustawieniach lub wybierz zdjęcie z galerii.',
    cameraUnavailable: 'Aparat jest niedostępny. Wybierz zdjęcie z galerii.',
    failed:
      'Nie udało się dodać zdjęcia. Wybierz inne lub zwolnij miejsce w telefonie.',
  },
  locationField: {
    mapLabel: 'Mapa: {{label}}',
    tapHint: 'Dotknij mapy, aby wstawić pinezkę.',
    dragHint: 'Dotknij mapy lub przeciągnij pinezkę.',
    useMyLocation: 'Użyj mojej lokalizacji',
    expand: 'Otwórz mapę na pełnym ekranie',
    pickerTitle: 'Wskaż miejsce',
    done: 'Gotowe',
    outside: 'To miejsce leży poza granicami gminy.',
  },
};
