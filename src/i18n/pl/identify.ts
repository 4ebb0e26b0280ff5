export const identify = {
  title: 'Co tu jest?',
  subtitle: 'Informacje z włączonych warstw',
  featureNumber: 'Obiekt {{number}} z {{total}}',
  noData: 'Brak danych',
  retry: '{{title}}: Nie odpowiada. Spróbuj ponownie',
};
