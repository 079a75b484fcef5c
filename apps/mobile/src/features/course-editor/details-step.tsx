import type { CourseDraft } from '@golf/domain/course-drafts';
import { courseSchema } from '@golf/domain/courses';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  Row,
  Screen,
  SegmentedControl,
  Text,
  TextField,
  type ButtonProps,
} from '../../ui/index.ts';
import { CourseThumbnail } from '../courses/course-thumbnail.tsx';
import { PositionPicker } from '../courses/position-picker.tsx';

const HOLE_COUNT_OPTIONS = [
  { value: 9, label: '9 holes' },
  { value: 18, label: '18 holes' },
];
const UNIT_OPTIONS = [
  { value: 'yards', label: 'Yards' },
  { value: 'meters', label: 'Meters' },
] as const;

export interface StepProps {
  draft: CourseDraft;
  header: ReactNode;
  /** A step calls its `onPress` once the step's own input is valid. */
  finishButton: ButtonProps;
  onChange(changes: Partial<CourseDraft>): void;
}

export function DetailsStep({
  draft,
  header,
  finishButton,
  message,
  onChange,
}: StepProps & { message: string }): ReactNode {
  const [hasTriedToFinish, setHasTriedToFinish] = useState(false);
  const nameProblem = courseSchema.shape.name.safeParse(draft.name).error?.issues[0]?.message;

  function finishStep(): void {
    setHasTriedToFinish(true);
    if (!nameProblem) finishButton.onPress();
  }

  return (
    <Screen header={header} footer={<Button {...finishButton} onPress={finishStep} />}>
      <Card variant="hero">
        <Row gap={14}>
          <Column flex={1} gap={4}>
            <Text role="heading" variant="heading" color="onHero">
              Which course is it?
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {message}
            </Text>
          </Column>
          <CourseThumbnail courseName="" size={64} />
        </Row>
      </Card>
      <TextField
        label="Course name"
        autoFocus={draft.name === ''}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={draft.name}
        errorMessage={hasTriedToFinish ? nameProblem : undefined}
        onChangeText={(name) => onChange({ name })}
      />
      <SegmentedControl
        label="Holes"
        options={HOLE_COUNT_OPTIONS}
        value={draft.holeCount}
        onChange={(holeCount) => onChange({ holeCount })}
      />
      <Column gap={6}>
        <Text variant="captionStrong" color="textMuted">
          The card’s distances are in
        </Text>
        <SegmentedControl
          label="Distance unit"
          options={UNIT_OPTIONS}
          value={draft.distanceUnit}
          onChange={(distanceUnit) => onChange({ distanceUnit })}
        />
      </Column>
      <Column gap={6}>
        <Text variant="captionStrong" color="textMuted">
          Location
        </Text>
        <PositionPicker value={draft} onChange={onChange} />
        <Text variant="caption" color="textMuted">
          Optional. It adds typical weather to your game plan.
        </Text>
      </Column>
    </Screen>
  );
}
