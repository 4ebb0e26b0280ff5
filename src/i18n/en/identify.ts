export const identify = {
  title: 'What is here?',
  subtitle: 'Information from your layers',
  featureNumber: 'Object {{number}} of {{total}}',
  noData: 'No data',
  retry: '{{title}}: Not responding. Try again',
};
