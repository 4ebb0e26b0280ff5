import {
  buildReport,
  buildReportContent,
  storeReports,
} from '@test/builders/reports';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {startTestServices} from '@test/startTestServices';

const IMAGE_URI = 'file:///picked.heic';
const DRAFT = buildReport('Draft', {photoFileName: 'draft.jpg'});

function createDeviceWithDraft() {
  return storeReports(createFakeDevice(), [DRAFT]);
}

it('lowers the quality until the photo is at most 2 MB', async () => {
  const {reports, device} = startTestServices();
  device.photos.getSizeBytes = quality => quality * 30_000;

  const fileName = await reports.storePhoto(IMAGE_URI);

  expect([...device.photos.files]).toEqual([
    [fileName, {maxSidePx: 1600, quality: 60}],
  ]);
});

it('rejects a photo that stays above 2 MB', async () => {
  const {reports, device} = startTestServices();
  device.photos.getSizeBytes = () => 3_000_000;

  await expect(reports.storePhoto(IMAGE_URI)).rejects.toThrow('exceeds');
  expect(await device.photos.listFileNames()).toEqual([]);
});

it('deletes a photo with its report', async () => {
  const {reports, device} = startTestServices(createDeviceWithDraft());

  reports.deleteReport(DRAFT.id);

  expect(await device.photos.listFileNames()).toEqual([]);
});

it('deletes a photo that is removed from a draft', async () => {
  const {reports, device} = startTestServices(createDeviceWithDraft());

  reports.saveDraft(DRAFT.id, buildReportContent({photoFileName: null}));

  expect(await device.photos.listFileNames()).toEqual([]);
});

it('keeps the photo when its removal cannot be stored', async () => {
  const {reports, device} = startTestServices(createDeviceWithDraft());
  device.userStorage.isFull = true;

  expect(() => reports.saveDraft(DRAFT.id, buildReportContent())).toThrow();

  expect(await device.photos.listFileNames()).toEqual(['draft.jpg']);
});

it('deletes a file without a report at launch', async () => {
  const device = createDeviceWithDraft();
  device.photos.files.set('unused.jpg', {});

  startTestServices(device);
  await jest.advanceTimersByTimeAsync(0);

  expect(await device.photos.listFileNames()).toEqual(['draft.jpg']);
});

it('keeps the photo of an unreadable report', async () => {
  const device = createDeviceWithDraft();
  device.userStorage.set(`report/${DRAFT.id}`, '{"id":');

  startTestServices(device);
  await jest.advanceTimersByTimeAsync(0);

  expect(await device.photos.listFileNames()).toEqual(['draft.jpg']);
});
