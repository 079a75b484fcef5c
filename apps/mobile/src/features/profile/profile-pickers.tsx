import type { DistanceUnit } from '@golf/domain/primitives';
import {
  COACH_STYLE_LABELS,
  COACH_STYLES,
  HANDEDNESS_VALUES,
  type CoachStyle,
  type Handedness,
} from '@golf/domain/profile';
import {
  LEVEL_LABELS,
  LEVELS,
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  PRACTICE_LOCATION_LABELS,
  PRACTICE_LOCATIONS,
  type Level,
  type PracticeLocation,
} from '@golf/domain/skills';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import {
  Card,
  CoachAvatar,
  Column,
  IconTile,
  LocationPicture,
  OptionCard,
  PictureTile,
  Row,
  SegmentedControl,
  Stepper,
} from '../../ui/index.ts';
import { GolferAtAddress } from './golfer-at-address.tsx';

interface PickerProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

const LEVEL_DETAILS: Record<Level, { icon: LucideIcon; description: string }> = {
  beginner: { icon: Sprout, description: 'New to golf, or yet to score a round.' },
  casual: { icon: Sun, description: 'A few rounds a year, usually around 100.' },
  regular: { icon: Flag, description: 'Out most months, in the 80s or 90s.' },
  competitive: { icon: Trophy, description: 'Single figures, or playing in events.' },
};

export function LevelPicker({ value, onChange }: PickerProps<Level>): ReactNode {
  return (
    <Column role="radiogroup" aria-label="Level" gap={10}>
      {LEVELS.map((level) => (
        <OptionCard
          key={level}
          title={LEVEL_LABELS[level]}
          description={LEVEL_DETAILS[level].description}
          leading={
            <IconTile icon={LEVEL_DETAILS[level].icon} size={56} color="accent" backgroundColor="hero" />
          }
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </Column>
  );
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
          picture={<GolferAtAddress handedness={handedness} />}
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
  return (
    <Column role="radiogroup" aria-label="Coaching style" gap={10}>
      {COACH_STYLES.map((coachStyle) => (
        <OptionCard
          key={coachStyle}
          title={COACH_STYLE_LABELS[coachStyle]}
          description={COACH_STYLE_SAMPLES[coachStyle]}
          leading={<CoachAvatar coachStyle={coachStyle} size={68} />}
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
  return (
    <Row role="radiogroup" aria-label="Practice location" align="stretch" canWrap>
      {PRACTICE_LOCATIONS.map((location) => (
        <PictureTile
          key={location}
          title={PRACTICE_LOCATION_LABELS[location]}
          picture={<LocationPicture location={location} />}
          isSelected={location === value}
          onPress={() => onChange(location)}
        />
      ))}
    </Row>
  );
}
