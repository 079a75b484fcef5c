import type { Milestone } from '@golf/domain/loops';
import type { ReactNode } from 'react';

import { SetupDiagram } from '../drills/diagram/setup-diagram.tsx';
import { GripPicture } from './starter/grip-picture.tsx';

export function StepPicture({ diagram }: Pick<Milestone, 'diagram'>): ReactNode {
  return diagram === 'grip' ? <GripPicture /> : <SetupDiagram diagram={diagram} />;
}
