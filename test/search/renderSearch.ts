import type {SearchItem} from '@okolica/core/search/searchItem';
import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeDevice} from '../fakes/createFakeDevice';
import {advanceTime, renderApp} from '../renderApp';
import {publishSearchItems} from './publishSearchItems';

/** Launches the app against a server with `items`, lets the index download and opens Search. */
export async function renderSearch(
  items: SearchItem[],
  device = createFakeDevice(),
) {
  publishSearchItems(device.http, items);
  const app = await renderApp(device);
  await advanceTime(100);
  await app.user.press(
    screen.getByRole('button', {name: 'Address, plot or office'}),
  );
  return app;
}

export async function enterQuery(text: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  // The first step ends the debounce, and the second delivers the response.
  await advanceTime(200);
  await advanceTime(10);
}
