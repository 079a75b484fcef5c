import { getStrategyLine } from '@golf/domain/strategy';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, MIN_TARGET_SIZE, Text, Touchable } from '../../ui/index.ts';
import { useGamePlan } from './use-game-plan.ts';

/** The saved plan's tee shot, for a hero card. It opens the drawn hole, and renders nothing without a plan. */
export const HoleStrategyLine = memo(function HoleStrategyLine({
  roundId,
  playOrderIndex,
}: {
  roundId: string;
  playOrderIndex: number;
}): ReactNode {
  const hole = useGamePlan(roundId)?.holes[playOrderIndex];
  if (!hole) return null;
  return (
    <Touchable
      accessibilityHint="Opens the game plan for this hole"
      style={styles.line}
      onPress={() => router.push(`/rounds/${roundId}/game-plan?playOrderIndex=${playOrderIndex}`)}
    >
      <Icon icon={Route} size={16} color="accent" />
      <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1.2} style={styles.text}>
        {getStrategyLine(hole)}
      </Text>
      <Icon icon={ChevronRight} size={16} color="onHeroMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target without making the card taller.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -8,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
