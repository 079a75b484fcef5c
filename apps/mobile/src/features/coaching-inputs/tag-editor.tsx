import { listDrillsForFault } from '@golf/domain/drills';
import { describeTag, isFaultCode, type NoteTag } from '@golf/domain/history';
import { CATEGORIES, CATEGORY_LABELS, FAULT_CODES, FAULTS } from '@golf/domain/skills';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import {
  Button,
  CategoryIcon,
  CategoryPicture,
  Chip,
  Column,
  IconButton,
  Row,
  Sheet,
  Text,
} from '../../ui/index.ts';
import { DiagramThumbnail } from '../drills/diagram/diagram-thumbnail.tsx';
import { GalleryTile, TileRows } from '../drills/gallery-tile.tsx';
import { CoachComment } from './coach-comment.tsx';
import { describeSymptom } from './tag-row.tsx';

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

/** Illustrates a fault with the diagram of a drill that treats it. */
function TagTile({ tag, onRemove }: { tag: NoteTag; onRemove(): void }): ReactNode {
  const { label, category } = describeTag(tag);
  const [drill] = isFaultCode(tag) ? listDrillsForFault(tag, { level: 'competitive', limitations: [] }) : [];
  const picture = (
    <>
      {drill ? (
        <DiagramThumbnail diagram={drill.diagram} width="100%" borderRadius={0} />
      ) : (
        <CategoryPicture category={category} style={{ flex: 1 }} />
      )}
      <Column style={{ position: 'absolute', top: 6, right: 6 }}>
        <IconButton icon={X} label={`Remove ${label}`} onPress={onRemove} />
      </Column>
    </>
  );
  return <GalleryTile picture={picture} title={label} caption={describeSymptom(tag)} />;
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
      <TileRows>
        {tags.map((tag) => (
          <TagTile key={tag} tag={tag} onRemove={() => onToggle(tag)} />
        ))}
      </TileRows>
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
