import { getRow, type CourseDraft } from '@golf/domain/course-drafts';
import { getItemAt } from '@golf/domain/primitives';
import { getReadValues } from '@golf/domain/scorecards';
import { sum } from 'es-toolkit/math/sum';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Card, Column, Icon, Notice, Row, Text, useIsShortWindow } from '../../ui/index.ts';
import { CourseFigure } from '../courses/course-scorecard.tsx';
import { TeeMarker } from '../courses/tee-marker.tsx';

interface TeeCardProps {
  draft: CourseDraft;
  teeIndex: number;
  warning?: string | null;
  onPress(): void;
}

export function TeeCard({ draft, teeIndex, warning, onPress }: TeeCardProps): ReactNode {
  const { name, rating } = getItemAt(draft.tees, teeIndex);
  const distances = getReadValues(getRow(draft, { teeIndex, field: 'distance' }).cells);
  return (
    <Card style={{ padding: 12, paddingVertical: useIsShortWindow() ? 12 : 20 }} onPress={onPress}>
      <Row gap={12}>
        <TeeMarker teeName={name} size={32} />
        <Column flex={1}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
          {distances.length === draft.holeCount && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              {sum(distances)} {draft.distanceUnit}
            </Text>
          )}
          {!rating && !warning && (
            <Text variant="caption" color="textMuted">
              Add the rating and slope for your handicap
            </Text>
          )}
        </Column>
        {rating && (
          <>
            <CourseFigure
              label={draft.holeCount === 9 ? 'Rating, 18' : 'Rating'}
              value={rating.courseRating.toFixed(1)}
            />
            <CourseFigure label="Slope" value={rating.slopeRating} />
          </>
        )}
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      {warning && <Notice tone="warning" icon={TriangleAlert} message={warning} />}
    </Card>
  );
}
