import { formatCount } from '@golf/domain/primitives';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';

import { Icon, Row, Text } from '../../ui/index.ts';

export function StreakBadge({ streak }: { streak: number }): ReactNode {
  return (
    <Row accessible role="img" aria-label={`Streak: ${formatCount(streak, 'day')}`} gap={3}>
      <Icon icon={Flame} size={18} color={streak > 0 ? 'underPar' : 'textMuted'} />
      <Text variant="subheading" maxFontSizeMultiplier={1.2}>
        {streak}
      </Text>
    </Row>
  );
}
