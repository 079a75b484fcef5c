import { computeTotalDistance, type Course } from '@golf/domain/courses';
import { convertDistance, formatDistance } from '@golf/domain/primitives';
import type { ReactNode } from 'react';

import { Chip, Column, Row, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

interface TeePickerProps {
  label: string;
  course: Course;
  teeSetId: string;
  onChange(teeSetId: string): void;
}

export function TeePicker({ label, course, teeSetId, onChange }: TeePickerProps): ReactNode {
  const { distanceUnit } = useProfile();
  const teeSet = course.teeSets.find(({ id }) => id === teeSetId);
  const distance = teeSet && computeTotalDistance(teeSet.holes);
  const facts = [
    distance && formatDistance(convertDistance(distance, course.distanceUnit, 'yards'), distanceUnit),
    teeSet?.rating && `${teeSet.rating.courseRating.toFixed(1)} / ${teeSet.rating.slopeRating}`,
  ];
  return (
    <Column gap={8}>
      <Row justify="space-between" canWrap gap={4}>
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
        <Text variant="caption" color="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={label} canWrap gap={8}>
        {course.teeSets.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === teeSetId}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </Column>
  );
}
