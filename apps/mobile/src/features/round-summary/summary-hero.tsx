import { formatCount, toCalendarDate } from '@golf/domain/primitives';
import { computePlayerTotals, formatToPar, formatTotalStrokes, type PlayerHole } from '@golf/domain/rounds';
import { computeRoundStats, STATS } from '@golf/domain/stats';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../services/use-now.ts';
import {
  Badge,
  Column,
  Contours,
  createThemedStyles,
  Row,
  SCREEN_CONTENT_STYLE,
  SCREEN_MARGIN,
  Text,
} from '../../ui/index.ts';
import { formatDay } from '../practice/format-day.ts';
import { FigureRow } from '../rounds/figure-row.tsx';
import { describeTees, formatStatTotal } from '../rounds/round-text.ts';
import type { OwnRound } from '../rounds/use-round.ts';

const HERO_STAT_KEYS = ['fairways', 'greens', 'upAndDowns', 'sandSaves', 'putts', 'penalties'] as const;

interface SummaryHeroProps extends OwnRound {
  /** The holes whose quick stats are totaled. */
  holes: PlayerHole[];
  isBestOnCourse: boolean;
}

export function SummaryHero({ round, player, holes, isBestOnCourse }: SummaryHeroProps): ReactNode {
  const styles = useStyles();
  const totals = computePlayerTotals(round, player);
  const { toPar, holeCount } = totals;
  const stats = computeRoundStats(holes);
  const statFigures = HERO_STAT_KEYS.filter((key) => stats[key].holeCount > 0).map((key) => ({
    label: STATS[key].label,
    value: formatStatTotal(key, stats),
  }));
  const facts = [
    formatDay(round.playedOn, toCalendarDate(useNow())),
    formatCount(holeCount, 'hole'),
    describeTees(round, player),
  ];
  return (
    <View style={styles.hero}>
      <View style={styles.overscrollFill} />
      <Contours />
      <Column>
        <Row justify="space-between" canWrap gap={0}>
          <Row accessible align="baseline">
            <Text variant="numeral" color="onHero" maxFontSizeMultiplier={1} style={styles.score}>
              {formatTotalStrokes(totals)}
            </Text>
            {holeCount > 0 && (
              <Text variant="title" color="onHeroMuted">
                {formatToPar(toPar)}
              </Text>
            )}
          </Row>
          {isBestOnCourse && <Badge tone="accent" icon={Sparkles} label="Best here" />}
        </Row>
        <Text variant="caption" color="onHeroMuted">
          {facts.join(' · ')}
        </Text>
      </Column>
      <FigureRow variant="heading" figures={statFigures} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: 12,
    marginTop: -SCREEN_CONTENT_STYLE.paddingTop,
    marginHorizontal: -SCREEN_MARGIN,
    padding: SCREEN_MARGIN,
    paddingTop: 0,
    borderBottomLeftRadius: 30,
    borderBottomRightRadius: 30,
    backgroundColor: colors.hero,
  },
  overscrollFill: {
    position: 'absolute',
    top: -600,
    height: 600,
    left: 0,
    right: 0,
    backgroundColor: colors.hero,
  },
  score: { fontSize: 88, lineHeight: 92 },
}));
