import { createDraftFromScan } from '@golf/domain/course-drafts';
import { assembleCard } from '@golf/domain/scorecards';
import { uniq } from 'es-toolkit/array/uniq';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { CourseEditor } from '../course-editor/course-editor.tsx';
import { MembersOnly } from '../membership/members-only.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { CaptureStep } from './capture-step.tsx';
import { ChooseNinesStep, OtherNineStep } from './nines-step.tsx';
import { useScorecardScan, type PhotographedNine } from './use-scorecard-scan.ts';

function CorrectionStep({ nines }: { nines: PhotographedNine[] }): ReactNode {
  const { createId } = useServices();
  const profile = useProfile();
  const photos = uniq(nines.map((nine) => nine.photo));
  const [initialDraft] = useState(() => {
    const name = photos.find((photo) => photo.courseName)?.courseName ?? '';
    const distanceUnit = photos.find((photo) => photo.distanceUnit)?.distanceUnit ?? profile.distanceUnit;
    return createDraftFromScan(assembleCard(nines), { name, distanceUnit }, createId);
  });
  return (
    <CourseEditor
      source={{ kind: 'scan', photoUris: photos.map(({ uri }) => uri) }}
      initialDraft={initialDraft}
      photos={photos}
    />
  );
}

function ScanSteps(): ReactNode {
  const scan = useScorecardScan();
  const [chosenNines, setChosenNines] = useState<PhotographedNine[] | null>(null);
  if (chosenNines || scan.nines.length === 2) return <CorrectionStep nines={chosenNines ?? scan.nines} />;
  if (scan.nines.length === 0) return <CaptureStep scan={scan} />;
  if (scan.nines.length === 1) return <OtherNineStep scan={scan} onChoose={setChosenNines} />;
  return <ChooseNinesStep scan={scan} onChoose={setChosenNines} />;
}

export function ScanScreen(): ReactNode {
  return (
    <MembersOnly title="Scan a scorecard">
      <ScanSteps />
    </MembersOnly>
  );
}
