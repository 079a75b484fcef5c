import { describeTag, isFaultCode, type NoteTag } from '@golf/domain/history';
import type { Category } from '@golf/domain/skills';
import type { ReactNode } from 'react';

import { CategoryPicture, ListRow, RADIUS } from '../../ui/index.ts';
import { FAULT_SYMPTOMS } from '../pain-points/fault-symptoms.ts';

/** Aligns a row's text with that of the drill rows near it. */
const DRILL_THUMBNAIL_WIDTH = 80;

interface CategoryThumbnailProps {
  category: Category;
  size?: number;
  width?: number;
}

export function CategoryThumbnail({ category, size = 52, width = size }: CategoryThumbnailProps): ReactNode {
  return <CategoryPicture category={category} style={{ width, height: size, borderRadius: RADIUS.small }} />;
}

export function describeSymptom(tag: NoteTag): string {
  return isFaultCode(tag) ? FAULT_SYMPTOMS[tag] : 'In general';
}

export function TagRow({ tag }: { tag: NoteTag }): ReactNode {
  const { label, category } = describeTag(tag);
  const thumbnail = <CategoryThumbnail category={category} width={DRILL_THUMBNAIL_WIDTH} />;
  return <ListRow leading={thumbnail} title={label} subtitle={describeSymptom(tag)} />;
}
