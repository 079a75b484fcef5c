import { formatDrillText, getDrillTarget, type DrillMeasure } from '@golf/domain/drills';
import { drillLogType, findBestResult } from '@golf/domain/practice';
import { LEVEL_LABELS, LEVELS } from '@golf/domain/skills';
import { sortBy } from 'es-toolkit/array/sortBy';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDocuments } from '../../sync/hooks.ts';
import { Badge, Card, Column, createThemedStyles, Divider, RADIUS, Row, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

const MAX_RESULT_COUNT = 8;
const BAR_HEIGHT = 56;

/** The target at each level, and the golfer's latest results for the drill `drillId`. */
export function DrillScoresCard({ drillId, measure }: { drillId: string; measure: DrillMeasure }): ReactNode {
  const styles = useStyles();
  const profile = useProfile();
  const logs = useDocuments(drillLogType).filter((log) => log.drillId === drillId);
  const results = sortBy(logs, ['completedAt'])
    .flatMap((log) => log.result ?? [])
    .slice(-MAX_RESULT_COUNT);
  const bestResult = findBestResult(logs, drillId);
  const target = getDrillTarget(measure, profile.level);
  return (
    <Card>
      <Column>
        <Text role="heading" variant="subheading">
          Your target: {target} of {measure.maximum}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDrillText(measure.label, profile.distanceUnit)}
        </Text>
      </Column>
      <Row gap={4}>
        {LEVELS.map((level) => (
          <Column
            key={level}
            align="center"
            style={[styles.level, level === profile.level && styles.currentLevel]}
          >
            <Text variant="heading" color={level === profile.level ? 'primary' : 'textMuted'}>
              {getDrillTarget(measure, level)}
            </Text>
            <Text
              variant="micro"
              color={level === profile.level ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.15}
            >
              {LEVEL_LABELS[level]}
            </Text>
          </Column>
        ))}
      </Row>
      {bestResult !== null && (
        <>
          <Divider />
          <Row justify="space-between" canWrap>
            <Text variant="bodyStrong">Latest results</Text>
            <Badge tone="positive" icon={Trophy} label={`Best ${bestResult}`} />
          </Row>
          <Row
            gap={6}
            align="flex-end"
            accessible
            role="img"
            aria-label={`Results, oldest first: ${results.join(', ')}`}
          >
            {results.map((result, index) => (
              <Column key={index} flex={1} gap={2} style={styles.result}>
                <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.3}>
                  {result}
                </Text>
                <View
                  style={[
                    styles.bar,
                    result >= target && styles.targetBar,
                    { height: 4 + BAR_HEIGHT * Math.min(1, result / measure.maximum) },
                  ]}
                />
              </Column>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  level: { flexGrow: 1, paddingVertical: 8, paddingHorizontal: 4, borderRadius: RADIUS.small },
  currentLevel: { backgroundColor: colors.tint },
  result: { maxWidth: 48 },
  bar: { borderRadius: 6, backgroundColor: colors.borderStrong },
  targetBar: { backgroundColor: colors.primary },
}));
