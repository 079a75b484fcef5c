import { describeRuleItem, stepRulePoints } from '@golf/domain/formats';
import { MAX_RULE_POINTS, type CustomRules } from '@golf/domain/rounds';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import {
  Card,
  Column,
  createThemedStyles,
  FONT_FAMILIES,
  FormTextField,
  IconButton,
  MIN_TARGET_SIZE,
  Row,
  Text,
} from '../../ui/index.ts';
import { PointsBadge } from './points-badge.tsx';
import { useTileStyle } from './use-tile-style.ts';

interface RuleItemTileProps {
  control: Control<CustomRules>;
  index: number;
  onRemove(): void;
}

export function RuleItemTile({ control, index, onRemove }: RuleItemTileProps): ReactNode {
  const styles = useStyles();
  const tileStyle = useTileStyle();
  const label = useWatch({ control, name: `items.${index}.label` });
  const { value: points, onChange: setPoints } = useController({
    control,
    name: `items.${index}.points`,
  }).field;
  return (
    <Card variant="tint" gap={6} style={[styles.tile, tileStyle, points < 0 && styles.penaltyTile]}>
      <Row gap={0} align="flex-start" style={{ marginRight: -10 }}>
        <Column flex={1}>
          <FormTextField
            control={control}
            name={`items.${index}.label`}
            label={`Item ${index + 1} name`}
            isLabelHidden
            placeholder="Name it"
            style={styles.nameInput}
          />
        </Column>
        <IconButton variant="link" icon={X} label={`Remove ${label || 'item'}`} onPress={onRemove} />
      </Row>
      <Text variant="caption" color="textMuted" style={{ flexGrow: 1 }}>
        {describeRuleItem({ label, points })}
      </Text>
      <Row gap={0} justify="space-between" style={{ marginHorizontal: -4 }}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label} points`}
          isDisabled={points <= -MAX_RULE_POINTS}
          onPress={() => setPoints(stepRulePoints(points, -1))}
        />
        <PointsBadge points={points} size={46} />
        <IconButton
          icon={Plus}
          label={`Increase ${label} points`}
          isDisabled={points >= MAX_RULE_POINTS}
          onPress={() => setPoints(stepRulePoints(points, 1))}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: 12, paddingTop: 2, paddingBottom: 8 },
  penaltyTile: { backgroundColor: colors.dangerSurface },
  nameInput: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: 0,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: 'transparent',
    fontFamily: FONT_FAMILIES.display,
  },
}));
