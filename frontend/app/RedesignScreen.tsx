import type { Redesign } from '@planner/plan/api';
import { isRefusal } from '@planner/plan/model';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type Svg from 'react-native-svg';
import { AiUsage } from '@/components/photo/AiUsage';
import { ConnectionNote } from '@/components/photo/ConnectionNote';
import { Failure } from '@/components/photo/Failure';
import { Invitation } from '@/components/photo/Invitation';
import { PhotoButtons } from '@/components/photo/PhotoButtons';
import { RunProgress } from '@/components/photo/RunProgress';
import { UnsavedOffer } from '@/components/photo/UnsavedOffer';
import { DeleteButton } from '@/components/redesign/DeleteButton';
import { GalleryChoiceSheet } from '@/components/redesign/GalleryChoiceSheet';
import { LeaveGuard } from '@/components/redesign/LeaveGuard';
import { MaskPainter } from '@/components/redesign/MaskPainter';
import { REDESIGNERS } from '@/components/redesign/redesigners';
import { captionOf, RedesignView } from '@/components/redesign/RedesignView';
import type { BrushStroke } from '@/components/redesign/strokes';
import { RedesignForm } from '@/components/redesign/RedesignForm';
import { Button, Callout, Page, Txt } from '@/components/ui';
import { useAiRun } from '@/hooks/useAiRun';
import { useServerData } from '@/hooks/useServerData';
import { api } from '@/services/api/client';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotoCleanup } from '@/hooks/usePhotoCleanup';
import { useUnsaved } from '@/hooks/useUnsaved';
import { sendWaitingDesigns } from '@/stores/gallery';
import { notify } from '@/services/device/notices';
import type { Photo } from '@/services/photos/pickPhoto';
import { RedesignSession } from '@/stores/RedesignSession';
import { pngOf } from '@/services/device/svgPicture';
import { askedFor, NO_CHOICE } from '@/services/photos/redesignChoice';
import { useAccount } from '@/stores/account';
import { useDesignSummaries } from '@/stores/library';
import type { ScreenProps } from '@/config/routes';

/** The latest picture stays at hand until there is another. */
interface Result {
  readonly redesign: Redesign;
  readonly isShown: boolean;
}

export function RedesignScreen({ navigation, route }: ScreenProps<'Redesign'>): ReactElement | null {
  const user = useAccount((account) => account.user);
  const isOnline = useIsOnline();
  const summaries = useDesignSummaries();
  const { body: server } = useServerData(api.ai);
  const unsaved = useUnsaved<Redesign>('redesign');
  const { checkAllowance, ...run } = useAiRun();
  const [session, setSession] = useState<RedesignSession>();
  const [strokes, setStrokes] = useState<readonly BrushStroke[]>([]);
  const [choice, setChoice] = useState(NO_CHOICE);
  const [missing, setMissing] = useState<string>();
  const [result, setResult] = useState<Result>();
  const [isChoosingGallery, setChoosingGallery] = useState(false);
  const mask = useRef<Svg>(null);
  useEffect(() => void checkAllowance(), [checkAllowance]);
  usePhotoCleanup(session?.photo);
  if (!user) return null;

  const redesigner = server && REDESIGNERS[server.redesigner];
  const designId = route.params?.designId;

  function choosePhoto(photo?: Photo): void {
    run.forgetFailure();
    unsaved.reload();
    setStrokes([]);
    setSession(photo && new RedesignSession(photo));
  }

  function show(redesign: Redesign): void {
    setChoosingGallery(false);
    setResult({ redesign, isShown: true });
    unsaved.reload();
  }

  function forgetResult(): void {
    setResult(undefined);
    unsaved.reload();
  }

  function generate(current: RedesignSession): void {
    const asked = askedFor(choice);
    if (isRefusal(asked)) return setMissing(asked.refused);
    run.start(async (report) => {
      const pictures = await current.upload(strokes, () => pngOf(mask), report);
      if (designId) await sendWaitingDesigns();
      if (!navigation.isFocused()) return;
      report('working');
      show(await current.generate({ ...pictures, ...asked, designId }));
      if (!navigation.isFocused()) notify(`Your redesign is ready in ${designId ? 'the gallery' : 'Redesign photo'}.`);
    });
  }

  const hasUnsentWork = run.stage !== 'working' && !(session && result) && (strokes.length > 0 || choice.prompt.trim());

  function request(current: RedesignSession): ReactElement {
    const isLocked = run.stage !== undefined;
    return (
      <>
        <MaskPainter
          photo={current.photo}
          strokes={strokes}
          onChange={setStrokes}
          onAnotherPhoto={() => choosePhoto()}
          isLocked={isLocked}
          maskRef={mask}
        />
        {run.stage !== undefined ? (
          <RunProgress stage={run.stage} work="Generating" />
        ) : (
          <>
            <RedesignForm
              choice={choice}
              redesigner={redesigner}
              onChange={(next) => {
                setMissing(undefined);
                setChoice(next);
              }}
            />
            {result && (
              <Button
                label="Show the last result"
                look="plain"
                compact
                onPress={() => setResult({ ...result, isShown: true })}
              />
            )}
          </>
        )}
      </>
    );
  }

  function generateButton(current: RedesignSession): ReactElement {
    return (
      <>
        <ConnectionNote />
        <Failure of={missing ?? run.error} />
        <Button
          label="Generate"
          icon="sparkles"
          disabled={!isOnline}
          busy={run.isBusy}
          onPress={() => generate(current)}
        />
      </>
    );
  }

  function outcome(shown: Result): ReactElement {
    const home = summaries.find(({ id }) => id === shown.redesign.designId);
    return (
      <>
        <RedesignView redesign={shown.redesign} />
        {home ? (
          <Callout message={`Saved in the gallery of “${home.name}”.`}>
            <Button label="Open gallery" compact onPress={() => navigation.popTo('Gallery', { designId: home.id })} />
          </Callout>
        ) : (
          <>
            <Button
              label="Save to a gallery"
              icon="albums-outline"
              disabled={!isOnline}
              onPress={() => setChoosingGallery(true)}
            />
            <Txt kind="caption" color="softInk" centred>
              Outside a gallery, a redesign is kept here for 30 days.
            </Txt>
          </>
        )}
        <Button
          label="Try something else"
          look="plain"
          compact
          onPress={() => setResult({ ...shown, isShown: false })}
        />
        {!home && <DeleteButton redesign={shown.redesign} onDeleted={forgetResult} />}
      </>
    );
  }

  // Each step starts at the top of the page.
  const step = result?.isShown ? 'result' : session ? 'request' : 'photo';
  return (
    <Page
      key={step}
      title="Redesign photo"
      onBack={() => navigation.goBack()}
      footer={step === 'request' && session && run.stage === undefined && generateButton(session)}
    >
      {step === 'photo' && (
        <>
          <Invitation icon="sparkles-outline" title="Try it in your own room">
            Start with a photo of the room. Then add furniture from the catalogue, or describe a change.
          </Invitation>
          <UnsavedOffer unsaved={unsaved} noun="redesign" nameOf={captionOf} onOpen={show} />
          {redesigner && <Callout message={redesigner.ability} />}
          <PhotoButtons onPhoto={choosePhoto} />
        </>
      )}
      {result?.isShown ? outcome(result) : session && request(session)}
      <AiUsage />
      {result && isChoosingGallery && (
        <GalleryChoiceSheet
          user={user}
          redesign={result.redesign}
          onSaved={show}
          onClose={() => setChoosingGallery(false)}
        />
      )}
      <LeaveGuard loss={hasUnsentWork ? 'What you have marked and typed will be lost.' : undefined} />
    </Page>
  );
}
