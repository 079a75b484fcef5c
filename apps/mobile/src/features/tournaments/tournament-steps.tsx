import { courseCardType, getCourseHoleCount, type CourseCard } from '@golf/domain/courses';
import { addCalendarDays, countCalendarDays, getItemAt, toCalendarDate } from '@golf/domain/primitives';
import {
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  PRACTICE_LOCATION_LABELS,
  PRACTICE_LOCATIONS,
} from '@golf/domain/skills';
import { listCardHoles } from '@golf/domain/strategy';
import {
  computePrepSchedule,
  COURSE_FEATURE_IDS,
  COURSE_FEATURES,
  MAX_DREADED_HOLE_COUNT,
  MAX_LEAD_DAY_COUNT,
  type CourseFeatureId,
  type TournamentEntry,
} from '@golf/domain/tournaments';
import { parseISO } from 'date-fns/parseISO';
import { xor } from 'es-toolkit/array/xor';
import { inRange } from 'es-toolkit/math/inRange';
import { range } from 'es-toolkit/math/range';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplets from 'lucide-react-native/icons/droplets';
import Mountain from 'lucide-react-native/icons/mountain';
import Ruler from 'lucide-react-native/icons/ruler';
import Shell from 'lucide-react-native/icons/shell';
import Sprout from 'lucide-react-native/icons/sprout';
import Trees from 'lucide-react-native/icons/trees';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { useServices } from '../../services/services.ts';
import { useDocument } from '../../sync/hooks.ts';
import {
  Card,
  Chip,
  FormTextField,
  Icon,
  ListCard,
  ListRow,
  Notice,
  OptionTile,
  PRACTICE_LOCATION_ICONS,
  Row,
  SectionHeader,
  Stepper,
  Text,
} from '../../ui/index.ts';
import { CoursePicker } from '../courses/course-picker.tsx';
import { TeePicker } from '../courses/tee-picker.tsx';
import { HoleGrid } from '../hole-layout/hole-grid.tsx';
import { CountdownCard } from './countdown-card.tsx';

const FEATURE_ICONS: Record<CourseFeatureId, LucideIcon> = {
  fastGreens: Zap,
  slopingGreens: Mountain,
  smallGreens: CircleDot,
  narrowFairways: Trees,
  longHoles: Ruler,
  deepBunkers: Shell,
  thickRough: Sprout,
  water: Droplets,
  wind: Wind,
};

export interface StepProps {
  control: Control<TournamentEntry>;
}

export function EventStep({ control }: StepProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [id, name, today] = useWatch({ control, name: ['id', 'name', 'savedOn'] });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'date' });
  const isDateInRange = inRange(countCalendarDays(today, value), MAX_LEAD_DAY_COUNT + 1);
  const tournament = { id, name: name.trim() || 'Your event', date: value, startedOn: today };
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Event name"
        placeholder="Club Championship"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ListCard>
        <ListRow
          title="Date"
          trailing={
            <DateTimePicker
              mode="date"
              label="Event date"
              value={parseISO(value)}
              minimumDate={parseISO(today)}
              maximumDate={parseISO(addCalendarDays(today, MAX_LEAD_DAY_COUNT))}
              onChange={(date) => onChange(toCalendarDate(date))}
            />
          }
        />
      </ListCard>
      {error?.message && <Notice tone="error" message={error.message} />}
      {isDateInRange && (
        <CountdownCard
          tournament={tournament}
          schedule={computePrepSchedule(tournament, [], today)}
          today={today}
        />
      )}
    </>
  );
}

export function CourseStep({ control }: StepProps): ReactNode {
  const { field: cardField } = useController({ control, name: 'courseCardId' });
  const { field: teeField } = useController({ control, name: 'teeSetId' });
  const { field: holesField } = useController({ control, name: 'dreadedHoles' });
  const selectedCard = useDocument(courseCardType, cardField.value ?? '');

  function selectCard({ id, course }: CourseCard): void {
    cardField.onChange(id);
    teeField.onChange(getItemAt(course.teeSets, 0).id);
    holesField.onChange(holesField.value.filter((holeNumber) => holeNumber <= getCourseHoleCount(course)));
  }

  return (
    <>
      <CoursePicker selectedCardId={cardField.value} onSelect={selectCard} />
      {selectedCard && (
        <>
          <SectionHeader title="Tees" />
          <TeePicker
            course={selectedCard.course}
            teeSetId={teeField.value ?? ''}
            onChange={({ id }) => teeField.onChange(id)}
          />
        </>
      )}
    </>
  );
}

export function FeaturesStep({ control }: StepProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'features' }).field;
  return (
    <Row gap={8} align="stretch" canWrap>
      {COURSE_FEATURE_IDS.map((featureId) => (
        <OptionTile
          key={featureId}
          role="checkbox"
          title={COURSE_FEATURES[featureId].label}
          leading={<Icon icon={FEATURE_ICONS[featureId]} size={22} color="primary" />}
          isSelected={value.includes(featureId)}
          onPress={() => onChange(xor(value, [featureId]))}
        />
      ))}
    </Row>
  );
}

export function HolesStep({ control }: StepProps): ReactNode {
  const [courseCardId, teeSetId] = useWatch({ control, name: ['courseCardId', 'teeSetId'] });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'dreadedHoles' });
  const course = useDocument(courseCardType, courseCardId ?? '')?.course;
  const captions = course
    ? listCardHoles(course, teeSetId).map(({ par }) => `Par ${par}`)
    : range(18).map(() => null);
  return (
    <>
      <HoleGrid
        role="checkbox"
        captions={captions}
        selectedHoleNumbers={value}
        onSelect={(holeNumber) => onChange(xor(value, [holeNumber]))}
      />
      {error?.message ? (
        <Notice tone="error" message={error.message} />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {value.length} of {MAX_DREADED_HOLE_COUNT} picked
        </Text>
      )}
    </>
  );
}

export function PracticeStep({ control }: StepProps): ReactNode {
  const { value: minutes, onChange: setMinutes } = useController({ control, name: 'practiceMinutes' }).field;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'practiceLocations' });
  return (
    <>
      <Card>
        <Stepper
          size="large"
          label="minutes"
          caption="minutes a session"
          value={minutes}
          minimum={MIN_PRACTICE_MINUTES}
          maximum={MAX_PRACTICE_MINUTES}
          step={5}
          onChange={setMinutes}
        />
      </Card>
      <SectionHeader title="Places you can use" />
      <Row gap={8} canWrap>
        {PRACTICE_LOCATIONS.map((location) => (
          <Chip
            key={location}
            role="checkbox"
            icon={PRACTICE_LOCATION_ICONS[location]}
            label={PRACTICE_LOCATION_LABELS[location]}
            isSelected={value.includes(location)}
            onPress={() => onChange(xor(value, [location]))}
          />
        ))}
      </Row>
      {error?.message && <Notice tone="error" message={error.message} />}
    </>
  );
}
