export const point = {
  title: 'Wybrany punkt',
  outsideMunicipality: 'Ten punkt leży poza gminą.',
  report: 'Zgłoś tutaj',
  recommend: 'Poleć miejsce',
  recommendShort: 'Poleć miejsce',
  share: 'Udostępnij',
  shareLocation: {
    title: 'Twoja lokalizacja',
    description: 'Wyślij współrzędne i link do mapy',
    accuracy: 'Dokładność',
    sharedName: 'Moja lokalizacja',
  },
};
