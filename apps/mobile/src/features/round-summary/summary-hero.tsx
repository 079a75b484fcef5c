import { formatCount, toCalendarDate } from '@golf/domain/primitives';
import { computePlayerTotals, formatToPar, type PlayerHole } from '@golf/domain/rounds';
import { computeRoundStats, STATS } from '@golf/domain/stats';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../services/use-now.ts';
import {
  Badge,
  Column,
  Contours,
  createThemedStyles,
  IconButton,
  navigateBack,
  Row,
  SCREEN_CONTENT_STYLE,
  SCREEN_MARGIN,
  Text,
} from '../../ui/index.ts';
import { formatDay } from '../practice/format-day.ts';
import { describeTees } from '../rounds/round-text.ts';
import type { OwnRound } from '../rounds/use-round.ts';

const HERO_STAT_KEYS = ['fairways', 'greens', 'upAndDowns', 'sandSaves', 'putts', 'penalties'] as const;
const STATUS_LABELS = { live: 'In progress', finished: 'Round complete', abandoned: 'Stopped early' };

function HeroStats({ holes }: { holes: PlayerHole[] }): ReactNode {
  const stats = computeRoundStats(holes);
  const trackedKeys = HERO_STAT_KEYS.filter((key) => stats[key].holeCount > 0);
  if (trackedKeys.length === 0) return null;
  return (
    <Row canWrap gap={0} align="flex-start" style={{ rowGap: 10 }}>
      {trackedKeys.map((key) => (
        <Column key={key} accessible style={{ width: '33.3%' }}>
          <Text variant="heading" color="onHero">
            {stats[key].count}
            {STATS[key].unit === 'percent' && `/${stats[key].holeCount}`}
          </Text>
          <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.3}>
            {STATS[key].label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface SummaryHeroProps extends OwnRound {
  /** The holes whose quick stats are totaled. */
  holes: PlayerHole[];
  isBestOnCourse: boolean;
}

export function SummaryHero({ round, player, holes, isBestOnCourse }: SummaryHeroProps): ReactNode {
  const styles = useStyles();
  const { strokes, toPar, holeCount, hasPickup } = computePlayerTotals(round, player);
  const facts = [
    formatDay(round.playedOn, toCalendarDate(useNow())),
    formatCount(holeCount, 'hole'),
    describeTees(round, player),
  ];
  return (
    <View style={styles.hero}>
      <View style={styles.overscrollFill} />
      <Contours />
      <Row gap={12}>
        <IconButton variant="onHero" icon={ChevronLeft} label="Back" onPress={navigateBack} />
        <Column flex={1}>
          <Text variant="overline" color="accent">
            {STATUS_LABELS[player.status]}
          </Text>
          <Text role="heading" variant="button" color="onHero">
            {round.course.name}
          </Text>
        </Column>
        {player.status === 'finished' && (
          <IconButton
            variant="onHero"
            icon={Share}
            label="Share this round"
            onPress={() => router.push(`/share/round/${round.id}`)}
          />
        )}
      </Row>
      <Column>
        <Row justify="space-between" canWrap gap={0}>
          <Row accessible align="baseline">
            <Text variant="numeral" color="onHero" maxFontSizeMultiplier={1} style={styles.score}>
              {holeCount === 0 ? '–' : strokes}
              {hasPickup && '*'}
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
      <HeroStats holes={holes} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: 12,
    marginTop: -SCREEN_CONTENT_STYLE.paddingTop,
    marginHorizontal: -SCREEN_MARGIN,
    padding: SCREEN_MARGIN,
    paddingTop: 8,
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
