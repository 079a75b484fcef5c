import { BODY_AREA_LABELS, BODY_AREAS, type BodyArea } from '@golf/domain/skills';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Card, Chip, Notice, Row, SegmentedControl, Text } from '../../ui/index.ts';

export type SeveritiesByArea = Partial<Record<BodyArea, number>>;

const SEVERITY_OPTIONS = [
  { value: 1, label: 'Mild' },
  { value: 2, label: 'Moderate' },
  { value: 3, label: 'Severe' },
];

export function InjuryStep({
  value,
  onChange,
}: {
  value: SeveritiesByArea;
  onChange(value: SeveritiesByArea): void;
}): ReactNode {
  return (
    <>
      <Row gap={8} canWrap>
        {BODY_AREAS.map((area) => (
          <Chip
            key={area}
            role="checkbox"
            label={BODY_AREA_LABELS[area]}
            isSelected={value[area] !== undefined}
            onPress={() => onChange({ ...value, [area]: value[area] ? undefined : 1 })}
          />
        ))}
      </Row>
      {BODY_AREAS.filter((area) => value[area]).map((area) => (
        <Card key={area}>
          <Text variant="subheading">{BODY_AREA_LABELS[area]}</Text>
          <SegmentedControl
            label={`${BODY_AREA_LABELS[area]} severity`}
            options={SEVERITY_OPTIONS}
            value={value[area] ?? null}
            onChange={(severity) => onChange({ ...value, [area]: severity })}
          />
        </Card>
      ))}
      <Notice icon={ShieldCheck} message="Only you and your coach see this." />
    </>
  );
}
