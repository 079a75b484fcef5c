import { formatCount } from '@golf/domain/primitives';
import { formatToPar } from '@golf/domain/rounds';
import { RISK_LEVEL_LABELS, type GamePlan } from '@golf/domain/strategy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { router } from 'expo-router';
import Backpack from 'lucide-react-native/icons/backpack';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import {
  AiNotice,
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { HoleLayoutsRow } from '../hole-layout/hole-layouts-row.tsx';
import type { LayoutEditorLink } from '../hole-layout/use-course-layout.ts';
import { HoleCarousel } from './hole-carousel.tsx';
import { RoundKeys } from './round-keys.tsx';
import { RouteList } from './route-list.tsx';

interface PlanOverviewProps {
  gamePlan: GamePlan;
  onSelectHole(playOrderIndex: number): void;
  /** Absent once the round has ended. */
  onRegenerate?(): void;
  /** Absent when the round has no Course Card. */
  layoutLink?: LayoutEditorLink;
}

function TargetCard({ gamePlan: { holes, riskLevel }, onRegenerate }: PlanOverviewProps): ReactNode {
  const targetTotal = sumBy(holes, (hole) => hole.targetScore);
  return (
    <Card variant="hero" gap={0}>
      <Text variant="overline" color="accent">
        Your target · {RISK_LEVEL_LABELS[riskLevel]} plan
      </Text>
      <Row justify="space-between" gap={4} canWrap>
        <Row align="baseline" gap={8}>
          <Text variant="numeral" color="onHero" maxFontSizeMultiplier={1}>
            {targetTotal}
          </Text>
          <Text variant="heading" color="onHeroMuted">
            {formatToPar(targetTotal - sumBy(holes, (hole) => hole.par))}
          </Text>
        </Row>
        {onRegenerate && (
          <Button variant="onHero" size="small" icon={RefreshCw} label="Regenerate" onPress={onRegenerate} />
        )}
      </Row>
      <Text variant="caption" color="onHeroMuted">
        A typical day for your game over these {holes.length} holes.
      </Text>
    </Card>
  );
}

export function PlanOverview(props: PlanOverviewProps): ReactNode {
  const { gamePlan, onSelectHole, layoutLink } = props;
  const { holes, clubs, weatherTownName } = gamePlan;
  return (
    <>
      <TargetCard {...props} />
      <HoleCarousel holes={holes} onSelect={onSelectHole} />
      <RoundKeys {...gamePlan} />
      <SectionHeader title="Tee to green" />
      <RouteList holes={holes} onSelect={onSelectHole} />
      <SectionHeader title="Sharpen this plan" />
      <ListCard>
        {layoutLink && <HoleLayoutsRow {...layoutLink} />}
        <ListRow
          title="My bag"
          subtitle={formatCount(clubs.length, 'club')}
          leading={<IconTile icon={Backpack} />}
          onPress={() => router.push('/bag')}
        />
      </ListCard>
      {holes.some((hole) => hole.weather) && (
        <Text variant="caption" color="textMuted" align="center">
          Weather is typical for {weatherTownName} at that month and hour. It is not a forecast.
        </Text>
      )}
      <AiNotice />
    </>
  );
}
