import { listRecapPrompts } from '@golf/domain/coach-voice';
import { countCalendarDays, formatDate, toCalendarDate } from '@golf/domain/primitives';
import type { FinishedRound } from '@golf/domain/rounds';
import MicOff from 'lucide-react-native/icons/mic-off';
import { memo, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { useNow } from '../../services/use-now.ts';
import { Card, CoachAvatar, Column, Notice, Row, Text, useIsShortWindow } from '../../ui/index.ts';
import { ConsentSheet } from '../coach/consent-sheet.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { RecordButton } from './record-button.tsx';
import { CategoryThumbnail } from './tag-row.tsx';
import type { VoiceRecording } from './use-voice-recording.ts';

/** A recap is unlikely to be about an older round. */
const MAX_ROUND_AGE_DAYS = 3;

function useRecentRound(): FinishedRound | null {
  const today = toCalendarDate(useNow());
  const lastRound = useFinishedRounds().at(-1);
  if (!lastRound || lastRound.isScramble) return null;
  return countCalendarDays(lastRound.round.playedOn, today) <= MAX_ROUND_AGE_DAYS ? lastRound : null;
}

/** Memoized, because the level meter renders its parent ten times a second. */
const PromptList = memo(function PromptList({ round }: { round: FinishedRound | null }): ReactNode {
  return (
    <Column gap={8}>
      {listRecapPrompts(round?.holes ?? []).map(({ category, text }) => (
        <Row key={category} gap={12}>
          <CategoryThumbnail category={category} size={44} />
          <Text color="onHero">{text}</Text>
        </Row>
      ))}
    </Column>
  );
});

/** Asks about the round and, if `canRecord`, offers to record the answer. */
export function RecorderCard({
  recording,
  canRecord,
}: {
  recording: VoiceRecording;
  canRecord: boolean;
}): ReactNode {
  const { coachStyle, hasAiConsent } = useProfile();
  const recentRound = useRecentRound();
  const isShortWindow = useIsShortWindow();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  return (
    <>
      <Card variant="hero" gap={16} style={{ flexGrow: 1 }}>
        <Column gap={14} justify="center" style={{ flexGrow: 1 }}>
          <Column gap={2}>
            {recentRound && (
              <Text variant="overline" color="accent" align="center">
                {recentRound.round.course.name} · {formatDate(recentRound.round.playedOn, 'short')}
              </Text>
            )}
            <Text role="heading" variant="title" color="onHero" align="center">
              {recording.isRecording ? 'I’m listening' : 'How did it go?'}
            </Text>
          </Column>
          {canRecord && (
            <RecordButton
              recording={recording}
              onStart={() => (hasAiConsent ? recording.startRecording() : setIsAskingConsent(true))}
            />
          )}
          {!canRecord && !isShortWindow && (
            <Column align="center">
              <CoachAvatar coachStyle={coachStyle} size={92} />
            </Column>
          )}
        </Column>
        <PromptList round={recentRound} />
      </Card>
      {recording.isMicrophoneDenied && (
        <Notice
          icon={MicOff}
          message="The microphone is off. You can type instead."
          action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <ConsentSheet
        isOpen={isAskingConsent}
        declineLabel="I’ll type it"
        onDecide={(isAllowed) => isAllowed && recording.startRecording()}
        onClose={() => setIsAskingConsent(false)}
      />
    </>
  );
}
