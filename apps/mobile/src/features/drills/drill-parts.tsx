import {
  DRILL_KIND_LABELS,
  findConflictingLimitations,
  formatDrillText,
  type Drill,
} from '@golf/domain/drills';
import { formatBodyAreas } from '@golf/domain/practice';
import { CATEGORY_LABELS } from '@golf/domain/skills';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryIcon, Column, createThemedStyles, Notice, Row, Text } from '../../ui/index.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { useProfile } from '../profile/use-profile.ts';

export function DrillHeading({ drill }: { drill: Drill }): ReactNode {
  const isRecovery = drill.kind === 'recovery';
  return (
    <Column gap={2} flex={1}>
      <Row gap={6}>
        {!isRecovery && <CategoryIcon category={drill.category} size={15} />}
        <Text variant="overline">
          {isRecovery ? DRILL_KIND_LABELS.recovery : CATEGORY_LABELS[drill.category]}
        </Text>
      </Row>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
        {drill.name}
      </Text>
    </Column>
  );
}

export function DrillSteps({ drill }: { drill: Drill }): ReactNode {
  const styles = useStyles();
  const { distanceUnit } = useProfile();
  return (
    <Column gap={8}>
      {drill.steps.map((step, index) => (
        <Row key={step} align="flex-start">
          <View style={styles.stepNumber}>
            <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.stepText}>{formatDrillText(step, distanceUnit)}</Text>
        </Row>
      ))}
    </Column>
  );
}

/** Warns when one of the golfer's injuries excludes `drill`. */
export function DrillCaution({ drill }: { drill: Drill }): ReactNode {
  const conflicts = findConflictingLimitations(drill, useActiveLimitations());
  if (conflicts.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={`Caution: this could aggravate your ${formatBodyAreas(conflicts)}.`}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepNumber: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  stepText: { flex: 1, paddingTop: 1 },
}));
