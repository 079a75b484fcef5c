import { range } from 'es-toolkit/math/range';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { Card, Column, IconButton, KeepAwake, Notice, RADIUS, Row, Text, useTheme } from '../../ui/index.ts';
import { ConsentSheet } from '../coach/consent-sheet.tsx';
import { useCoachProviders } from '../coach/use-coach-providers.ts';
import { useProfile } from '../profile/use-profile.ts';
import { formatSeconds } from './format-seconds.ts';
import { LEVEL_COUNT, MAX_RECORDING_MS, type VoiceRecording } from './use-voice-recording.ts';

const METER_HEIGHT = 56;
const BAR_WIDTH = 4;
const BUTTON_SIZE = 72;

function LevelMeter({ levels }: { levels: readonly number[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label="Microphone level"
      gap={0}
      justify="space-between"
      style={{ height: METER_HEIGHT }}
    >
      {range(-LEVEL_COUNT, 0).map((offset) => {
        const level = levels.at(offset);
        const height = Math.max(BAR_WIDTH, (level ?? 0) * METER_HEIGHT);
        const backgroundColor = level === undefined ? colors.heroControl : colors.accent;
        return (
          <View
            key={offset}
            style={{ width: BAR_WIDTH, height, borderRadius: RADIUS.pill, backgroundColor }}
          />
        );
      })}
    </Row>
  );
}

function ActiveRecording({ recording }: { recording: VoiceRecording }): ReactNode {
  return (
    <Card variant="hero" gap={16}>
      {/* Auto-lock would move the app to the background, which ends the recording. */}
      <KeepAwake />
      <Row>
        <Column flex={1} gap={2}>
          <Text variant="overline" color="accent">
            Recording
          </Text>
          <Row align="baseline" gap={8}>
            <Text role="timer" variant="largeTitle" color="onHero" isTabular>
              {formatSeconds(recording.elapsedMs / 1000)}
            </Text>
            <Text color="onHeroMuted">of {formatSeconds(MAX_RECORDING_MS / 1000)}</Text>
          </Row>
        </Column>
        <IconButton
          icon={Square}
          label="Stop recording"
          variant="accent"
          size={BUTTON_SIZE}
          onPress={recording.stopRecording}
        />
      </Row>
      <LevelMeter levels={recording.levels} />
      <Text variant="caption" color="onHeroMuted">
        What worked? What cost you shots?
      </Text>
    </Card>
  );
}

/** Offers to record. Without a microphone or a transcriber it only introduces the typed recap. */
export function RecorderCard({ recording }: { recording: VoiceRecording }): ReactNode {
  const { hasAiConsent } = useProfile();
  const hasTranscriber = useCoachProviders().transcription !== null;
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const canRecord = hasTranscriber && !recording.isMicrophoneDenied;

  if (recording.isRecording) return <ActiveRecording recording={recording} />;
  return (
    <>
      <Card variant="hero">
        <Row gap={14}>
          <Column flex={1} gap={6}>
            <Text role="heading" variant="heading" color="onHero">
              How did it go out there?
            </Text>
            <Text color="onHeroMuted">
              {canRecord
                ? 'Talk me through it, in three minutes or less.'
                : 'Write down what worked and what cost you shots, while it’s fresh.'}
            </Text>
          </Column>
          {canRecord && (
            <IconButton
              icon={Mic}
              label="Record a recap"
              variant="accent"
              size={BUTTON_SIZE}
              onPress={() => (hasAiConsent ? recording.startRecording() : setIsAskingConsent(true))}
            />
          )}
        </Row>
      </Card>
      {hasTranscriber && recording.isMicrophoneDenied && (
        <Notice
          icon={MicOff}
          message="The microphone is off for this app. You can type instead."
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
