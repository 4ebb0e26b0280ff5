export const identify = {
  title: 'Co tu jest?',
  subtitle: 'Informacje z włączonych warstw',
  featureNumber: 'Obiekt {{number}} z {{total}}',
  noData: 'Brak danych',
  notResponding: 'Nie odpowiada',
  offline: 'Brak internetu',
  retry: '{{title}}: Nie odpowiada. Spróbuj ponownie',
};
