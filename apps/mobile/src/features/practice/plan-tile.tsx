import { countTargets, listFocusCategories, sumMinutes, type PracticePlan } from '@golf/domain/practice';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CategoryPicture, Column, LocationPicture, ProgressRing, Row, Text } from '../../ui/index.ts';
import { DiagramThumbnail } from '../drills/diagram/diagram-thumbnail.tsx';
import { MAX_TILE_TEXT_SCALE } from '../drills/gallery-tile.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { describePlanSetting, describePlanTiming } from './plan-labels.ts';
import { usePlanProgress } from './use-plan-progress.ts';

const THUMBNAIL_COUNT = 3;

interface PlanTileProps {
  plan: PracticePlan;
  today: string;
}

/** An unfinished plan, under pictures of its first drills. */
function OpenPlanTile({ plan, today }: PlanTileProps): ReactNode {
  const { items, steps } = usePlanProgress(plan);
  return (
    <Card gap={0} style={styles.tile} onPress={() => router.push(`/plans/${plan.id}`)}>
      <Row gap={2} align="stretch">
        {steps.slice(0, THUMBNAIL_COUNT).map(({ drill }) => (
          <DiagramThumbnail
            key={drill.id}
            diagram={drill.diagram}
            width={`${100 / THUMBNAIL_COUNT}%`}
            borderRadius={0}
          />
        ))}
        {steps.length < THUMBNAIL_COUNT && (
          <Column flex={1}>
            <LocationPicture location={plan.location} style={StyleSheet.absoluteFill} />
          </Column>
        )}
      </Row>
      <Column style={styles.details}>
        <Text variant="subheading">{plan.title}</Text>
        <Text variant="caption" color="textMuted">
          {describePlanTiming(plan, today)} · {describePlanSetting({ ...plan, items })}
        </Text>
      </Column>
    </Card>
  );
}

/** A finished plan, with the time that was practiced and a ring of the targets that were met. */
function FinishedPlanTile({ plan, today }: PlanTileProps): ReactNode {
  const { logs } = usePlanProgress(plan);
  const { scoredCount, metCount } = countTargets(logs, useProfile().level);
  const [category] = listFocusCategories(plan);
  return (
    <Card gap={0} style={[styles.tile, styles.rowTile]} onPress={() => router.push(`/plans/${plan.id}`)}>
      <View style={styles.picture}>
        {category ? (
          <CategoryPicture category={category} style={StyleSheet.absoluteFill} />
        ) : (
          <LocationPicture location={plan.location} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <Row flex={1} gap={6} style={styles.details}>
        <Column flex={1}>
          <Text variant="overline" color="textMuted" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
            {describePlanTiming(plan, today)}
          </Text>
          <Text variant="subheading" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
            {plan.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {sumMinutes(logs.filter((log) => !log.isSkipped))} min · {PRACTICE_LOCATION_LABELS[plan.location]}
          </Text>
        </Column>
        {scoredCount > 0 && (
          <Column align="center">
            <ProgressRing
              label={`${metCount} of ${scoredCount} targets met`}
              fraction={metCount / scoredCount}
              size={42}
            >
              <Text variant="micro" maxFontSizeMultiplier={1}>
                {metCount}/{scoredCount}
              </Text>
            </ProgressRing>
            <Text aria-hidden variant="micro" color="textMuted" maxFontSizeMultiplier={1}>
              targets
            </Text>
          </Column>
        )}
      </Row>
    </Card>
  );
}

export function PlanTile(props: PlanTileProps): ReactNode {
  return props.plan.status === 'done' ? <FinishedPlanTile {...props} /> : <OpenPlanTile {...props} />;
}

const styles = StyleSheet.create({
  tile: { padding: 0 },
  rowTile: { flexDirection: 'row' },
  picture: { width: '27%' },
  details: { paddingHorizontal: 13, paddingVertical: 10 },
});
