import {
  PHOTO_MAX_BYTES,
  PHOTO_MAX_SIDE_PX,
} from '@okolica/core/reports/reportInput';

import type {Photos} from '@/platform/Photos';

import type {Report} from './report';

/** Tried in turn until the file is small enough. */
const JPEG_QUALITIES = [80, 60, 40];

export function createReportPhotos(photos: Photos) {
  /** A file that cannot be deleted now is left for `deleteUnusedPhotos`. */
  function deletePhoto(fileName: string): void {
    photos.deleteFile(fileName).catch(() => {});
  }

  /** Stores a picked image within the limits of the server and returns its file name. */
  async function storePhoto(imageUri: string): Promise<string> {
    for (const quality of JPEG_QUALITIES) {
      const {fileName, sizeBytes} = await photos.storeJpeg(imageUri, {
        maxSidePx: PHOTO_MAX_SIDE_PX,
        quality,
      });
      if (sizeBytes <= PHOTO_MAX_BYTES) {
        return fileName;
      }
      deletePhoto(fileName);
    }
    throw new Error(
      `The JPEG exceeds ${PHOTO_MAX_BYTES} bytes at every quality.`,
    );
  }

  /** False when the directory cannot be read, since the file may still be there. */
  function isPhotoMissing(fileName: string): Promise<boolean> {
    return photos.listFileNames().then(
      fileNames => !fileNames.includes(fileName),
      () => false,
    );
  }

  /** Removes the files that a kill or a failed write left without a report. */
  async function deleteUnusedPhotos(reports: Report[]): Promise<void> {
    const fileNames = await photos.listFileNames().catch(() => []);
    const usedFileNames = new Set(reports.map(report => report.photoFileName));
    fileNames.filter(name => !usedFileNames.has(name)).forEach(deletePhoto);
  }

  return {storePhoto, isPhotoMissing, deletePhoto, deleteUnusedPhotos};
}

export type ReportPhotos = ReturnType<typeof createReportPhotos>;
