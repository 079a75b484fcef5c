import { describeTag, isFaultCode, type NoteTag } from '@golf/domain/history';
import type { Category } from '@golf/domain/skills';
import type { ReactNode } from 'react';

import { CategoryPicture, ListRow, RADIUS } from '../../ui/index.ts';
import { FAULT_SYMPTOMS } from '../pain-points/fault-symptoms.ts';

export function CategoryThumbnail({ category, size = 52 }: { category: Category; size?: number }): ReactNode {
  return (
    <CategoryPicture category={category} style={{ width: size, height: size, borderRadius: RADIUS.small }} />
  );
}

export function TagRow({ tag, trailing }: { tag: NoteTag; trailing?: ReactNode }): ReactNode {
  const { label, category } = describeTag(tag);
  return (
    <ListRow
      leading={<CategoryThumbnail category={category} />}
      title={label}
      subtitle={isFaultCode(tag) ? FAULT_SYMPTOMS[tag] : 'In general'}
      trailing={trailing}
    />
  );
}
