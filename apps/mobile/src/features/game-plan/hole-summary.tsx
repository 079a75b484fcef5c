import { getItemAt } from '@golf/domain/primitives';
import { AIM_LABELS, CLUBS, describeHoleFacts, explainHolePlan, type HolePlan } from '@golf/domain/strategy';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';

import { Badge, Card, CoachAvatar, Column, Row, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

function AdviceFigure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible gap={2} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="overline" color="textMuted" maxFontSizeMultiplier={1}>
        {label}
      </Text>
      <Text variant="subheading" color="primary" maxFontSizeMultiplier={1.15}>
        {value}
      </Text>
    </Column>
  );
}

/** The tee shot and its reason, which fit on screen with the drawing. */
export function HoleSummary({ hole }: { hole: HolePlan }): ReactNode {
  const profile = useProfile();
  const { clubId, aim, missSide } = getItemAt(hole.shots, 0);
  return (
    <>
      <Row justify="space-between" gap={8}>
        <Row gap={0} align="baseline" canWrap flex={1} style={{ columnGap: 8 }}>
          <Text role="heading" variant="title">
            Hole {hole.holeNumber}
          </Text>
          <Text variant="captionStrong" color="textMuted">
            {describeHoleFacts(hole, profile.distanceUnit)}
          </Text>
        </Row>
        <Badge tone="positive" label={`Target ${hole.targetScore}`} />
      </Row>
      <Card variant="tint" gap={8} style={{ flexDirection: 'row', paddingVertical: 11 }}>
        <AdviceFigure label="Club" value={CLUBS[clubId].shortLabel ?? CLUBS[clubId].label} />
        <AdviceFigure label="Aim" value={AIM_LABELS[aim]} />
        <AdviceFigure label="Best miss" value={upperFirst(missSide ?? 'either')} />
      </Card>
      <Row>
        <CoachAvatar coachStyle={profile.coachStyle} size={36} />
        <Text variant="caption" style={{ flex: 1 }}>
          {explainHolePlan(hole, profile)}
          {'\n'}
          <Text variant="caption" color="textMuted">
            AI may be wrong.
          </Text>
        </Text>
      </Row>
    </>
  );
}
