import {createServices} from '@/services/createServices';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import fixture from '@test/fixtures/phone-storage-v1.json';

function openFixture() {
  const device = createFakeDevice();
  for (const [key, value] of Object.entries(fixture)) {
    device.userStorage.set(key, JSON.stringify(value));
  }
  return createServices(device);
}

function getFixtureValues(keyPrefix) {
  return Object.keys(fixture)
    .filter(key => key.startsWith(keyPrefix))
    .map(key => fixture[key]);
}

describe('storage of format version 1', () => {
  it('has its settings', () => {
    expect(openFixture().settings.get()).toEqual(fixture.settings);
  });

  it('has its layer choices', () => {
    expect(openFixture().layers.choices.get()).toEqual(fixture.layerChoices);
  });

  it('has its places', () => {
    expect(openFixture().places.records.get()).toEqual(
      getFixtureValues('place/'),
    );
  });

  it('has its reports', () => {
    expect(openFixture().reports.records.get()).toEqual(
      getFixtureValues('report/'),
    );
  });

  it('has its routes', () => {
    expect(openFixture().routes.store.records.get()).toEqual(
      getFixtureValues('route/'),
    );
  });

  it('has the points of its routes', () => {
    const {store} = openFixture().routes;

    const chunks = store.records
      .get()
      .flatMap(route => store.readChunks(route.id));

    expect(chunks).toEqual(getFixtureValues('routePoints/'));
  });
});
