import type { DistanceUnit } from '@golf/domain/primitives';
import {
  COACH_STYLE_LABELS,
  COACH_STYLES,
  HANDEDNESS_VALUES,
  type CoachStyle,
  type Handedness,
} from '@golf/domain/profile';
import {
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  PRACTICE_LOCATION_LABELS,
  PRACTICE_LOCATIONS,
  type PracticeLocation,
} from '@golf/domain/skills';
import type { ReactNode } from 'react';

import {
  Card,
  CoachAvatar,
  Column,
  LocationPicture,
  OptionCard,
  PictureTile,
  Row,
  SegmentedControl,
  Stepper,
  useIsShortWindow,
} from '../../ui/index.ts';
import { HandednessPicture } from './golfer-pictures.tsx';

interface PickerProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export const HANDEDNESS_LABELS: Record<Handedness, string> = { right: 'Right-handed', left: 'Left-handed' };

export function HandednessPicker({ value, onChange }: PickerProps<Handedness>): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Handedness" align="stretch">
      {HANDEDNESS_VALUES.map((handedness) => (
        <PictureTile
          key={handedness}
          title={HANDEDNESS_LABELS[handedness]}
          pictureHeight={184}
          picture={<HandednessPicture handedness={handedness} />}
          isSelected={handedness === value}
          onPress={() => onChange(handedness)}
        />
      ))}
    </Row>
  );
}

export function DistanceUnitPicker(pickerProps: PickerProps<DistanceUnit>): ReactNode {
  return (
    <SegmentedControl
      label="Units"
      options={[
        { value: 'yards', label: 'Yards, °F' },
        { value: 'meters', label: 'Meters, °C' },
      ]}
      {...pickerProps}
    />
  );
}

const COACH_STYLE_SAMPLES: Record<CoachStyle, string> = {
  loose: '“Three-putts happen. Grab a few balls and let’s roll some.”',
  analytical: '“Four three-putts. Pace is the cause, so we start there.”',
  edgy: '“Four three-putts? The putter is innocent. Get to work.”',
  encouraging: '“You’re closer than it feels. Ten minutes on pace will show it.”',
};

export function CoachStylePicker({ value, onChange }: PickerProps<CoachStyle>): ReactNode {
  const avatarSize = useIsShortWindow() ? 44 : 68;
  return (
    <Column role="radiogroup" aria-label="Coaching style" gap={10}>
      {COACH_STYLES.map((coachStyle) => (
        <OptionCard
          key={coachStyle}
          title={COACH_STYLE_LABELS[coachStyle]}
          description={COACH_STYLE_SAMPLES[coachStyle]}
          leading={<CoachAvatar coachStyle={coachStyle} size={avatarSize} />}
          isSelected={coachStyle === value}
          onPress={() => onChange(coachStyle)}
        />
      ))}
    </Column>
  );
}

export function PracticeMinutesPicker(pickerProps: PickerProps<number>): ReactNode {
  return (
    <Card>
      <Stepper
        label="minutes"
        caption="minutes a session"
        size="large"
        step={5}
        minimum={MIN_PRACTICE_MINUTES}
        maximum={MAX_PRACTICE_MINUTES}
        {...pickerProps}
      />
    </Card>
  );
}

export function PracticeLocationPicker({ value, onChange }: PickerProps<PracticeLocation>): ReactNode {
  const pictureHeight = useIsShortWindow() ? 76 : 104;
  return (
    <Row role="radiogroup" aria-label="Practice location" align="stretch" canWrap>
      {PRACTICE_LOCATIONS.map((location) => (
        <PictureTile
          key={location}
          title={PRACTICE_LOCATION_LABELS[location]}
          columnCount={3}
          pictureHeight={pictureHeight}
          picture={<LocationPicture location={location} />}
          isSelected={location === value}
          onPress={() => onChange(location)}
        />
      ))}
    </Row>
  );
}
