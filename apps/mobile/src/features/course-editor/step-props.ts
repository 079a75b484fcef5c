import type { CourseDraft } from '@golf/domain/course-drafts';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../../ui/index.ts';
import type { EditorPhoto } from './photo-viewer.tsx';

export interface StepProps {
  draft: CourseDraft;
  /** None, one for the whole card, or one for each nine. */
  photos: EditorPhoto[];
  header: ReactNode;
  /** A step calls its `onPress` once the step's own input is valid. */
  finishButton: ButtonProps;
  onChange(changes: Partial<CourseDraft>): void;
}
