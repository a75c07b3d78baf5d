import { useEffect, useState } from 'react';
import { useAppDispatch } from '@/data/hooks';
import { askForCamera, isCameraDenied } from './device/camera-access';
import { type PhotoSource, pickPhotos } from './device/photos';
import { changeDraft, type ScanPlace, sendPhoto } from './scan-draft';

export function usePhotoCapture(place: ScanPlace) {
  const dispatch = useAppDispatch();
  const [cameraDenied, setCameraDenied] = useState(false);
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    isCameraDenied().then(setCameraDenied, setError);
  }, []);

  async function capture(source: PhotoSource) {
    setError(undefined);
    if (source === 'camera') {
      const isAllowed = await askForCamera();
      setCameraDenied(!isAllowed);
      if (!isAllowed) return;
    }
    const photos = await pickPhotos(source, place.type === 'discharge');
    if (photos.length > 0) dispatch(changeDraft(place, () => ({ unreadPhotos: 0 })));
    for (const photo of photos) await dispatch(sendPhoto(place, photo));
  }

  return { cameraDenied, error, capture: (source: PhotoSource) => void capture(source).catch(setError) };
}
