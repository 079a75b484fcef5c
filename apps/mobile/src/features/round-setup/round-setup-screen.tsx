import {
  createRound,
  findAccountPlayer,
  getRoundDates,
  replacePlayer,
  type Round,
} from '@golf/domain/rounds';
import { updateProfile } from '@golf/domain/profile';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, Card, Row, Screen, ScreenHeader, Text, useDiscardGuard } from '../../ui/index.ts';
import { CoursePicker } from '../courses/course-picker.tsx';
import { useHandicapIndex } from '../handicap/use-handicap-index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { GroupEditor } from './group-editor.tsx';
import { HolesCard } from './holes-card.tsx';
import { useDraftEditor } from './round-editor.ts';
import { TeePicker } from './tee-picker.tsx';
import { useRoundDraft } from './use-round-draft.ts';

const TITLE = 'New round';

function DraftSections({ draft, onChange }: { draft: Round; onChange(draft: Round): void }): ReactNode {
  const organizer = findAccountPlayer(draft, useAccount().userId);
  return (
    <>
      {organizer && draft.course.teeSets.length > 1 && (
        <Card>
          <TeePicker
            label="Your tees"
            course={draft.course}
            teeSetId={organizer.teeSetId}
            onChange={(teeSetId) => onChange(replacePlayer(draft, { ...organizer, teeSetId }))}
          />
        </Card>
      )}
      <HolesCard draft={draft} onChange={onChange} />
      <GroupEditor {...useDraftEditor(draft, onChange)} />
    </>
  );
}

function RoundSetup(): ReactNode {
  const { clock } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const hasHandicap = useHandicapIndex() !== null;
  const { draft, hasGroupEdits, setDraft, selectCard } = useRoundDraft();
  const { discardSheet, disableGuard } = useDiscardGuard(hasGroupEdits);

  function startRound(round: Round, path: string): void {
    if (!enqueueMutation(createRound, { ...round, ...getRoundDates(clock.getNow(), round.playedOn) })) return;
    const typedIndex = round.players.find(({ userId }) => userId === round.ownerId)?.handicapIndex ?? null;
    if (!hasHandicap && typedIndex !== null)
      enqueueMutation(updateProfile, { declaredHandicapIndex: typedIndex });
    disableGuard();
    router.replace(path);
  }

  const footer = draft && (
    <Row gap={8}>
      <Button
        variant="secondary"
        icon={Route}
        label="Game Plan"
        style={{ paddingHorizontal: 16, flexShrink: 1 }}
        onPress={() => startRound(draft, `/rounds/${draft.id}/game-plan`)}
      />
      <Button
        label="Start round"
        style={{ flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 }}
        onPress={() => startRound(draft, `/rounds/${draft.id}`)}
      />
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle={draft?.course.name} />} footer={footer}>
      {!draft && (
        <Text role="heading" variant="largeTitle">
          Where are you playing?
        </Text>
      )}
      <CoursePicker selectedCardId={draft?.courseCardId ?? null} onSelect={selectCard} />
      {draft && <DraftSections draft={draft} onChange={setDraft} />}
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
