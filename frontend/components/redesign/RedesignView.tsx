import type { Redesign } from '@planner/plan/api';
import type { ReactElement } from 'react';
import { ButtonRow } from '@/components/photo/ButtonRow';
import { ConnectionNote } from '@/components/photo/ConnectionNote';
import { Failure } from '@/components/photo/Failure';
import { Button, Txt } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { savePicture, shareFile } from '@/services/device/deviceFiles';
import { resultAsFile } from '@/stores/gallery';
import { notify } from '@/services/device/notices';
import { BeforeAfter } from './BeforeAfter';
import { namesOfItems } from './ItemChoice';

export const captionOf = ({ prompt, catalogIds }: Redesign): string =>
  [prompt, namesOfItems(catalogIds)].filter(Boolean).join(' · ');

/** A result beside its photo, with the ways to take it out of the app. */
export function RedesignView({ redesign }: { redesign: Redesign }): ReactElement {
  const { run, running, error } = useTask<'save' | 'share'>();
  const save = async (): Promise<void> => notify(await savePicture(await resultAsFile(redesign)));

  return (
    <>
      <BeforeAfter redesign={redesign} />
      <Txt color="softInk" centred>
        {captionOf(redesign)}
      </Txt>
      <ConnectionNote />
      <Failure of={error} />
      <ButtonRow>
        <Button
          label="Save to device"
          icon="download-outline"
          look="tinted"
          compact
          busy={running === 'save'}
          onPress={() => run('save', save)}
        />
        <Button
          label="Share"
          icon="share-outline"
          look="tinted"
          compact
          busy={running === 'share'}
          onPress={() => run('share', () => resultAsFile(redesign).then(shareFile))}
        />
      </ButtonRow>
    </>
  );
}
