import type { HistoryEntry } from '@golf/domain/history';
import { sumMinutes, type PracticePlan } from '@golf/domain/practice';
import { formatCount } from '@golf/domain/primitives';
import type { Breakthrough, TimelineItem } from '@golf/domain/progress';
import {
  computePlayerTotals,
  formatToPar,
  formatTotalStrokes,
  type FinishedRound,
} from '@golf/domain/rounds';
import { CATEGORY_LABELS, FAULTS, PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { isAnalyzed, swingAnalysisType } from '@golf/domain/swings';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trophy from 'lucide-react-native/icons/trophy';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDocument } from '../../sync/hooks.ts';
import {
  Badge,
  Card,
  CATEGORY_ICONS,
  Column,
  createThemedStyles,
  Icon,
  IconTile,
  LocationPicture,
  RADIUS,
  Row,
  Text,
} from '../../ui/index.ts';
import { ENTRY_LABELS } from '../coaching-inputs/entry-labels.ts';
import { KeyFrame } from '../swings/player/key-frame.tsx';
import { formatSwingSetup } from '../swings/swing-texts.ts';
import { HoleMarks } from './hole-marks.tsx';

const THUMBNAIL_SIZE = 64;

const NOTE_ICONS = { voice: Mic, painPoint: ListChecks, lessonNote: NotebookPen };

function RoundCard({ finishedRound }: { finishedRound: FinishedRound }): ReactNode {
  const styles = useStyles();
  const { round, player, holes, isScramble } = finishedRound;
  const score = computePlayerTotals(round, player);
  const details = `${formatToPar(score.toPar)} · ${holes.length} holes${isScramble ? ' · Scramble' : ''}`;
  return (
    <Card gap={0} style={styles.round} onPress={() => router.push(`/rounds/${round.id}/summary`)}>
      <Row style={styles.roundHeader}>
        <Column flex={1}>
          <Text variant="subheading" color="onHero" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {round.course.name}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {details}
          </Text>
        </Column>
        <Text variant="largeTitle" color="accent" maxFontSizeMultiplier={1}>
          {formatTotalStrokes(score)}
        </Text>
      </Row>
      {player.totalStrokes === null && <HoleMarks holes={holes} size={24} />}
    </Card>
  );
}

export function BreakthroughCard({ title, detail }: Pick<Breakthrough, 'title' | 'detail'>): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible gap={12} style={styles.breakthrough}>
      <IconTile icon={Trophy} size={40} color="accent" backgroundColor="hero" />
      <Column flex={1}>
        <Text variant="bodyStrong" color="onAccent">
          {title}
        </Text>
        <Text variant="caption" color="onAccent">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

interface ThumbnailCardProps {
  thumbnail: ReactNode;
  overline: string;
  title: string;
  caption: string;
  path: string;
}

function ThumbnailCard({ thumbnail, overline, title, caption, path }: ThumbnailCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.thumbnailCard} onPress={() => router.push(path)}>
      <View style={styles.thumbnail}>{thumbnail}</View>
      <Column flex={1}>
        <Text variant="overline" color="textMuted" maxFontSizeMultiplier={1.2}>
          {overline}
        </Text>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

function PracticeCard({ plan: { id, title, items, location } }: { plan: PracticePlan }): ReactNode {
  return (
    <ThumbnailCard
      thumbnail={<LocationPicture location={location} />}
      overline={`Practice · ${sumMinutes(items)} min`}
      title={title}
      caption={`${formatCount(items.length, 'drill')} · ${PRACTICE_LOCATION_LABELS[location]}`}
      path={`/plans/${id}`}
    />
  );
}

function SwingCard({ entry }: { entry: HistoryEntry }): ReactNode {
  const swing = useDocument(swingAnalysisType, entry.id);
  return (
    <ThumbnailCard
      thumbnail={
        swing && isAnalyzed(swing) ? (
          <KeyFrame swing={swing} event="top" />
        ) : (
          <IconTile icon={Video} size={THUMBNAIL_SIZE} />
        )
      }
      overline="Swing"
      title={entry.faultCodes.map((faultCode) => FAULTS[faultCode].label).join(', ') || 'No faults found'}
      caption={swing ? formatSwingSetup(swing) : entry.text}
      path={`/swings/${entry.id}`}
    />
  );
}

function NoteCard({ type, entry }: { type: keyof typeof NOTE_ICONS; entry: HistoryEntry }): ReactNode {
  const styles = useStyles();
  const tags =
    entry.faultCodes.length > 0
      ? entry.faultCodes.map((faultCode) => FAULTS[faultCode])
      : entry.categories.map((category) => ({ category, label: CATEGORY_LABELS[category] }));
  return (
    <Card gap={6} style={styles.note} onPress={() => router.push(`/coaching-inputs/${entry.id}`)}>
      <Row gap={6}>
        <Icon icon={NOTE_ICONS[type]} size={15} color="primary" />
        <Text variant="overline" color="primary">
          {ENTRY_LABELS[type]}
        </Text>
      </Row>
      {type !== 'painPoint' && entry.text !== '' && <Text numberOfLines={3}>“{entry.text}”</Text>}
      <Row canWrap gap={6}>
        {tags.map((tag) => (
          <Badge key={tag.label} tone="warning" label={tag.label} icon={CATEGORY_ICONS[tag.category]} />
        ))}
      </Row>
    </Card>
  );
}

export function TimelineCard({ item }: { item: TimelineItem }): ReactNode {
  switch (item.type) {
    case 'round':
      return <RoundCard finishedRound={item.finishedRound} />;
    case 'practice':
      return <PracticeCard plan={item.plan} />;
    case 'breakthrough':
      return <BreakthroughCard {...item.breakthrough} />;
    case 'swing':
      return <SwingCard entry={item.entry} />;
    default:
      return <NoteCard type={item.type} entry={item.entry} />;
  }
}

const useStyles = createThemedStyles((colors) => ({
  round: { padding: 0 },
  roundHeader: { paddingHorizontal: 14, paddingVertical: 10, backgroundColor: colors.hero },
  breakthrough: { padding: 12, borderRadius: RADIUS.card, backgroundColor: colors.accent },
  thumbnailCard: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
  note: { padding: 14, borderTopLeftRadius: 4 },
}));
