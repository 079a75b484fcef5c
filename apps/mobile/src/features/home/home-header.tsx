import { getHandicapEstimate } from '@golf/domain/diagnosis';
import { formatDate } from '@golf/domain/primitives';
import { formatHandicapIndex } from '@golf/domain/profile';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import {
  Column,
  createThemedStyles,
  HeaderBar,
  IconButton,
  MIN_TARGET_SIZE,
  RADIUS,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useHandicapIndex } from '../handicap/use-handicap-index.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';

function getGreeting(hour: number): string {
  if (hour >= 18 || hour < 4) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function HomeHeader(): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const handicapIndex = useHandicapIndex();
  const isEstimate = getHandicapEstimate(useFinishedRounds()).handicapIndex !== null;
  return (
    <HeaderBar>
      <Column flex={1}>
        <Text variant="captionStrong" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {formatDate(now, 'longWithWeekday')}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1}>
          {getGreeting(now.getHours())}
        </Text>
      </Column>
      <Touchable
        accessibilityHint="Opens your estimated handicap"
        style={styles.handicap}
        onPress={() => router.push('/handicap')}
      >
        <Text variant="subheading" maxFontSizeMultiplier={1}>
          {handicapIndex === null ? '–' : formatHandicapIndex(handicapIndex)}
        </Text>
        <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1}>
          {isEstimate ? 'Est. HCP' : 'Handicap'}
        </Text>
      </Touchable>
      <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
    </HeaderBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handicap: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
