import type { Milestone } from '@golf/domain/loops';
import type { ReactNode } from 'react';

import { SetupDiagram } from '../../drills/diagram/setup-diagram.tsx';
import { GripPicture } from './grip-picture.tsx';

export function LessonPicture({ milestone: { diagram } }: { milestone: Milestone }): ReactNode {
  return diagram === 'grip' ? <GripPicture /> : <SetupDiagram diagram={diagram} />;
}
