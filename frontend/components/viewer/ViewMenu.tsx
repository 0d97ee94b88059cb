import type { ReactElement } from 'react';
import { Callout, MenuRow, Sheet, Txt } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { notify } from '@/services/device/notices';
import { fileNameOf } from '@/services/export/fileName';
import { saveSnapshot } from '@/services/export/snapshots';
import type { ViewerSession } from '@/viewer/ViewerSession';

interface Props {
  session: ViewerSession;
  designName: string;
  showsSteps: boolean;
  canMoveItems: boolean;
  onShowSteps: (shows: boolean) => void;
  onClose: () => void;
}

/** What is needed too seldom to have a button over the picture. */
export function ViewMenu({ session, designName, showsSteps, canMoveItems, onShowSteps, onClose }: Props): ReactElement {
  const task = useTask<'picture'>();
  async function savePicture(): Promise<void> {
    const message = await saveSnapshot(await session.snapshot(), fileNameOf(`${designName} 3D`, 'png'));
    onClose();
    notify(message);
  }
  function toggleSteps(): void {
    onShowSteps(!showsSteps);
    onClose();
  }
  return (
    <Sheet title="3D view" onClose={onClose}>
      <MenuRow
        label="Save a picture"
        icon="camera-outline"
        disabled={task.running !== undefined}
        onPress={() => task.run('picture', savePicture)}
      />
      {task.failure && <Callout mood="error" message={task.failure} />}
      {session.mode === 'walk' && (
        <MenuRow
          label={showsSteps ? 'Walk with the joystick' : 'Walk with step buttons'}
          icon="footsteps-outline"
          onPress={toggleSteps}
        />
      )}
      {canMoveItems && <Txt color="softInk">To move or turn a piece of furniture, touch it and hold.</Txt>}
    </Sheet>
  );
}
