import type {JpegOptions, Photos, PickResult} from '@/platform/Photos';

export class FakePhotos implements Photos {
  /** What the next picker returns. A pending promise is a picker that stays open. */
  pickResult: PickResult | Promise<PickResult> = {
    status: 'picked',
    imageUri: 'file:///cache/picked.heic',
  };
  /** The size of a stored file at a JPEG quality. Throwing simulates an image that cannot be stored. */
  getSizeBytes = (_quality: number) => 400_000;
  /** The options that each stored file was written with, by file name. */
  readonly files = new Map<string, JpegOptions>();
  private storedCount = 0;

  pickImage = async () => this.pickResult;

  storeJpeg = async (_imageUri: string, options: JpegOptions) => {
    const sizeBytes = this.getSizeBytes(options.quality);
    this.storedCount += 1;
    const fileName = `photo-${this.storedCount}.jpg`;
    this.files.set(fileName, options);
    return {fileName, sizeBytes};
  };

  getUri = (fileName: string) => `file:///documents/${fileName}`;

  listFileNames = async () => Array.from(this.files.keys());

  /** The part holds the file name in place of the file. */
  appendFilePart = (formData: FormData, fieldName: string, fileName: string) =>
    formData.append(fieldName, fileName);

  deleteFile = async (fileName: string) => {
    this.files.delete(fileName);
  };
}
