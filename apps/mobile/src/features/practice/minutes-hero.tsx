import type { PlanDraft } from '@golf/domain/practice';
import { formatCount } from '@golf/domain/primitives';
import { MAX_PRACTICE_MINUTES, MIN_PRACTICE_MINUTES } from '@golf/domain/skills';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import {
  Card,
  Column,
  createThemedStyles,
  IconButton,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  Text,
  Touchable,
} from '../../ui/index.ts';

const PRESET_MINUTES = [10, 20, 30, 45, 60, 90];
const STEP_MINUTES = 5;

/** Sets the time of `plan`, and says what that time holds. */
export function MinutesHero({
  plan,
  onChange,
}: {
  plan: PlanDraft;
  onChange(minutes: number): void;
}): ReactNode {
  const styles = useStyles();
  const { minutes } = plan;
  return (
    <Card variant="hero">
      <Row gap={8}>
        <Column flex={1} aria-live="polite">
          <Text variant="largeTitle" color="onHero" maxFontSizeMultiplier={1.2}>
            {minutes} min
          </Text>
          <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.2}>
            {formatCount(plan.items.length, 'drill')} · {plan.title}
          </Text>
        </Column>
        <IconButton
          variant="onHero"
          icon={Minus}
          label="Decrease minutes"
          isDisabled={minutes <= MIN_PRACTICE_MINUTES}
          onPress={() => onChange(Math.max(MIN_PRACTICE_MINUTES, minutes - STEP_MINUTES))}
        />
        <IconButton
          variant="onHero"
          icon={Plus}
          label="Increase minutes"
          isDisabled={minutes >= MAX_PRACTICE_MINUTES}
          onPress={() => onChange(Math.min(MAX_PRACTICE_MINUTES, minutes + STEP_MINUTES))}
        />
      </Row>
      <Row role="radiogroup" aria-label="Minutes" gap={0} style={styles.track}>
        {PRESET_MINUTES.map((preset) => (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={preset === minutes}
            hasHaptic
            style={[styles.preset, preset === minutes && styles.selectedPreset]}
            onPress={() => onChange(preset)}
          >
            <Text variant="bodyStrong" color={preset === minutes ? 'onAccent' : 'onHero'}>
              {preset}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.heroControl },
  preset: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedPreset: { backgroundColor: colors.accent },
}));
