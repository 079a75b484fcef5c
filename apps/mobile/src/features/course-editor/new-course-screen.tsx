import { createBlankDraft } from '@golf/domain/course-drafts';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { CourseEditor } from './course-editor.tsx';

export function NewCourseScreen(): ReactNode {
  const { createId } = useServices();
  const { distanceUnit } = useProfile();
  const [initialDraft] = useState(() => createBlankDraft(distanceUnit, createId()));
  return (
    <MembersOnly title="New course">
      <CourseEditor source={{ kind: 'blank' }} initialDraft={initialDraft} photos={[]} />
    </MembersOnly>
  );
}
