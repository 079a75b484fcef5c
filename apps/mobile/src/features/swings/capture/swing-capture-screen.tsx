import {
  MAX_CLIP_SECONDS,
  SWING_CLUBS,
  SWING_VIEW_LABELS,
  SWING_VIEWS,
  type SwingAnalysis,
  type SwingView,
} from '@golf/domain/swings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { z } from 'zod';

import { useLocalValue, useSyncStatus } from '../../../sync/hooks.ts';
import type { LocalValue } from '../../../sync/local-values.ts';
import {
  Button,
  Column,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  Text,
  useIsShortWindow,
} from '../../../ui/index.ts';
import { MembersOnly } from '../../membership/members-only.tsx';
import { useProfile } from '../../profile/use-profile.ts';
import { CameraGuide } from './camera-guide.tsx';
import { ClubPicker } from './club-picker.tsx';
import { useClipSubmission } from './use-clip-submission.ts';

const TITLE = 'Film a swing';
const VIEW_OPTIONS = SWING_VIEWS.map((value) => ({ value, label: SWING_VIEW_LABELS[value] }));
const VIEW_TEXTS: Record<SwingView, { purpose: string; placement: string }> = {
  faceOn: {
    purpose: 'Shows sway, lean and weight shift',
    placement: 'Stand the phone at hip height, square to your chest.',
  },
  downTheLine: {
    purpose: 'Shows posture and early extension',
    placement: 'Stand the phone at hip height behind your hands, facing the target.',
  },
};

const lastSetupValue: LocalValue<Pick<SwingAnalysis, 'view' | 'club'>> = {
  key: 'lastSwingSetup',
  schema: z.object({ view: z.enum(SWING_VIEWS), club: z.enum(SWING_CLUBS) }),
  defaultValue: { view: 'downTheLine', club: 'midIron' },
};

function CaptureForm(): ReactNode {
  const { handedness } = useProfile();
  const [setup, setSetup] = useLocalValue(lastSetupValue);
  const { pendingSource, problem, submitClip } = useClipSubmission({ ...setup, handedness });
  const isShortWindow = useIsShortWindow();
  const isOffline = useSyncStatus() === 'offline';

  const footer = (
    <>
      {problem && (
        <Notice
          tone="error"
          icon={CircleAlert}
          message={problem.message}
          action={
            problem.isPermissionDenied
              ? { label: 'Settings', onPress: () => Linking.openSettings() }
              : undefined
          }
        />
      )}
      <Row gap={8} canWrap>
        <Button
          variant="secondary"
          label="Choose a video"
          style={{ flexGrow: 1 }}
          isLoading={pendingSource === 'library'}
          isDisabled={pendingSource === 'camera'}
          onPress={() => submitClip('library')}
        />
        <Button
          icon={Video}
          label="Record"
          style={{ flexGrow: 3 }}
          isLoading={pendingSource === 'camera'}
          isDisabled={pendingSource === 'library'}
          onPress={() => submitClip('camera')}
        />
      </Row>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle={`Up to ${MAX_CLIP_SECONDS} seconds`} />}
      footer={footer}
    >
      {isOffline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message="Needs connection to analyze. Film now, and the clip will wait on this phone."
        />
      )}
      <SegmentedControl
        label="Camera view"
        options={VIEW_OPTIONS}
        value={setup.view}
        onChange={(view) => setSetup({ ...setup, view })}
      />
      <CameraGuide view={setup.view} handedness={handedness} />
      <Column gap={4}>
        <Text variant="subheading">{VIEW_TEXTS[setup.view].purpose}</Text>
        <Text color="textMuted">
          {VIEW_TEXTS[setup.view].placement} Keep it still, with your whole body in the picture.
        </Text>
      </Column>
      {!isShortWindow && <SectionHeader title="Club" />}
      <ClubPicker value={setup.club} onChange={(club) => setSetup({ ...setup, club })} />
    </Screen>
  );
}

export function SwingCaptureScreen(): ReactNode {
  return (
    <MembersOnly title={TITLE}>
      <CaptureForm />
    </MembersOnly>
  );
}
