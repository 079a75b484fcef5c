import { formatDrillText, getDrillTarget, type DrillMeasure } from '@golf/domain/drills';
import { drillLogType, findBestResult } from '@golf/domain/practice';
import { useMemo, type ReactNode } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { Card, Column, Row, Stepper, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

function describeResult(result: number, target: number, bestResult: number | null): string {
  if (bestResult !== null && result > bestResult) return `New best! It was ${bestResult}`;
  const targetText = `Target ${target}${result >= target ? ' met' : ''}`;
  return bestResult === null ? targetText : `${targetText} · your best ${bestResult}`;
}

interface ResultCounterProps {
  /** The log that is being entered. It is left out of the best result. */
  logId: string;
  drillId: string;
  measure: DrillMeasure;
  /** Null until the golfer counts. */
  result: number | null;
  onChange(result: number): void;
}

export function ResultCounter({ logId, drillId, measure, result, onChange }: ResultCounterProps): ReactNode {
  const { level, distanceUnit } = useProfile();
  const logs = useDocuments(drillLogType);
  const bestResult = useMemo(
    () =>
      findBestResult(
        logs.filter((log) => log.id !== logId),
        drillId,
      ),
    [logs, logId, drillId],
  );
  const count = result ?? 0;
  const target = getDrillTarget(measure, level);
  const isSuccess = count >= target || count > (bestResult ?? Infinity);
  return (
    <Card style={{ paddingVertical: 10, paddingRight: 10 }}>
      <Row>
        <Column flex={1}>
          <Text variant="bodyStrong">
            {formatDrillText(measure.label, distanceUnit)}
            {`, out of\u00A0${measure.maximum}`}
          </Text>
          <Text
            variant={isSuccess ? 'captionStrong' : 'caption'}
            color={isSuccess ? 'positive' : 'textMuted'}
          >
            {describeResult(count, target, bestResult)}
          </Text>
        </Column>
        <Stepper label="result" value={count} minimum={0} maximum={measure.maximum} onChange={onChange} />
      </Row>
    </Card>
  );
}
