import { LOOP_TITLES } from '@golf/domain/loops';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, Row, Text, Touchable, useIsShortWindow } from '../../ui/index.ts';
import { LoopMedal } from './loop-medal.tsx';
import type { LoopSummary } from './use-loops.ts';

const FIRST_COLUMN_HEIGHT = 58;
const COLUMN_HEIGHT_STEP = 22;
const TALL_WINDOW_SCALE = 1.6;

/** A rising column for each of `summaries`, with one segment per step and the loop's medal on top. */
export function MedalLadder({ summaries }: { summaries: readonly LoopSummary[] }): ReactNode {
  const styles = useStyles();
  const heightScale = useIsShortWindow() ? 1 : TALL_WINDOW_SCALE;
  return (
    <Row gap={8} align="flex-end">
      {summaries.map(({ kind, completions }, columnIndex) => {
        const completedCount = completions.filter(Boolean).length;
        return (
          <Touchable key={kind} style={styles.loop} onPress={() => router.push(`/loops/${kind}`)}>
            <LoopMedal kind={kind} size={64} />
            <Column
              gap={2}
              style={[
                styles.column,
                { height: heightScale * (FIRST_COLUMN_HEIGHT + COLUMN_HEIGHT_STEP * columnIndex) },
              ]}
            >
              {completions.map((_isComplete, index) => (
                <View key={index} style={[styles.segment, index < completedCount && styles.filledSegment]} />
              ))}
            </Column>
            <Column align="center">
              <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1}>
                {kind === 'starter' ? 'Starter' : LOOP_TITLES[kind]}
              </Text>
              <Text variant="micro" color="onHeroMuted" maxFontSizeMultiplier={1.3}>
                {completedCount} of {completions.length}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  loop: { flex: 1, alignItems: 'center', gap: 6 },
  column: { alignSelf: 'stretch', flexDirection: 'column-reverse' },
  segment: { flex: 1, borderRadius: 5, backgroundColor: colors.heroControl },
  filledSegment: { backgroundColor: colors.accent },
}));
