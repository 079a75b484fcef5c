import { countSkillDrills, formatBodyAreas, type PlanPriority } from '@golf/domain/practice';
import {
  CATEGORIES,
  CATEGORY_LABELS,
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  type Category,
  type PracticeLocation,
} from '@golf/domain/skills';
import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { xor } from 'es-toolkit/array/xor';
import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import {
  Card,
  CATEGORY_ICONS,
  Chip,
  IconTile,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  SegmentedControl,
  Stepper,
  SwitchRow,
  Text,
} from '../../ui/index.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { LocationPicker } from './location-picker.tsx';

export interface PlannerOptions {
  minutes: number;
  location: PracticeLocation;
  /** Empty leaves the choice to the diagnosis. */
  categories: Category[];
  ignoresLimitations: boolean;
}

const MINUTE_PRESETS = [10, 20, 30, 45, 60, 90].map((value) => ({ value, label: String(value) }));

export function filterCategoriesAt(categories: readonly Category[], location: PracticeLocation): Category[] {
  return categories.filter((category) => countSkillDrills(category, location) > 0);
}

interface PlannerFormProps {
  value: PlannerOptions;
  priorities: readonly PlanPriority[];
  onChange(value: PlannerOptions): void;
}

export function PlannerForm({ value, priorities, onChange }: PlannerFormProps): ReactNode {
  const limitations = useActiveLimitations();
  const availableCategories = filterCategoriesAt(CATEGORIES, value.location);
  const topPriority = priorities.find(({ category }) => availableCategories.includes(category));
  const unavailableLabels = difference(CATEGORIES, availableCategories).map(
    (category) => CATEGORY_LABELS[category],
  );
  const hints = compact([
    value.categories.length === 0 &&
      topPriority &&
      `Your coach would start with ${CATEGORY_LABELS[topPriority.category]}.`,
    unavailableLabels.length > 0 && `Pick another place for ${unavailableLabels.join(', ')}.`,
  ]);
  const injuryTile = <IconTile icon={HeartPulse} />;
  return (
    <>
      <Card>
        <Row justify="space-between">
          <Text role="heading" variant="subheading">
            Minutes
          </Text>
          <Stepper
            label="minutes"
            step={5}
            minimum={MIN_PRACTICE_MINUTES}
            maximum={MAX_PRACTICE_MINUTES}
            value={value.minutes}
            onChange={(minutes) => onChange({ ...value, minutes })}
          />
        </Row>
        <SegmentedControl
          label="Minutes"
          options={MINUTE_PRESETS}
          value={value.minutes}
          onChange={(minutes) => onChange({ ...value, minutes })}
        />
      </Card>
      <SectionHeader title="Where are you?" />
      <LocationPicker
        value={value.location}
        onChange={(location) =>
          onChange({ ...value, location, categories: filterCategoriesAt(value.categories, location) })
        }
      />
      <SectionHeader title="What to work on" />
      <Row gap={8} canWrap>
        <Chip
          role="checkbox"
          label="Coach’s pick"
          icon={Sparkles}
          isSelected={value.categories.length === 0}
          onPress={() => onChange({ ...value, categories: [] })}
        />
        {availableCategories.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={CATEGORY_LABELS[category]}
            icon={CATEGORY_ICONS[category]}
            isSelected={value.categories.includes(category)}
            onPress={() => onChange({ ...value, categories: xor(value.categories, [category]) })}
          />
        ))}
      </Row>
      {hints.length > 0 && (
        <Text variant="caption" color="textMuted">
          {hints.join(' ')}
        </Text>
      )}
      <ListCard>
        {limitations.length > 0 ? (
          <SwitchRow
            title="Work around injuries"
            subtitle={
              value.ignoresLimitations
                ? 'Off for this plan only. Risky drills carry a caution.'
                : `Sparing your ${formatBodyAreas(limitations)}`
            }
            leading={injuryTile}
            value={!value.ignoresLimitations}
            onChange={(isOn) => onChange({ ...value, ignoresLimitations: !isOn })}
          />
        ) : (
          <ListRow
            title="Anything sore?"
            subtitle="Log it and the plan works around it"
            leading={injuryTile}
            onPress={() => router.push('/limitations')}
          />
        )}
      </ListCard>
    </>
  );
}
