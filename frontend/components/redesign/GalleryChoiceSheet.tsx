import type { Redesign, User } from '@planner/plan/api';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Failure } from '@/components/photo/Failure';
import { Button, MenuRow, Sheet, Txt } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { formatDay } from '@/services/device/dates';
import { addToGallery, newDesignFor } from '@/stores/gallery';
import { useDesignSummaries } from '@/stores/library';

const ROWS_AT_A_TIME = 30;

interface Props {
  user: User;
  redesign: Redesign;
  onSaved: (redesign: Redesign) => void;
  onClose: () => void;
}

export function GalleryChoiceSheet({ user, redesign, onSaved, onClose }: Props): ReactElement {
  const summaries = useDesignSummaries();
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  const { run, running, error } = useTask<string>();
  const isBusy = Boolean(running);
  const saveTo = (designId: string): void => run(designId, () => addToGallery(redesign, designId).then(onSaved));

  const saveToNewDesign = (): void => saveTo(newDesignFor(user, redesign));

  return (
    <Sheet title="Save to a gallery" onClose={onClose}>
      <Txt color="softInk">Each design has its own gallery, which opens from its menu.</Txt>
      <Failure of={error} />
      <View>
        <MenuRow label="A new design" icon="add" color="blueInk" disabled={isBusy} onPress={saveToNewDesign} />
        {summaries.slice(0, shownCount).map(({ id, name, updatedAt }) => (
          <MenuRow
            key={id}
            label={name}
            detail={formatDay(updatedAt)}
            icon="grid-outline"
            disabled={isBusy}
            onPress={() => saveTo(id)}
          />
        ))}
      </View>
      {summaries.length > shownCount && (
        <Button label="Show more" look="plain" compact onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)} />
      )}
    </Sheet>
  );
}
