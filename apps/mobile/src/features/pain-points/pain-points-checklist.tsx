import { CATEGORIES, CATEGORY_LABELS, FAULT_CODES, FAULTS, type FaultCode } from '@golf/domain/skills';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import {
  CategoryTile,
  Column,
  ListCard,
  ListRow,
  Row,
  SelectionMark,
  Text,
  Touchable,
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

/** Every fault, by category, as checkboxes. */
export function PainPointsChecklist({ value, onChange }: PainPointsChecklistProps): ReactNode {
  return (
    <Column gap={12}>
      {CATEGORIES.map((category) => (
        <ListCard key={category}>
          <Row style={{ paddingVertical: 10 }}>
            <CategoryTile category={category} size={36} />
            <Text role="heading" variant="subheading">
              {CATEGORY_LABELS[category]}
            </Text>
          </Row>
          {FAULT_CODES.filter((faultCode) => FAULTS[faultCode].category === category).map((faultCode) => (
            <Touchable
              key={faultCode}
              role="checkbox"
              aria-label={FAULTS[faultCode].label}
              accessibilityHint={SYMPTOMS[faultCode]}
              aria-checked={value.includes(faultCode)}
              hasHaptic
              onPress={() => onChange(xor(value, [faultCode]))}
            >
              <ListRow
                title={FAULTS[faultCode].label}
                subtitle={SYMPTOMS[faultCode]}
                trailing={<SelectionMark role="checkbox" isSelected={value.includes(faultCode)} />}
              />
            </Touchable>
          ))}
        </ListCard>
      ))}
    </Column>
  );
}
