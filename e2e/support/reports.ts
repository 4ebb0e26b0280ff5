import sharp from 'sharp';

import {REPORT_KEY_PREFIX} from '@/services/reports/createReportStore';
import type {Report} from '@/services/reports/report';

import type {AppDriver} from './AppDriver';
import {grantLocation, setPosition} from './location';

export const REPORT_POINT = {lat: 52.1, lon: 21};

const STREET_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="3200" viewBox="0 0 300 400">
  <path d="M0 0h300v400H0z" fill="#bcd8ee"/>
  <path d="M0 130h95v170H0z" fill="#d9c3a5"/>
  <path d="M15 160h65M15 205h65M15 250h65" stroke="#6d7f91" stroke-width="24" stroke-dasharray="25 15"/>
  <circle cx="265" cy="235" r="70" fill="#5c8d55"/>
  <path d="M0 290h300v50H0z" fill="#b5b3ad"/>
  <path d="M0 340h300v60H0z" fill="#55585e"/>
  <path d="M30 372h240" stroke="#eee" stroke-width="44" stroke-dasharray="26 17"/>
  <path d="M190 320V90q0-30-45-30" fill="none" stroke="#33373d" stroke-width="7"/>
  <rect x="110" y="53" width="46" height="16" rx="8" fill="#33373d"/>
</svg>`;

/** A portrait photo as a camera stores it: landscape pixels, an EXIF orientation and a GPS tag. */
function createCameraPhoto(): Promise<Buffer> {
  return sharp(Buffer.from(STREET_SVG))
    .rotate(-90)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitude: '52/1 6/1 0/1'}})
    .jpeg()
    .toBuffer();
}

export async function openReportForm(app: AppDriver): Promise<void> {
  await app.launch();
  await app.tapButton(app.t('map.toolbar.report'));
  await app.getText(app.t('reports.form.category')).waitFor();
}

export async function openLocatedReportForm(
  app: AppDriver,
  point = REPORT_POINT,
): Promise<void> {
  await grantLocation(app);
  await setPosition(app, point);
  await openReportForm(app);
  await app.map.pin.waitFor();
}

export async function fillReportForm(
  app: AppDriver,
  description: string,
): Promise<void> {
  const {page, t} = app;
  await page.getByRole('radio', {name: t('reports.categories.lighting')}).tap();
  await page
    .getByRole('textbox', {name: t('reports.form.description')})
    .fill(description);
}

export async function attachPhoto(
  app: AppDriver,
  file?: Buffer,
): Promise<void> {
  const buffer = file ?? (await createCameraPhoto());
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton(app.t('reports.photo.choose')),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await app
    .getText(app.t('reports.photo.preparing'))
    .waitFor({state: 'hidden'});
}

/** Launches the app, with `reports` added to its storage. */
export async function openMyReports(
  app: AppDriver,
  reports: Report[] = [],
): Promise<void> {
  await app.seedUserStorage(
    Object.fromEntries(
      reports.map(report => [REPORT_KEY_PREFIX + report.id, report]),
    ),
  );
  await app.launch();
  await app.tapButton(app.t('map.toolbar.myItems'));
  await app.tapTab(app.t('common.myItems.reports'));
}
