import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTask } from '@/hooks/useTask';
import { type Photo, type PhotoSource, pickPhoto } from '@/services/photos/pickPhoto';
import { ConnectionNote } from './ConnectionNote';
import { Failure } from './Failure';

export function PhotoButtons({ onPhoto }: { onPhoto: (photo: Photo) => void }): ReactElement {
  const isOnline = useIsOnline();
  const { run, running, error } = useTask<PhotoSource>();

  const picking = (source: PhotoSource): { disabled: boolean; busy: boolean; onPress: () => void } => ({
    disabled: !isOnline,
    busy: running === source,
    onPress: () => run(source, () => pickPhoto(source).then((photo) => photo && onPhoto(photo))),
  });
  return (
    <>
      <ConnectionNote />
      <Failure of={error} />
      <Button label="Take a photo" icon="camera" {...picking('camera')} />
      <Button label="Choose from library" icon="images-outline" look="tinted" {...picking('library')} />
    </>
  );
}
