import { type ReactElement, useCallback } from 'react';
import { ActivityIndicator } from 'react-native';
import { DesignUnavailable } from '@/components/designs/DesignUnavailable';
import { Page } from '@/components/ui';
import { HomeView } from '@/components/viewer/HomeView';
import { openEditors, turnToFloor } from '@/editor/openEditors';
import { useDesign, useOriginal } from '@/stores/library';
import type { ScreenProps } from '@/config/routes';

export function ViewerScreen({ navigation, route }: ScreenProps<'Viewer'>): ReactElement {
  const { designId, floorId, mode, standAt } = route.params;
  const { design, error } = useDesign(designId);
  const original = useOriginal(design?.variantOf);
  const onLeave = useCallback(
    (lastFloorId: string) => {
      const editor = openEditors.get(designId);
      if (editor) turnToFloor(editor, lastFloorId);
    },
    [designId],
  );
  const goBack = (): void => navigation.goBack();

  if (!design) {
    return (
      <Page title="3D view" onBack={goBack}>
        {error ? (
          <DesignUnavailable designId={designId} reason={error} />
        ) : (
          <ActivityIndicator aria-label="Opening the design" />
        )}
      </Page>
    );
  }
  return (
    <HomeView
      key={`${designId}/${floorId}`}
      {...{ design, original, floorId, mode, standAt, onLeave }}
      isEditable
      onBack={goBack}
    />
  );
}
