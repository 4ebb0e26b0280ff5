import type {Place} from '@okolica/core/places/place';

import {
  buildPlace,
  buildPlaceEntries,
  buildSquareGeometry,
} from '@test/builders/places';

import type {AppDriver} from '../support/AppDriver';
import {test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';

const BAKERY = buildPlace({
  name: 'Piekarnia przy Rynku',
  category: 'food',
  rating: 5,
  note: 'Najlepsze jagodzianki w mieście. W soboty warto przyjść przed dziewiątą.',
});
const MEADOW = buildPlace({
  name: 'Łąka na piknik',
  lat: 52.09745,
  lon: 20.99273,
  geometry: buildSquareGeometry({lat: 52.097, lon: 20.992}),
});
const LONG_TEXT_PLACE = buildPlace({
  name: 'Wieża widokowa na skarpie nad starorzeczem przy ścieżce przyrodniczej w Zarzeczu',
  category: 'viewpoint',
  rating: 4,
  note: 'Z góry widać całą dolinę i wieże Starego Miasta. '.repeat(10).trim(),
  lat: 52.112,
  lon: 20.985,
});
const PLACES = [BAKERY, MEADOW, LONG_TEXT_PLACE];

async function openMyPlaces(app: AppDriver, places: Place[]): Promise<void> {
  await app.seedUserStorage(buildPlaceEntries(places));
  await app.launch();
  await app.tapButton(app.t('map.toolbar.myItems'));
}

async function openPlaceSheet(app: AppDriver, place: Place): Promise<void> {
  await openMyPlaces(app, [place]);
  await app.getText(place.name).tap();
}

async function editPlace(app: AppDriver, place: Place): Promise<void> {
  await openMyPlaces(app, [place]);
  await app.tapButton(app.t('places.edit', {name: place.name}));
}

test('places-empty', async ({app}) => {
  await openMyPlaces(app, []);
  await inspectScreen(app);
});

test('places-list', async ({app}) => {
  await openMyPlaces(app, PLACES);
  await app.getText(BAKERY.name).waitFor();
  await inspectScreen(app);
});

test('places-unreadable-record', async ({app}) => {
  await app.seedUserStorage({'place/corrupt': {}});
  await openMyPlaces(app, [BAKERY]);
  await app.getText(BAKERY.name).waitFor();
  await inspectScreen(app);
});

test('places-delete', async ({app}) => {
  await openMyPlaces(app, PLACES);
  await app.tapButton(app.t('places.delete', {name: BAKERY.name}));
  await inspectScreen(app);
});

test('place-sheet', async ({app}) => {
  await openPlaceSheet(app, BAKERY);
  await inspectScreen(app);
});

test('place-sheet-measurement', async ({app}) => {
  await openPlaceSheet(app, MEADOW);
  await inspectScreen(app);
});

test('place-sheet-long-text', async ({app}) => {
  await openPlaceSheet(app, LONG_TEXT_PLACE);
  await inspectScreen(app);
});

test('place-form', async ({app}) => {
  await editPlace(app, BAKERY);
  await inspectScreen(app);
});

test('place-form-errors', async ({app}) => {
  await openMyPlaces(app, []);
  await app.tapButton(app.t('point.recommend'));
  await app.tapButton(app.t('places.form.save'));
  await inspectScreen(app);
});

test('place-form-measurement', async ({app}) => {
  await editPlace(app, MEADOW);
  await app.getText(app.t('measure.perimeter')).scrollIntoViewIfNeeded();
  await inspectScreen(app);
});

test('place-form-discard', async ({app}) => {
  await editPlace(app, BAKERY);
  await app.tapButton(app.t('places.form.clearRating'));
  await app.tapButton(app.t('common.back'));
  await inspectScreen(app);
});
