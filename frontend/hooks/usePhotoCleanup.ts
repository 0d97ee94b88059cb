import { useEffect } from 'react';
import { type Photo, releasePicture } from '@/services/photos/pickPhoto';

/** Frees a picked photo once the screen has another, or closes. */
export function usePhotoCleanup(photo?: Photo): void {
  const uri = photo?.uri;
  useEffect(() => (uri ? () => releasePicture(uri) : undefined), [uri]);
}
