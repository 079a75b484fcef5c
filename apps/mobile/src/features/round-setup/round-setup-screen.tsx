import {
  createRound,
  findAccountPlayer,
  getRoundDates,
  replacePlayer,
  type Round,
} from '@golf/domain/rounds';
import { updateProfile } from '@golf/domain/profile';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  Illustration,
  RADIUS,
  Row,
  Screen,
  ScreenHeader,
  Text,
  useDiscardGuard,
  useIsShortWindow,
} from '../../ui/index.ts';
import { CoursePicker } from '../courses/course-picker.tsx';
import { TeePicker } from '../courses/tee-picker.tsx';
import { useHandicapIndex } from '../handicap/use-handicap-index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { CourseHero } from './course-hero.tsx';
import { GroupEditor } from './group-editor.tsx';
import { HolesPicker } from './holes-picker.tsx';
import { useDraftEditor } from './round-editor.ts';
import { useRoundDraft } from './use-round-draft.ts';

const TITLE = 'New round';
const REPEAT_NOTE = 'Handicaps are from last time. Friends bring their current one when they accept.';

function DraftGroup({ draft, onChange }: { draft: Round; onChange(draft: Round): void }): ReactNode {
  const playersNote = 'repeatRoundId' in useLocalSearchParams() ? REPEAT_NOTE : undefined;
  return <GroupEditor {...useDraftEditor(draft, onChange)} playersNote={playersNote} />;
}

function RoundSetup(): ReactNode {
  const { clock } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const isShortWindow = useIsShortWindow();
  const hasHandicap = useHandicapIndex() !== null;
  const { draft, hasGroupEdits, setDraft, selectCard } = useRoundDraft();
  const { discardSheet, disableGuard } = useDiscardGuard(hasGroupEdits);
  const { userId } = useAccount();
  const organizer = draft && findAccountPlayer(draft, userId);

  function startRound(round: Round, path: string): void {
    if (!enqueueMutation(createRound, { ...round, ...getRoundDates(clock.getNow(), round.playedOn) })) return;
    const typedIndex = organizer?.handicapIndex ?? null;
    if (!hasHandicap && typedIndex !== null)
      enqueueMutation(updateProfile, { declaredHandicapIndex: typedIndex });
    disableGuard();
    router.replace(path);
  }

  const footer = draft && (
    <Row gap={8}>
      <Button
        variant="secondary"
        label="Game Plan"
        style={{ paddingHorizontal: 16, flexShrink: 1 }}
        onPress={() => startRound(draft, `/rounds/${draft.id}/game-plan`)}
      />
      <Button
        label="Start round"
        style={{ flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 }}
        onPress={() => startRound(draft, `/rounds/${draft.id}`)}
      />
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title={TITLE} />} footer={footer}>
      {!draft && (
        <>
          {!isShortWindow && <Illustration name="green" style={{ height: 216, borderRadius: RADIUS.hero }} />}
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.1}>
            Where are you playing?
          </Text>
        </>
      )}
      <CoursePicker
        selectedCardId={draft?.courseCardId ?? null}
        renderSelection={(openChoices) =>
          organizer && <CourseHero round={draft} player={organizer} onChangeCourse={openChoices} />
        }
        onSelect={selectCard}
      />
      {organizer && draft.course.teeSets.length > 1 && (
        <TeePicker
          course={draft.course}
          teeSetId={organizer.teeSetId}
          onChange={({ id }) => setDraft(replacePlayer(draft, { ...organizer, teeSetId: id }))}
        />
      )}
      {draft && <HolesPicker draft={draft} onChange={setDraft} />}
      {draft && <DraftGroup draft={draft} onChange={setDraft} />}
      {discardSheet}
    </Screen>
  );
}

export function RoundSetupScreen(): ReactNode {
  return (
    <MembersOnly title={TITLE}>
      <RoundSetup />
    </MembersOnly>
  );
}
