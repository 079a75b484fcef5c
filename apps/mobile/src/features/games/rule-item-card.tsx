import { STARTER_RULE_ITEMS } from '@golf/domain/formats';
import { MAX_RULE_POINTS, type CustomRules } from '@golf/domain/rounds';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { Card, Column, FormTextField, IconButton, Row, SegmentedControl, Stepper } from '../../ui/index.ts';

const SIGN_OPTIONS = [
  { value: 1, label: 'Award' },
  { value: -1, label: 'Penalty' },
];

interface RuleItemCardProps {
  control: Control<CustomRules>;
  index: number;
  onRemove(): void;
}

export function RuleItemCard({ control, index, onRemove }: RuleItemCardProps): ReactNode {
  const label = useWatch({ control, name: `items.${index}.label` });
  const { value: points, onChange: setPoints } = useController({
    control,
    name: `items.${index}.points`,
  }).field;
  return (
    <Card gap={10} style={{ padding: 12 }}>
      <Row align="flex-start">
        <Column flex={1}>
          <FormTextField
            control={control}
            name={`items.${index}.label`}
            label={`Item ${index + 1} name`}
            isLabelHidden
            placeholder="Longest drive"
            hint={STARTER_RULE_ITEMS.find((item) => item.label === label)?.description}
          />
        </Column>
        <Column style={{ paddingTop: 5 }}>
          <IconButton
            variant="secondary"
            icon={Trash}
            label={`Remove ${label || 'item'}`}
            onPress={onRemove}
          />
        </Column>
      </Row>
      <Row>
        <Column flex={1}>
          <SegmentedControl
            label="Effect"
            options={SIGN_OPTIONS}
            value={Math.sign(points)}
            onChange={(sign) => setPoints(sign * Math.abs(points))}
          />
        </Column>
        <Stepper
          label={`${label} points`}
          value={Math.abs(points)}
          minimum={1}
          maximum={MAX_RULE_POINTS}
          onChange={(size) => setPoints(Math.sign(points) * size)}
        />
      </Row>
    </Card>
  );
}
