import { describeCourse, type Course, type ReviewState } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Badge, Card, Column, Icon, Row, Text, useTheme } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { describeCourseRecord } from './course-record.ts';
import { CourseThumbnail } from './course-thumbnail.tsx';
import { HoleLengthChart } from './hole-length-chart.tsx';
import { ReviewBadge } from './review-badge.tsx';

const KILOMETERS_PER_MILE = 1.609344;

interface CourseRowProps {
  /** A Course Card or a library course. */
  entry: { id: string; course: Course; townName: string | null; distanceKilometers?: number | null };
  reviewState?: ReviewState;
  onPress(): void;
}

export function CourseRow({ entry, reviewState = 'draft', onPress }: CourseRowProps): ReactNode {
  const { sceneColors } = useTheme();
  const { course, townName, distanceKilometers = null } = entry;
  const [unitKilometers, unit] =
    useProfile().distanceUnit === 'yards' ? [KILOMETERS_PER_MILE, 'mi'] : [1, 'km'];
  const distanceText =
    distanceKilometers !== null && `${Math.max(1, Math.round(distanceKilometers / unitKilometers))} ${unit}`;
  const locationText = [distanceText, townName].filter(Boolean).join(' · ');
  const record = describeCourseRecord(entry, useFinishedRounds());
  return (
    <Card gap={8} style={{ padding: 12 }} onPress={onPress}>
      <Row gap={12}>
        <CourseThumbnail courseName={course.name} size={60} />
        <Column flex={1} gap={1} align="flex-start">
          <Text variant="subheading" numberOfLines={2} maxFontSizeMultiplier={1.25}>
            {course.name}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.25}>
            {describeCourse(course)}
          </Text>
          {locationText !== '' && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.25}>
              {locationText}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      <HoleLengthChart
        holes={getItemAt(course.teeSets, 0).holes}
        maxBarHeight={34}
        color={sceneColors.fairway}
      />
      {(record !== null || reviewState !== 'draft') && (
        <Row canWrap gap={6}>
          {record !== null && <Badge tone="accent" label={record} />}
          {reviewState !== 'draft' && <ReviewBadge reviewState={reviewState} />}
        </Row>
      )}
    </Card>
  );
}
