import { range } from 'es-toolkit/math/range';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, IconButton, KeepAwake, RADIUS, Row, Text } from '../../ui/index.ts';
import { formatSeconds } from './format-seconds.ts';
import { LEVEL_COUNT, MAX_RECORDING_MS, type VoiceRecording } from './use-voice-recording.ts';

const BUTTON_SIZE = 92;
const METER_HEIGHT = 76;
const BAR_WIDTH = 4;

/** One half of the level meter. The newest level is beside the button. */
function LevelBars({
  recording,
  isMirrored,
}: {
  recording: VoiceRecording;
  isMirrored?: boolean;
}): ReactNode {
  const styles = useStyles();
  const levels = recording.isRecording ? recording.levels : [];
  return (
    <View aria-hidden style={[styles.bars, { flexDirection: isMirrored ? 'row-reverse' : 'row' }]}>
      {range(LEVEL_COUNT).map((index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: (levels[index] ?? 0) * METER_HEIGHT, opacity: 1 - index / LEVEL_COUNT },
          ]}
        />
      ))}
    </View>
  );
}

export function RecordButton({
  recording,
  onStart,
}: {
  recording: VoiceRecording;
  onStart(): void;
}): ReactNode {
  const styles = useStyles();
  const { isRecording, elapsedMs, stopRecording } = recording;
  return (
    <Column gap={8} align="center">
      {/* Auto-lock would move the app to the background, which ends the recording. */}
      {isRecording && <KeepAwake />}
      <Row gap={8} style={{ alignSelf: 'stretch' }}>
        <LevelBars recording={recording} isMirrored />
        <View style={styles.ring}>
          <IconButton
            icon={isRecording ? Square : Mic}
            label={isRecording ? 'Stop recording' : 'Record a recap'}
            variant="accent"
            size={BUTTON_SIZE}
            onPress={isRecording ? stopRecording : onStart}
          />
        </View>
        <LevelBars recording={recording} />
      </Row>
      {isRecording ? (
        <Text role="timer" variant="bodyStrong" color="accent" isTabular>
          {formatSeconds(elapsedMs / 1000)} of {formatSeconds(MAX_RECORDING_MS / 1000)}
        </Text>
      ) : (
        <Text variant="bodyStrong" color="onHeroMuted" align="center">
          Tap and talk, up to 3 min
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: { padding: 12, borderRadius: RADIUS.pill, backgroundColor: colors.heroControl },
  bars: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
