import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Maximize from 'lucide-react-native/icons/maximize';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { Badge, Button, Card, Column, EmptyState, Row, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { ScanProblemNotice } from './scan-problem-notice.tsx';
import type { ScorecardScan } from './use-scorecard-scan.ts';
import { Viewfinder } from './viewfinder.tsx';

export function CaptureStep({ scan }: { scan: ScorecardScan }): ReactNode {
  const { isReading, isCameraDenied, problem, addPhoto, openSettings } = scan;
  const params = useLocalSearchParams<{ newCardId?: string }>();
  const header = <ScreenHeader title="Scan a scorecard" />;
  const manualEntry = {
    label: 'Enter by hand',
    icon: PencilLine,
    onPress: () => router.replace({ pathname: '/courses/new', params }),
  };
  const libraryEntry = { label: 'Choose photo', icon: Images, onPress: () => addPhoto('library') };

  if (isCameraDenied && !isReading) {
    return (
      <Screen header={header}>
        {problem !== 'cameraDenied' && <ScanProblemNotice problem={problem} />}
        <EmptyState
          illustration="camera"
          title="Camera access is off"
          message="Scanning needs the camera, and this app isn’t allowed to use it. You can still type in the card, or use a photo you already have."
          actions={[
            manualEntry,
            libraryEntry,
            { label: 'Open Settings', variant: 'link', onPress: openSettings },
          ]}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        icon={Camera}
        label={isReading ? 'Reading the card' : 'Take a photo'}
        isLoading={isReading}
        onPress={() => addPhoto('camera')}
      />
      <Row gap={8} canWrap>
        {[libraryEntry, manualEntry].map((entry) => (
          <Button
            key={entry.label}
            variant="secondary"
            size="small"
            isDisabled={isReading}
            style={{ flexGrow: 1, paddingHorizontal: 10 }}
            {...entry}
          />
        ))}
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScanProblemNotice problem={problem} />
      <Card variant="hero" gap={16} style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Viewfinder isReading={isReading} />
        <Column gap={6}>
          <Text role="heading" variant="title" color="onHero" align="center">
            One photo, every tee
          </Text>
          <Text color="onHeroMuted" align="center">
            Your phone reads the pars, distances and ratings. No signal needed.
          </Text>
        </Column>
        <Row gap={6} justify="center" canWrap>
          <Badge tone="onHero" icon={Maximize} label="Fill the frame" />
          <Badge tone="onHero" icon={Sun} label="Avoid glare" />
        </Row>
      </Card>
    </Screen>
  );
}
