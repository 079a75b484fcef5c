import type { NoteTag } from '@golf/domain/history';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { useServices } from '../../services/services.ts';
import {
  Button,
  LockedState,
  Screen,
  SCREEN_MARGIN,
  ScreenHeader,
  SegmentedControl,
  Text,
  useDiscardGuard,
  useToast,
} from '../../ui/index.ts';
import { useMembershipStatus } from '../membership/use-membership.ts';
import { PainPointsChecklist } from '../pain-points/pain-points-checklist.tsx';
import { usePainPointsDraft } from '../pain-points/use-pain-points-draft.ts';
import { EarlierEntries } from './earlier-entries.tsx';
import { ENTRY_LABELS } from './entry-labels.ts';
import { LessonForm } from './lesson-form.tsx';
import { RecapForm } from './recap-form.tsx';
import { TagPlanSheet } from './tag-plan.tsx';
import { useNoteDraft } from './use-note-draft.ts';
import { useRecapDraft } from './use-recap-draft.ts';

const TABS = [
  { value: 'voice', label: 'Recap' },
  { value: 'painPoint', label: 'Pain points' },
  { value: 'lessonNote', label: 'Lesson' },
] as const;

/** Three ways to tell the coach something. Each tab keeps its draft while another is shown. */
export function CoachingInputsScreen(): ReactNode {
  const { tab: requestedTab } = useLocalSearchParams<{ tab?: string }>();
  const { haptics } = useServices();
  const showToast = useToast();
  const isMember = useMembershipStatus() === 'active';
  const [tab, setTab] = useState(TABS.find(({ value }) => value === requestedTab)?.value ?? 'voice');
  const [savedTags, setSavedTags] = useState<NoteTag[]>([]);
  const drafts = {
    voice: useRecapDraft(),
    painPoint: usePainPointsDraft(),
    lessonNote: useNoteDraft('lessonNote'),
  };
  const { discardSheet } = useDiscardGuard(Object.values(drafts).some(({ hasChanges }) => hasChanges));
  const draft = drafts[tab];
  const hasInput = draft.hasChanges && !drafts.voice.recording.isRecording;
  const savedMessage = `${ENTRY_LABELS[tab]} saved`;

  function selectTab(nextTab: typeof tab): void {
    void drafts.voice.recording.stopRecording();
    setTab(nextTab);
  }

  function saveDraft(): void {
    if (!draft.saveNote()) return;
    Keyboard.dismiss();
    haptics.playSuccess();
    if (draft.tags.length > 0) setSavedTags(draft.tags);
    else showToast({ message: savedMessage });
  }

  const header = (
    <>
      <ScreenHeader title="Tell your coach" />
      <View style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 }}>
        <SegmentedControl
          label="Kind of note"
          variant="tabs"
          options={TABS}
          value={tab}
          onChange={selectTab}
        />
      </View>
    </>
  );
  return (
    <Screen
      header={header}
      contentKey={tab}
      footer={
        isMember &&
        hasInput && (
          <Button
            label={`Save ${ENTRY_LABELS[tab].toLowerCase()}`}
            isDisabled={!draft.canSave}
            onPress={saveDraft}
          />
        )
      }
    >
      {!isMember && (
        <LockedState
          message="Everything you told your coach is still here. Renew to add more."
          onUnlock={() => router.push('/paywall')}
        />
      )}
      {isMember && tab === 'voice' && <RecapForm draft={drafts.voice} />}
      {isMember && tab === 'lessonNote' && <LessonForm draft={drafts.lessonNote} />}
      {isMember && tab === 'painPoint' && (
        <>
          <Text color="textMuted">What’s costing you shots? Two or three is plenty.</Text>
          <PainPointsChecklist value={drafts.painPoint.tags} onChange={drafts.painPoint.setTags} />
        </>
      )}
      <EarlierEntries entryType={tab} />
      {savedTags.length > 0 && (
        <TagPlanSheet title={savedMessage} tags={savedTags} onClose={() => setSavedTags([])} />
      )}
      {discardSheet}
    </Screen>
  );
}
