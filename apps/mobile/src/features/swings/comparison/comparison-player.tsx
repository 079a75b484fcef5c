import {
  alignSwingTime,
  type AnalyzedSwing,
  snapToTrackFrame,
  SWING_CLUB_LABELS,
  SWING_EVENTS,
} from '@golf/domain/swings';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useNow } from '../../../services/use-now.ts';
import { Column, Row, SCREEN_MARGIN, SegmentedControl, Text } from '../../../ui/index.ts';
import { formatPastDate } from '../../progress/format-past-date.ts';
import { PlaybackControls } from '../player/playback-controls.tsx';
import { PLAYER_STYLE } from '../player/swing-player.tsx';
import { SwingStage } from '../player/swing-stage.tsx';
import { usePlayback } from '../player/use-playback.ts';
import { EVENT_LABELS } from '../swing-texts.ts';

const STAGE_GAP = 2;
/** Each square stage is wider than its column, which crops its sides to show the golfer larger. */
const STAGE_ZOOM = 1.45;
const EVENT_OPTIONS = SWING_EVENTS.map((value) => ({ value, label: EVENT_LABELS[value] }));

export interface SwingPair {
  earlier: AnalyzedSwing;
  later: AnalyzedSwing;
}

/** Steps through two swings together, so that each reaches the top and impact at the same moment. */
export function ComparisonPlayer({ earlier, later }: SwingPair): ReactNode {
  const now = useNow();
  const columnWidth = (useWindowDimensions().width - 2 * SCREEN_MARGIN - STAGE_GAP) / 2;
  const playback = usePlayback(later.result);
  const { eventTimesMs } = later.result;

  return (
    <>
      <View style={PLAYER_STYLE}>
        <Row gap={STAGE_GAP} align="flex-end">
          {[earlier, later].map((swing) => (
            <Column key={swing.id} flex={1} style={{ overflow: 'hidden' }}>
              <Column align="center" style={{ paddingVertical: 10, paddingHorizontal: 6 }}>
                <Text variant="overline" color="accent">
                  {swing === earlier ? 'Before' : 'After'}
                </Text>
                <Text variant="captionStrong" color="onHero" align="center">
                  {formatPastDate(new Date(swing.createdAt), now)} · {SWING_CLUB_LABELS[swing.club]}
                </Text>
              </Column>
              <SwingStage
                swing={swing}
                size={STAGE_ZOOM * columnWidth}
                timeMs={snapToTrackFrame(
                  swing.result.track,
                  alignSwingTime(later.result, swing.result, playback.timeMs),
                )}
              />
            </Column>
          ))}
        </Row>
        <PlaybackControls result={later.result} playback={playback} />
      </View>
      <SegmentedControl
        label="Key frames"
        variant="tabs"
        options={EVENT_OPTIONS}
        value={SWING_EVENTS.find((event) => eventTimesMs[event] === playback.timeMs) ?? null}
        onChange={(event) => playback.seekTo(eventTimesMs[event])}
      />
    </>
  );
}
