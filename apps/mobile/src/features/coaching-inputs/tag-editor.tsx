import { describeTag, type NoteTag } from '@golf/domain/history';
import { CATEGORIES, CATEGORY_LABELS, FAULT_CODES, FAULTS } from '@golf/domain/skills';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  CategoryIcon,
  Chip,
  CoachAvatar,
  Column,
  createThemedStyles,
  Icon,
  IconButton,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

interface TagEditorProps {
  tags: readonly NoteTag[];
  onToggle(tag: NoteTag): void;
}

function TagChecklist({ tags, onToggle }: TagEditorProps): ReactNode {
  return CATEGORIES.map((category) => (
    <Column key={category} gap={8} style={{ marginBottom: 8 }}>
      <Row gap={8}>
        <CategoryIcon category={category} />
        <Text role="heading" variant="subheading">
          {CATEGORY_LABELS[category]}
        </Text>
      </Row>
      <Row canWrap gap={8}>
        {[...FAULT_CODES.filter((code) => FAULTS[code].category === category), category].map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag === category ? `${CATEGORY_LABELS[category]} in general` : describeTag(tag).label}
            isSelected={tags.includes(tag)}
            onPress={() => onToggle(tag)}
          />
        ))}
      </Row>
    </Column>
  ));
}

/** Shows the problems that the coach found in a note, and lets the golfer correct them. */
export function TagEditor({ tags, onToggle }: TagEditorProps): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const hasTags = tags.length > 0;
  return (
    <Card variant="tint">
      <Row>
        <CoachAvatar coachStyle={useProfile().coachStyle} size={40} />
        <Column flex={1}>
          <Text variant="bodyStrong">{hasTags ? 'What we’ll work on' : 'Nothing tagged yet'}</Text>
          <Text variant="caption" color="textMuted">
            {hasTags ? 'Remove anything I got wrong.' : 'Add anything I missed.'}
          </Text>
        </Column>
        <IconButton icon={Plus} label="Add a tag" onPress={() => setIsSheetOpen(true)} />
      </Row>
      {hasTags && (
        <Row canWrap gap={8}>
          {tags.map((tag) => {
            const { label, category } = describeTag(tag);
            return (
              <Touchable
                key={tag}
                aria-label={`Remove ${label}`}
                hasHaptic
                style={styles.tag}
                onPress={() => onToggle(tag)}
              >
                <CategoryIcon category={category} size={16} />
                <Text variant="captionStrong">{label}</Text>
                <Icon icon={X} size={15} color="textMuted" />
              </Touchable>
            );
          })}
        </Row>
      )}
      <Sheet
        isOpen={isSheetOpen}
        title="What needs work?"
        footer={<Button label="Done" onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <TagChecklist tags={tags} onToggle={onToggle} />
      </Sheet>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
