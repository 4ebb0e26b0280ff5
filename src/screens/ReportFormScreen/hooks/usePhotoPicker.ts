import {useState} from 'react';

import {useServices} from '@/hooks/useServices';
import type {PhotoSource} from '@/platform/Photos';
import {usePlatform} from '@/platform/PlatformContext';

type PhotoProblem = 'cameraDenied' | 'cameraUnavailable' | 'failed';

interface PhotoPickerOptions {
  /** Called before the system's picker opens, and again when the result has been handled. */
  onActiveChange: (isActive: boolean) => void;
  onPhotoStored: (fileName: string) => void;
}

export function usePhotoPicker({
  onActiveChange,
  onPhotoStored,
}: PhotoPickerOptions) {
  const {photos} = usePlatform();
  const {reports} = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setProblem(null);
    setIsBusy(true);
    onActiveChange(true);
    try {
      const result = await photos.pickImage(source);
      if (result.status === 'picked') {
        onPhotoStored(await reports.storePhoto(result.imageUri));
      } else if (result.status !== 'cancelled') {
        setProblem(result.status);
      }
    } catch {
      setProblem('failed');
    }
    setIsBusy(false);
    onActiveChange(false);
  }

  return {isBusy, problem, pickPhoto};
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
