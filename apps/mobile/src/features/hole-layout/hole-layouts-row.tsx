import { formatCount } from '@golf/domain/primitives';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { IconTile, ListRow } from '../../ui/index.ts';
import { openLayoutEditor, useCourseLayout, type LayoutEditorLink } from './use-course-layout.ts';

/** A list row that opens the layout editor of a course. */
export function HoleLayoutsRow(link: LayoutEditorLink): ReactNode {
  const describedCount = useCourseLayout(link.courseCardId)?.holes.length ?? 0;
  return (
    <ListRow
      title="Hole layouts"
      subtitle={
        describedCount > 0
          ? `${formatCount(describedCount, 'hole')} described`
          : 'Add water, sand and doglegs for better plans'
      }
      leading={<IconTile icon={MapIcon} />}
      onPress={() => openLayoutEditor(link)}
    />
  );
}
