export const map = {
  label: 'Mapa: {{name}}',
  offline: 'Brak internetu. Mapa nadal działa.',
  search: 'Adres, działka lub urząd',
  settings: 'Ustawienia',
  coordinates: 'Współrzędne',
  shareLocation: 'Udostępnij lokalizację',
  resetNorth: 'Obróć mapę na północ',
  showMunicipality: 'Wróć do gminy',
  toolbar: {
    layers: 'Warstwy',
    measure: 'Pomiar',
    report: 'Zgłoś',
    record: 'Nagraj',
    myItems: 'Moje',
  },
};
