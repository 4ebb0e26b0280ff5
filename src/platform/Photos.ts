export type PhotoSource = 'camera' | 'library';

export type PickResult =
  | {status: 'picked'; imageUri: string}
  | {status: 'cancelled' | 'cameraDenied' | 'cameraUnavailable'};

export interface JpegOptions {
  maxSidePx: number;
  /** 0–100. */
  quality: number;
}

/**
 * Picks images and keeps JPEG files outside the cache. Files are addressed by name, because the path of
 * the app's directory changes with an update on iOS.
 */
export interface Photos {
  pickImage: (source: PhotoSource) => Promise<PickResult>;
  /** Writes an upright copy without metadata. A smaller image is not enlarged. */
  storeJpeg: (
    imageUri: string,
    options: JpegOptions,
  ) => Promise<{fileName: string; sizeBytes: number}>;
  /** For `<Image>`. Not to be stored. */
  getUri: (fileName: string) => string;
  listFileNames: () => Promise<string[]>;
  appendFilePart: (
    formData: FormData,
    fieldName: string,
    fileName: string,
  ) => void;
  deleteFile: (fileName: string) => Promise<void>;
}
