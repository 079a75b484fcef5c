import { getDrillTarget } from '@golf/domain/drills';
import { getQualityLabel } from '@golf/domain/practice';
import type { Level } from '@golf/domain/skills';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, ProgressBar, Row, Touchable, useTheme } from '../../ui/index.ts';
import { CorrectLogSheet } from '../drill-session/correct-log-sheet.tsx';
import { DrillRow } from '../drills/drill-row.tsx';
import { useRequireMembership } from '../membership/use-membership.ts';
import { useProfile } from '../profile/use-profile.ts';
import type { PlanStep } from './use-plan-progress.ts';

function describeOutcome({ drill: { measure }, log }: PlanStep, level: Level): string {
  if (!log || log.isSkipped) return 'Skipped';
  const rating = log.quality === null ? 'Done' : getQualityLabel(log.quality);
  return measure && log.result !== null
    ? `${log.result} of ${measure.maximum} · target ${getDrillTarget(measure, level)} · ${rating}`
    : rating;
}

/** The result of `step` against its target, with a way to correct it. */
export function DrillResultRow({ step }: { step: PlanStep }): ReactNode {
  const { colors } = useTheme();
  const { level } = useProfile();
  const requireMembership = useRequireMembership();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { drill, log } = step;
  const { measure } = drill;
  return (
    <>
      <Row gap={4}>
        <Touchable style={{ flex: 1 }} onPress={() => router.push(`/drills/${drill.id}`)}>
          <DrillRow drill={drill} subtitle={describeOutcome(step, level)} />
        </Touchable>
        {log && measure && (
          <IconButton
            icon={Pencil}
            label={`Correct ${drill.name}`}
            onPress={() => requireMembership(() => setIsCorrecting(true))}
          />
        )}
      </Row>
      {log && measure && log.result !== null && (
        <Column style={styles.bar}>
          <ProgressBar
            label={`${drill.name} result`}
            height={6}
            fraction={log.result / measure.maximum}
            markerFraction={getDrillTarget(measure, level) / measure.maximum}
            color={log.result >= getDrillTarget(measure, level) ? colors.primary : colors.borderStrong}
          />
        </Column>
      )}
      {log && isCorrecting && (
        <CorrectLogSheet drill={drill} log={log} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
}

// The margins align the bar with the row's text.
const styles = StyleSheet.create({
  bar: { marginLeft: 92, marginRight: 54, marginTop: -6, marginBottom: 12 },
});
