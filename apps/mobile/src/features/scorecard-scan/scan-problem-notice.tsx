import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/index.ts';
import type { ScanProblem } from './use-scorecard-scan.ts';

const MESSAGES: Record<ScanProblem, string> = {
  cameraDenied: 'Camera access is off. Choose a photo, or allow the camera in Settings.',
  cameraUnavailable: 'The camera isn’t available. Choose a photo instead.',
  unreadableFile: 'That photo couldn’t be opened. Try another one.',
  noScorecard: 'We couldn’t find the holes in that photo. Move closer and keep a whole nine in view.',
};

export function ScanProblemNotice({ problem }: { problem: ScanProblem | null }): ReactNode {
  return problem && <Notice tone="error" icon={TriangleAlert} message={MESSAGES[problem]} />;
}
