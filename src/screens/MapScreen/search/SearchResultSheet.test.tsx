import {act, screen} from '@testing-library/react-native';

import {
  buildAddress,
  buildPlot,
  buildPublicPoint,
} from '@test/builders/searchItems';
import {enterQuery, renderSearch} from '@test/search/renderSearch';

const PLOT = buildPlot('149901_1.0007.AR_2.15/1');
const ITEMS = [
  buildPublicPoint('Urząd Miejski', {
    address: 'Rynek 1',
    openingHours: 'pon. 8:00–17:00, wt.–pt. 7:30–15:30',
    phone: '+48 22 000 00 01',
    website: 'https://borowin.example/urzad',
  }),
  buildAddress('Makowa 19', {plotId: PLOT.id}),
  buildAddress('Polna 3', {plotId: '149901_1.0007.404'}),
  PLOT,
  buildPlot('149901_1.0008.77', {subtitle: '0008'}),
];

async function openResult(label) {
  const app = await renderSearch(ITEMS);
  await enterQuery(label);
  await app.user.press(screen.getByRole('button', {name: new RegExp(label)}));
  return app;
}

describe('a plot', () => {
  it('shows its precinct, map sheet and area', async () => {
    await openResult('15/1');

    expect(screen.getByText('Precinct 7, Zarzecze')).toBeOnTheScreen();
    expect(screen.getByText('2')).toBeOnTheScreen();
    expect(screen.getByText(/about 1\.52\sha/)).toBeOnTheScreen();
  });

  it('shows only the number of a precinct without a name', async () => {
    await openResult('77');

    expect(screen.getByText('Precinct 8')).toBeOnTheScreen();
  });

  it('copies its identifier', async () => {
    const {device, user} = await openResult('15/1');

    await user.press(screen.getByRole('button', {name: 'Copy: Identifier'}));

    expect(device.system.clipboardText).toBe(PLOT.id);
  });

  it('is shared with its number and precinct', async () => {
    const {device, user} = await openResult('15/1');

    await user.press(screen.getByRole('button', {name: 'Share'}));

    expect(device.system.sharedTexts[0]).toContain(
      'Plot 15/1 (Precinct 7, Zarzecze)',
    );
  });

  it('loses its outline when the sheet closes', async () => {
    const {map, user} = await openResult('15/1');

    await user.press(screen.getByRole('button', {name: 'Close'}));

    expect(map.getProps().shapes).not.toContainEqual(
      expect.objectContaining({data: PLOT.polygon}),
    );
  });
});

describe('an address', () => {
  it.each([true, false])(
    'opens its plot when isOnline is %s',
    async isOnline => {
      const {device, user} = await openResult('Makowa 19');
      await act(async () => device.isOnline.set(isOnline));

      await user.press(screen.getByRole('link', {name: '15/1, precinct 7'}));

      expect(await screen.findByText(PLOT.id)).toBeOnTheScreen();
    },
  );

  it('says when its plot cannot be loaded', async () => {
    const {user} = await openResult('Polna 3');

    await user.press(screen.getByRole('link', {name: '404, precinct 7'}));

    expect(
      await screen.findByText(/Could not load the plot/),
    ).toBeOnTheScreen();
  });
});

describe('a public point', () => {
  it('shows its address and hours', async () => {
    await openResult('Urząd Miejski');

    expect(screen.getByText('Rynek 1')).toBeOnTheScreen();
    expect(
      screen.getByText('pon. 8:00–17:00\nwt.–pt. 7:30–15:30'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['+48 22 000 00 01', 'tel:+48220000001'],
    ['borowin.example/urzad', 'https://borowin.example/urzad'],
  ])('opens %s', async (name, expectedUrl) => {
    const {device, user} = await openResult('Urząd Miejski');

    await user.press(screen.getByRole('link', {name}));

    expect(device.system.openedUrls).toEqual([expectedUrl]);
  });
});
