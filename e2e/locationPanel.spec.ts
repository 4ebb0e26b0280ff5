import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1000, height: 900}, isMobile: false});

test('the preview panel replays a track into a recording', async ({
  page,
  stack,
}) => {
  await page.goto(stack.previewUrl);
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', {name: 'Record'}).click();
  await phone.getByRole('button', {name: 'Start'}).click();
  await phone.getByRole('button', {name: 'Continue'}).click();

  await page.getByRole('button', {name: 'Replay a Borowin track'}).click();

  await expect(phone.getByLabel(/^Points: ([4-9]|\d\d)$/)).toBeVisible();
});
