export const location = {
  allow: 'Zezwól na lokalizację',
  locate: 'Pokaż moją lokalizację',
  following: 'Mapa podąża za Twoją lokalizacją',
  notNow: 'Nie teraz',
  waiting: 'Ustalamy Twoją lokalizację…',
  chip: {
    waiting: 'Szukamy…',
    approximate: 'Przybliżona',
    unavailable: 'Niedostępna',
  },
  notAsked: {
    title: 'Zezwól na dostęp do lokalizacji',
    description: 'Okolica potrzebuje Twojej zgody, aby ustalić, gdzie jesteś.',
  },
  denied: {
    title: 'Brak dostępu do lokalizacji',
    description: 'Okolica nie ma Twojej zgody na korzystanie z lokalizacji.',
  },
  blocked: {
    title: 'Lokalizacja jest zablokowana',
    description:
      'Okolica nie ma dostępu do lokalizacji. Przyznaj go w ustawieniach telefonu.',
  },
  servicesOff: {
    title: 'Lokalizacja jest wyłączona',
    description:
      'Usługi lokalizacji są wyłączone. Włącz je w ustawieniach telefonu.',
  },
  approximate: {
    title: 'Dokładna lokalizacja jest wyłączona',
    description:
      'Znamy tylko Twoje przybliżone położenie. Włącz dokładną lokalizację w ustawieniach telefonu.',
  },
};
