import type { TracedPlan } from '@planner/plan/api';
import type { Design } from '@planner/plan/model';
import { type ReactElement, useEffect, useState } from 'react';
import { AiUsage } from '@/components/photo/AiUsage';
import { ButtonRow } from '@/components/photo/ButtonRow';
import { ConnectionNote } from '@/components/photo/ConnectionNote';
import { Cropper } from '@/components/photo/Cropper';
import { Failure } from '@/components/photo/Failure';
import { Invitation } from '@/components/photo/Invitation';
import { PhotoButtons } from '@/components/photo/PhotoButtons';
import { RunProgress } from '@/components/photo/RunProgress';
import { UnsavedOffer } from '@/components/photo/UnsavedOffer';
import { Button, Page, Txt } from '@/components/ui';
import { useAiRun } from '@/hooks/useAiRun';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotoCleanup } from '@/hooks/usePhotoCleanup';
import { useUnsaved } from '@/hooks/useUnsaved';
import { NoReply, tracePlan, type RunStage, type Upload, uploadPhoto } from '@/services/api/ai';
import { type Framing, turnedClockwise, WHOLE_PHOTO } from '@/services/photos/framing';
import { notify } from '@/services/device/notices';
import type { Photo } from '@/services/photos/pickPhoto';
import { keepDraft, startByHand } from '@/stores/planImport';
import { useAccount } from '@/stores/account';
import type { ScreenProps } from '@/config/routes';

/** A photo as it is framed, and its upload once there is one. A retry uses that again. */
interface FramedPhoto {
  readonly photo: Photo;
  readonly framing: Framing;
  readonly upload?: Upload;
}

export function FromPhotoScreen({ navigation }: ScreenProps<'FromPhoto'>): ReactElement | null {
  const user = useAccount((account) => account.user);
  const isOnline = useIsOnline();
  const { checkAllowance, ...run } = useAiRun();
  const [choice, setChoice] = useState<FramedPhoto>();
  const unsaved = useUnsaved<TracedPlan>('plan-import');
  useEffect(() => void checkAllowance(), [checkAllowance]);
  usePhotoCleanup(choice?.photo);
  if (!user) return null;

  // The run may have been counted. Another crop would be another upload, and so another run.
  const isCropLocked = run.isBusy || run.error instanceof NoReply;

  function open(design?: Design): void {
    if (!design) return;
    if (navigation.isFocused()) navigation.replace('Editor', { designId: design.id });
    else notify(`“${design.name}” is ready in Designs.`);
  }

  const openDraft = (traced: TracedPlan): void => open(keepDraft(user, traced));

  function choose(next?: FramedPhoto): void {
    run.forgetFailure();
    if (!next) unsaved.reload();
    setChoice(next);
  }

  async function uploaded(chosen: FramedPhoto, report: (stage: RunStage) => void): Promise<Upload> {
    const upload = chosen.upload ?? (await uploadPhoto(chosen.photo, chosen.framing, report));
    setChoice({ ...chosen, upload });
    return upload;
  }

  const analyse = async (upload: Upload, report: (stage: RunStage) => void): Promise<void> => {
    // Leaving during the upload cancels the run. Once it is sent, its draft is kept.
    if (!navigation.isFocused()) return;
    report('working');
    openDraft(await tracePlan(upload.imageUrl));
  };

  const convert = (chosen: FramedPhoto): void =>
    run.start(async (report) => analyse(await uploaded(chosen, report), report));

  const drawByHand = (chosen: FramedPhoto): void => {
    // If the photo cannot be uploaded, that must not stand between the user and drawing.
    if (chosen.upload || run.error) return open(startByHand(user, chosen.upload));
    run.start(async (report) => open(startByHand(user, await uploaded(chosen, report))), true);
  };

  function start(): ReactElement {
    return (
      <>
        <Invitation icon="scan-outline" title="Turn a picture into a plan">
          Photograph a floor plan flat and straight on, or choose one from a brochure. You get a draft that you can edit
          and walk through.
        </Invitation>
        <UnsavedOffer
          unsaved={unsaved}
          noun="import"
          nameOf={({ title }) => title ?? 'Photo plan'}
          onOpen={openDraft}
        />
        <PhotoButtons onPhoto={(photo) => choose({ photo, framing: WHOLE_PHOTO })} />
      </>
    );
  }

  function actions(chosen: FramedPhoto): ReactElement {
    const { photo, framing, upload } = chosen;
    const hasFailed = Boolean(run.error);
    return (
      <>
        <ConnectionNote />
        <Failure of={run.error} />
        {!hasFailed && (
          <Txt kind="caption" color="softInk" centred>
            Drag the corners to keep one floor, and leave out the rest.
          </Txt>
        )}
        <ButtonRow>
          <Button
            label="Rotate"
            icon="refresh"
            look="tinted"
            compact
            disabled={isCropLocked}
            onPress={() => choose({ photo, framing: turnedClockwise(framing) })}
          />
          <Button label="Another photo" icon="images-outline" look="tinted" compact onPress={() => choose()} />
        </ButtonRow>
        <Button
          label={hasFailed ? 'Try again' : 'Convert to plan'}
          disabled={!isOnline}
          busy={run.isBusy}
          onPress={() => convert(chosen)}
        />
        <Button
          label={hasFailed && !upload ? 'Draw by hand, without the photo' : 'Draw by hand over the photo'}
          look="plain"
          compact
          disabled={!isOnline && !upload && !hasFailed}
          onPress={() => drawByHand(chosen)}
        />
      </>
    );
  }

  return (
    <Page title="From photo" onBack={() => navigation.goBack()}>
      {choice && (
        <Cropper
          photo={choice.photo}
          framing={choice.framing}
          onChange={isCropLocked ? undefined : (framing) => choose({ photo: choice.photo, framing })}
        />
      )}
      {run.stage !== undefined ? (
        <RunProgress stage={run.stage} work="Analysing" />
      ) : choice ? (
        actions(choice)
      ) : (
        start()
      )}
      <AiUsage />
    </Page>
  );
}
