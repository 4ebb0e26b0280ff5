import {act, fireEvent, screen} from '@testing-library/react-native';

import {createSettingsStore} from '@/services/settings/createSettingsStore';
import {
  buildAddress,
  buildPlot,
  buildPublicPoint,
} from '@test/builders/searchItems';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {advanceTime} from '@test/renderApp';
import {enterQuery, renderSearch} from '@test/search/renderSearch';

const PLOT = buildPlot('149901_1.0007.AR_2.1234/5');
const ITEMS = [
  buildPublicPoint('Przedszkole nr 2', {address: 'Łąkowa 14'}),
  buildAddress('Łąkowa 1'),
  PLOT,
];

function getButton(name) {
  return screen.getByRole('button', {name});
}

describe.each([
  ['online', true],
  ['offline', false],
])('%s', (_connection, isOnline) => {
  it('acceptance 2: a plot number zooms the map to the plot and outlines it', async () => {
    const {device, map, user} = await renderSearch(ITEMS);
    await act(async () => device.isOnline.set(isOnline));
    await enterQuery('1234/5');

    await user.press(getButton(/1234\/5/));

    const {camera, shapes} = map.getProps();
    expect(camera.target).toEqual({bounds: [20.999, 52.0995, 21.001, 52.1005]});
    expect(shapes).toContainEqual(
      expect.objectContaining({data: PLOT.polygon}),
    );
  });
});

it.each([
  ['lakowa 1', 'Address · Śródmieście'],
  ['przedszkole', 'Public point · Łąkowa 14, Śródmieście'],
  ['1234/5', 'Plot · Precinct 7, Zarzecze, sheet 2'],
])('describes the result of "%s" as "%s"', async (query, expectedText) => {
  await renderSearch(ITEMS);

  await enterQuery(query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('limits the results to the selected kind', async () => {
  const {user} = await renderSearch(ITEMS);
  await user.press(screen.getByRole('tab', {name: 'Public points'}));

  await enterQuery('lakowa');

  expect(getButton(/Łąkowa/)).toHaveTextContent(/Przedszkole/);
});

it('offers all kinds when a filter hides every result', async () => {
  const {user} = await renderSearch(ITEMS);
  await user.press(screen.getByRole('tab', {name: 'Plots'}));
  await enterQuery('przedszkole');

  await user.press(getButton('Search everything'));

  expect(await screen.findByText('Przedszkole nr 2')).toBeOnTheScreen();
});

it('gives an example when nothing is found', async () => {
  await renderSearch(ITEMS);

  await enterQuery('xyz');

  expect(
    screen.getByRole('heading', {name: 'Nothing found'}),
  ).toBeOnTheScreen();
  expect(screen.getByText(/“Polna 12”/)).toBeOnTheScreen();
});

it('keeps newer results when an older response arrives late', async () => {
  const {device} = await renderSearch(ITEMS);
  device.http.setHandler(
    '/search',
    () => new Promise(resolve => setTimeout(resolve, 1000, {data: []})),
  );
  await enterQuery('12');
  device.http.setHandler('/search', () => ({data: [PLOT]}));
  await enterQuery('1234');

  await advanceTime(2000);

  expect(getButton(/1234\/5/)).toBeOnTheScreen();
});

it('notes that offline results may be outdated', async () => {
  const {device} = await renderSearch(ITEMS);
  await act(async () => device.isOnline.set(false));

  await enterQuery('lakowa');

  expect(screen.getByText(/may be outdated/)).toBeOnTheScreen();
});

describe('without a copy of the index', () => {
  async function searchOffline() {
    const device = createFakeDevice();
    device.isOnline.set(false);
    await renderSearch(ITEMS, device);
    await enterQuery('lakowa');
    return device;
  }

  it('says that there is no internet', async () => {
    await searchOffline();

    expect(
      screen.getByRole('heading', {name: 'No internet'}),
    ).toBeOnTheScreen();
  });

  it('shows the results when the network returns', async () => {
    const device = await searchOffline();

    await act(async () => device.isOnline.set(true));

    expect(await screen.findByText('Łąkowa 1')).toBeOnTheScreen();
  });

  it('retries after a server failure', async () => {
    const device = createFakeDevice();
    device.searchIndexStorage.isFull = true;
    const {user} = await renderSearch(ITEMS, device);
    device.http.setHandler('/search', () => ({status: 500}));
    await enterQuery('1234');
    device.http.setHandler('/search', () => ({data: [PLOT]}));

    await user.press(getButton('Try again'));

    expect(await screen.findByText('1234/5')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  function renderWithHistory(recentSearches) {
    const device = createFakeDevice();
    createSettingsStore(device).update({recentSearches});
    return renderSearch(ITEMS, device);
  }

  function getHistory() {
    return screen
      .getAllByRole('button', {name: /^Remove from history/})
      .map(button => button.props.accessibilityLabel.split(': ')[1]);
  }

  it('moves the query of an opened result to the top', async () => {
    const {user} = await renderWithHistory(['rynek', 'Przedszkole']);
    await enterQuery('przedszkole');
    await user.press(getButton(/Przedszkole nr 2/));

    await user.press(getButton('Address, plot or office'));

    expect(getHistory()).toEqual(['przedszkole', 'rynek']);
  });

  it('keeps the last ten', async () => {
    await renderWithHistory([...'abcdefghij']);
    await enterQuery('z');

    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await enterQuery('');

    expect(getHistory()).toEqual([...'zabcdefghi']);
  });

  it('repeats a search', async () => {
    const {user} = await renderWithHistory(['lakowa']);

    await user.press(getButton('lakowa'));

    expect(await screen.findByText('Łąkowa 1')).toBeOnTheScreen();
  });

  it('removes a search', async () => {
    const {user} = await renderWithHistory(['lakowa', 'rynek']);

    await user.press(getButton('Remove from history: lakowa'));

    expect(getHistory()).toEqual(['rynek']);
  });
});
