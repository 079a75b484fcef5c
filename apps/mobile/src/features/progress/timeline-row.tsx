import type { HistoryEntry } from '@golf/domain/history';
import { sumMinutes } from '@golf/domain/practice';
import { formatCount, formatDate } from '@golf/domain/primitives';
import type { TimelineItem } from '@golf/domain/progress';
import { formatToPar } from '@golf/domain/rounds';
import { CATEGORY_LABELS, FAULTS, PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { computeRoundScore } from '@golf/domain/stats';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Card,
  CATEGORY_ICONS,
  Column,
  createThemedStyles,
  IconTile,
  RADIUS,
  Row,
  Sheet,
  Text,
} from '../../ui/index.ts';

const ITEM_TYPES: Record<TimelineItem['type'], { label: string; icon: LucideIcon }> = {
  round: { label: 'Round', icon: Flag },
  practice: { label: 'Practice', icon: Target },
  breakthrough: { label: 'Breakthrough', icon: Sparkles },
  swing: { label: 'Swing', icon: Video },
  voice: { label: 'Recap', icon: Mic },
  painPoint: { label: 'Pain points', icon: ListChecks },
  lessonNote: { label: 'Lesson notes', icon: NotebookPen },
};

interface TimelineRowProps {
  item: TimelineItem;
  onOpenEntry(entry: HistoryEntry): void;
}

function describeEntry({ type, faultCodes, categories }: HistoryEntry): string {
  if (faultCodes.length > 0) return faultCodes.map((faultCode) => FAULTS[faultCode].label).join(', ');
  if (type === 'swing' || categories.length === 0) return 'No faults noted';
  return categories.map((category) => CATEGORY_LABELS[category]).join(', ');
}

function describeItem({ item, onOpenEntry }: TimelineRowProps): {
  title: string;
  detail: string;
  onPress?(): void;
} {
  switch (item.type) {
    case 'round': {
      const { round, holes, isScramble } = item.finishedRound;
      const { strokes, toPar } = computeRoundScore(item.finishedRound);
      return {
        title: `${strokes} at ${round.course.name}`,
        detail: `${formatToPar(toPar)} · ${holes.length} holes${isScramble ? ' · Scramble' : ''}`,
        onPress: () => router.push(`/rounds/${round.id}/summary`),
      };
    }
    case 'practice': {
      const { id, title, items, location } = item.plan;
      return {
        title,
        detail: `${formatCount(items.length, 'drill')} · ${sumMinutes(items)} min · ${PRACTICE_LOCATION_LABELS[location]}`,
        onPress: () => router.push(`/plans/${id}`),
      };
    }
    case 'breakthrough':
      return item.breakthrough;
    default:
      return {
        title: describeEntry(item.entry),
        detail: item.entry.text,
        onPress: () =>
          item.type === 'swing' ? router.push(`/swings/${item.entry.id}`) : onOpenEntry(item.entry),
      };
  }
}

export function TimelineRow(props: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const { item } = props;
  const { label, icon } = ITEM_TYPES[item.type];
  const { title, detail, onPress } = describeItem(props);
  const isBreakthrough = item.type === 'breakthrough';
  const date = item.type === 'round' ? item.finishedRound.round.playedOn : item.occurredAt;
  return (
    <Row align="stretch">
      <Column align="center">
        <IconTile
          icon={icon}
          size={38}
          {...(isBreakthrough && { color: 'onAccent', backgroundColor: 'accent' })}
        />
        <View style={styles.connector} />
      </Column>
      <Card variant={isBreakthrough ? 'tint' : 'surface'} gap={2} style={styles.card} onPress={onPress}>
        <Text variant="overline" color="textMuted">
          {label} · {formatDate(date, 'short')}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {detail !== '' && detail !== title && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Card>
    </Row>
  );
}

export function EntrySheet({ entry, onClose }: { entry: HistoryEntry; onClose(): void }): ReactNode {
  return (
    <Sheet isOpen title={ITEM_TYPES[entry.type].label} onClose={onClose}>
      <Text variant="captionStrong" color="textMuted">
        {formatDate(entry.createdAt, 'long')}
      </Text>
      {entry.type !== 'painPoint' && entry.text !== '' && <Text selectable>{entry.text}</Text>}
      <Row canWrap gap={6}>
        {entry.faultCodes.map((faultCode) => (
          <Badge
            key={faultCode}
            label={FAULTS[faultCode].label}
            icon={CATEGORY_ICONS[FAULTS[faultCode].category]}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  connector: { flex: 1, width: 2, marginVertical: 4, borderRadius: 1, backgroundColor: colors.border },
  card: {
    flex: 1,
    marginBottom: 10,
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
}));
