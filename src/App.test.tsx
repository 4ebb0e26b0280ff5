import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/renderApp';

it('acceptance 1: the first launch shows the municipality', async () => {
  const {map} = await renderApp();

  expect(map.getProps().camera.target).toEqual({
    bounds: [20.96, 52.06, 21.04, 52.14],
  });
});

it.each([
  ['Places', 'No places yet'],
  ['Routes', 'No routes yet'],
  ['Reports', 'No reports yet'],
])(
  'acceptance 1: My %s is empty on the first launch',
  async (tabName, expectedTitle) => {
    const {user} = await renderApp();

    await user.press(screen.getByRole('button', {name: 'Mine'}));
    await user.press(screen.getByRole('tab', {name: tabName}));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);
