import { describeTag, type NoteTag } from '@golf/domain/history';
import { CATEGORIES, CATEGORY_LABELS, FAULT_CODES, FAULTS } from '@golf/domain/skills';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import {
  Button,
  CategoryIcon,
  Chip,
  Column,
  IconButton,
  ListCard,
  Row,
  Sheet,
  Text,
} from '../../ui/index.ts';
import { CoachComment } from './coach-comment.tsx';
import { TagRow } from './tag-row.tsx';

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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const hasTags = tags.length > 0;
  return (
    <>
      <CoachComment
        title={hasTags ? 'What we’ll work on' : 'Nothing to fix yet'}
        message={hasTags ? 'Remove anything I got wrong.' : 'Add anything I missed.'}
        trailing={<IconButton icon={Plus} label="Add a tag" onPress={() => setIsSheetOpen(true)} />}
      />
      {hasTags && (
        <ListCard>
          {tags.map((tag) => (
            <TagRow
              key={tag}
              tag={tag}
              trailing={
                <IconButton
                  icon={X}
                  variant="secondary"
                  label={`Remove ${describeTag(tag).label}`}
                  onPress={() => onToggle(tag)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <Sheet
        isOpen={isSheetOpen}
        title="What needs work?"
        footer={<Button label="Done" onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <TagChecklist tags={tags} onToggle={onToggle} />
      </Sheet>
    </>
  );
}
