import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { Card, Txt } from '@/components/ui';
import type { RunStage } from '@/services/api/ai';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  stage: RunStage;
  /** What the server is doing, once it has the photo. */
  work: string;
}

export function RunProgress({ stage, work }: Props): ReactElement {
  const palette = usePalette();
  const isWorking = stage === 'working';
  const percent = isWorking ? undefined : Math.round(stage * 100);
  const title = isWorking ? work : 'Uploading';
  return (
    <Card role="progressbar" aria-label={title} aria-valuenow={percent}>
      <Txt kind="strong" aria-live="polite" centred>
        {title}
      </Txt>
      <Bar
        progress={isWorking ? 0 : stage}
        indeterminate={isWorking}
        width={null}
        height={8}
        borderWidth={0}
        color={palette.blue}
        unfilledColor={palette.line}
      />
      <Txt kind="caption" color="softInk" centred>
        {isWorking ? 'This can take up to a minute.' : `${percent}%`}
      </Txt>
    </Card>
  );
}
