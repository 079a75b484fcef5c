import { BODY_AREA_LABELS, BODY_AREAS, type BodyArea } from '@golf/domain/skills';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Card, Notice, Text } from '../../ui/index.ts';
import { BodyDiagram } from '../limitations/body-diagram.tsx';
import { SeverityPicker } from '../limitations/severity-picker.tsx';

export type SeveritiesByArea = Partial<Record<BodyArea, number>>;

export function InjuryStep({
  value,
  onChange,
}: {
  value: SeveritiesByArea;
  onChange(value: SeveritiesByArea): void;
}): ReactNode {
  const selectedAreas = BODY_AREAS.filter((area) => value[area]);
  return (
    <>
      <BodyDiagram
        role="checkbox"
        selectedAreas={selectedAreas}
        onPressArea={(area) => onChange({ ...value, [area]: value[area] ? undefined : 1 })}
      />
      {selectedAreas.map((area) => (
        <Card key={area}>
          <Text variant="subheading">{BODY_AREA_LABELS[area]}</Text>
          <SeverityPicker
            label={`${BODY_AREA_LABELS[area]} severity`}
            value={value[area] ?? 1}
            onChange={(severity) => onChange({ ...value, [area]: severity })}
          />
        </Card>
      ))}
      <Notice icon={ShieldCheck} message="Only you and your coach see this." />
    </>
  );
}
