export const point = {
  report: 'Zgłoś tutaj',
  recommend: 'Poleć miejsce',
  share: 'Udostępnij',
};
