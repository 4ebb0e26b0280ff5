export const routes = {
  saved: 'Zapisano trasę',
  defaultName: {
    morning: 'Poranna trasa',
    afternoon: 'Popołudniowa trasa',
    evening: 'Wieczorna trasa',
    night: 'Nocna trasa',
  },
  status: {
    recording: 'Nagrywanie',
    paused: 'Wstrzymano',
    recovered: 'Trasa odzyskana i wstrzymana',
  },
  statistics: {
    accuracy: 'Dokładność GPS',
    distance: 'Dystans',
    duration: 'Czas',
    points: 'Punkty',
    speed: 'Śr. prędkość',
  },
  record: {
    title: 'Nowa trasa',
    subtitle: 'Nagraj spacer, bieg lub przejażdżkę.',
    start: 'Rozpocznij',
    startAnother: 'Zacznij nową trasę',
    pause: 'Wstrzymaj',
    resume: 'Wznów',
    stop: 'Zakończ',
  },
  notice: {
    ready: 'GPS jest gotowy ({{accuracy}}).',
    weakSignal:
      'Sygnał GPS jest słaby. Nie dodajemy punktów, dopóki się nie poprawi.',
    foregroundOnly: 'Nagrywamy tylko przy otwartej aplikacji.',
    leftForeground: 'Nie nagrywaliśmy, gdy aplikacja była w tle.',
    backgroundDenied: 'Aby nagrywać w tle, zezwól na powiadomienia.',
    paused: 'Nie liczymy teraz czasu ani dystansu.',
    appKilled:
      'Aplikacja została zamknięta podczas nagrywania. Trasa do tej chwili jest zapisana.',
    locationLost: 'Wstrzymaliśmy nagrywanie po utracie lokalizacji.',
    writeFailed:
      'Nie udało się zapisać trasy, więc jest wstrzymana. Zwolnij miejsce w telefonie i wznów nagrywanie.',
  },
  battery: {
    title: 'Uważaj na baterię',
    description:
      'GPS działający w tle może bardzo szybko rozładować baterię. Przed dłuższą trasą naładuj telefon.',
    continue: 'Dalej',
  },
  background: {
    title: 'Nagrywanie w tle',
    subtitle: 'Także przy wyłączonym ekranie',
    enable: 'Włącz nagrywanie w tle',
    confirm: 'Włącz',
  },
  notification: {
    title: 'Nagrywamy Twoją trasę',
    description: 'Dotknij, aby wrócić do Okolicy.',
  },
  finishActive: {
    title: 'Zakończyć bieżącą trasę?',
    description:
      'Można nagrywać tylko jedną trasę naraz. Zapiszemy trasę „{{name}}”, a potem zaczniesz nową.',
    confirm: 'Zakończ i zapisz',
  },
  pointLimit: {
    title: 'Nagrywanie zakończone',
    description: 'Trasa osiągnęła limit {{limit}} punktów i została zapisana.',
    show: 'Pokaż trasę',
  },
  list: {
    emptyTitle: 'Nie masz jeszcze tras',
    emptyDescription:
      'Nagraj spacer lub przejażdżkę, aby zobaczyć trasę na mapie i zapisać ją jako plik KML.',
    record: 'Nagraj trasę',
  },
  detail: {
    title: 'Trasa',
    mapLabel: 'Mapa trasy',
    pointCount_one: '{{formattedCount}}\u00a0punkt',
    pointCount_few: '{{formattedCount}}\u00a0punkty',
    pointCount_many: '{{formattedCount}}\u00a0punktów',
    export: 'Eksportuj KML',
    tooFewPoints: 'Do eksportu potrzebne są co najmniej 2 punkty.',
    noPointsTitle: 'Brak śladu trasy',
    noPointsDescription:
      'Nagrywanie wymaga dobrego sygnału GPS. Najłatwiej o niego na zewnątrz.',
    unreadablePoints:
      'Nie udało się odczytać części trasy. Mapa i plik KML zawierają resztę.',
  },
  rename: {
    title: 'Zmień nazwę',
    label: 'Nazwa trasy',
    invalid: 'Nazwa musi mieć od 1 do {{limit}} znaków.',
    done: 'Zmieniono nazwę',
  },
  delete: {
    action: 'Usuń trasę',
    title: 'Usunąć trasę?',
    description: 'Trasa „{{name}}” zniknie z telefonu. Tego nie można cofnąć.',
    done: 'Usunięto trasę',
  },
};
