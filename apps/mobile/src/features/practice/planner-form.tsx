import { countSkillDrills, formatBodyAreas, type PlanDraft } from '@golf/domain/practice';
import { CATEGORIES, CATEGORY_LABELS, type Category, type PracticeLocation } from '@golf/domain/skills';
import { difference } from 'es-toolkit/array/difference';
import { xor } from 'es-toolkit/array/xor';
import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import {
  CategoryPicture,
  Chip,
  IconTile,
  ListCard,
  ListRow,
  PictureTile,
  Row,
  SwitchRow,
  Text,
} from '../../ui/index.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { COMPACT_TILE_PROPS, LocationPicker } from './location-picker.tsx';
import { MinutesHero } from './minutes-hero.tsx';

export interface PlannerOptions {
  minutes: number;
  location: PracticeLocation;
  /** Empty leaves the choice to the diagnosis. */
  categories: Category[];
  ignoresLimitations: boolean;
}

export function filterCategoriesAt(categories: readonly Category[], location: PracticeLocation): Category[] {
  return categories.filter((category) => countSkillDrills(category, location) > 0);
}

interface PlannerFormProps {
  value: PlannerOptions;
  /** The plan that `value` gives. */
  preview: PlanDraft;
  onChange(value: PlannerOptions): void;
}

export function PlannerForm({ value, preview, onChange }: PlannerFormProps): ReactNode {
  const limitations = useActiveLimitations();
  const unavailableCategories = difference(CATEGORIES, filterCategoriesAt(CATEGORIES, value.location));
  const injuryTile = <IconTile icon={HeartPulse} />;
  return (
    <>
      <MinutesHero plan={preview} onChange={(minutes) => onChange({ ...value, minutes })} />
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
            subtitle="The plan works around it"
            leading={injuryTile}
            onPress={() => router.push('/limitations')}
          />
        )}
      </ListCard>
      <Text role="heading" variant="subheading">
        Where are you?
      </Text>
      <LocationPicker
        value={value.location}
        onChange={(location) =>
          onChange({ ...value, location, categories: filterCategoriesAt(value.categories, location) })
        }
      />
      <Row justify="space-between" gap={4} canWrap>
        <Text role="heading" variant="subheading">
          What to work on
        </Text>
        <Chip
          role="checkbox"
          label="Coach’s pick"
          isSelected={value.categories.length === 0}
          onPress={() => onChange({ ...value, categories: [] })}
        />
      </Row>
      <Row gap={8} align="stretch" canWrap>
        {CATEGORIES.map((category) => (
          <PictureTile
            key={category}
            {...COMPACT_TILE_PROPS}
            role="checkbox"
            title={CATEGORY_LABELS[category]}
            picture={<CategoryPicture category={category} />}
            isSelected={value.categories.includes(category)}
            isDisabled={unavailableCategories.includes(category)}
            onPress={() => onChange({ ...value, categories: xor(value.categories, [category]) })}
          />
        ))}
      </Row>
      {unavailableCategories.length > 0 && (
        <Text variant="caption" color="textMuted">
          Pick another place for{' '}
          {unavailableCategories.map((category) => CATEGORY_LABELS[category]).join(', ')}.
        </Text>
      )}
    </>
  );
}
