import {
  CATEGORIES,
  CATEGORY_LABELS,
  FAULT_CODES,
  FAULTS,
  type Category,
  type FaultCode,
} from '@golf/domain/skills';
import { intersection } from 'es-toolkit/array/intersection';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';

import {
  Badge,
  Button,
  Card,
  CategoryTile,
  Column,
  OptionCard,
  Row,
  Sheet,
  Text,
  useTheme,
} from '../../ui/index.ts';

/** What the golfer sees, in words that hold for right- and left-handers. */
const SYMPTOMS: Record<FaultCode, string> = {
  puttingPace: 'Long putts finish well short or long',
  shortPutts: 'The ones you expect to hole stay out',
  greenReading: 'Putts break more, or less, than you saw',
  fatChip: 'The club hits the ground before the ball',
  thinChip: 'The ball shoots across the green',
  chipDistance: 'Good contact, wrong length',
  bunkerPlay: 'It stays in the sand, or flies the green',
  earlyExtension: 'Hips move toward the ball coming down',
  lossOfPosture: 'You stand up or dip during the swing',
  sway: 'Hips slide away from the target going back',
  hangingBack: 'Weight stays on your trail foot',
  fatShot: 'Turf first, and the ball comes up short',
  thinShot: 'Very low, or along the ground',
  shank: 'Off the neck of the club, almost sideways',
  pull: 'Flies straight, but off line behind you',
  push: 'Flies straight, but off line in front of you',
  approachDistance: 'Short or long of the green',
  reverseSpineAngle: 'You lean toward the target at the top',
  quickTempo: 'The downswing starts before you’re ready',
  overTheTop: 'The club cuts across the ball',
  slice: 'A weak curve to the side you face',
  hook: 'A diving curve to the side behind you',
  skiedDrive: 'Straight up, off the top of the driver',
  shortDrives: 'Plenty of effort, not much distance',
  nerves: 'First tee, or when the score matters',
  lostFocus: 'Careless shots, or a poor last few holes',
  frustration: 'One bad hole turns into three',
  clubSelection: 'Unsure how far each club goes',
  riskyTargets: 'Going for it, and paying for it',
  recoveryPlay: 'Trees, rough and slopes cost extra shots',
};

interface PainPointsChecklistProps {
  value: readonly FaultCode[];
  onChange(value: FaultCode[]): void;
}

function CategoryFaults({
  category,
  value,
  onChange,
}: PainPointsChecklistProps & { category: Category }): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const faultCodes = FAULT_CODES.filter((faultCode) => FAULTS[faultCode].category === category);
  const selectedLabels = intersection(value, faultCodes).map((faultCode) => FAULTS[faultCode].label);
  const hasSelection = selectedLabels.length > 0;
  const borderColor = hasSelection ? colors.primary : colors.border;
  return (
    <>
      <Card
        variant={hasSelection ? 'tint' : 'surface'}
        style={{ flexGrow: 1, flexBasis: '40%', padding: 14, borderWidth: 1, borderColor }}
        onPress={() => setIsOpen(true)}
      >
        <Row justify="space-between" align="flex-start">
          <CategoryTile category={category} />
          {hasSelection && <Badge tone="accent" label={String(selectedLabels.length)} />}
        </Row>
        <Column gap={2}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.25}>
            {CATEGORY_LABELS[category]}
          </Text>
          <Text variant="caption" color={hasSelection ? 'primary' : 'textMuted'}>
            {hasSelection ? selectedLabels.join(', ') : `${faultCodes.length} common faults`}
          </Text>
        </Column>
      </Card>
      <Sheet
        isOpen={isOpen}
        title={CATEGORY_LABELS[category]}
        footer={<Button label="Done" onPress={closeSheet} />}
        onClose={closeSheet}
      >
        {faultCodes.map((faultCode) => (
          <OptionCard
            key={faultCode}
            role="checkbox"
            title={FAULTS[faultCode].label}
            description={SYMPTOMS[faultCode]}
            isSelected={value.includes(faultCode)}
            onPress={() => onChange(xor(value, [faultCode]))}
          />
        ))}
      </Sheet>
    </>
  );
}

/** One tile per category. A tile shows its selected faults, and opens all of them as checkboxes. */
export function PainPointsChecklist(props: PainPointsChecklistProps): ReactNode {
  return (
    <Row canWrap align="stretch">
      {CATEGORIES.map((category) => (
        <CategoryFaults key={category} category={category} {...props} />
      ))}
    </Row>
  );
}
