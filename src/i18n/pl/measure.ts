export const measure = {
  length: 'Długość',
  area: 'Powierzchnia',
  perimeter: 'Obwód',
  totalLength: 'Łączna długość',
  undo: 'Cofnij',
  clear: 'Wyczyść',
  saveAsPlace: 'Zapisz jako miejsce',
  vertexCount_one: '{{count}} punkt',
  vertexCount_few: '{{count}} punkty',
  vertexCount_many: '{{count}} punktów',
  addFirstVertex: 'Dotknij mapy, aby zacząć pomiar.',
  addVertices_one: 'Dodaj jeszcze {{count}} punkt.',
  addVertices_few: 'Dodaj jeszcze {{count}} punkty.',
  addVertices_many: 'Dodaj jeszcze {{count}} punktów.',
  selfIntersecting:
    'Boki się przecinają, więc nie da się obliczyć powierzchni. Cofaj punkty, aż przecięcie zniknie.',
};
