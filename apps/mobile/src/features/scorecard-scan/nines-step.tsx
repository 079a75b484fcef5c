import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';

import { Button, Column, EmptyState, Screen, ScreenHeader, Text, useDiscardGuard } from '../../ui/index.ts';
import { NineOption } from './nine-option.tsx';
import { ScanProblemNotice } from './scan-problem-notice.tsx';
import type { PhotographedNine, ScorecardScan } from './use-scorecard-scan.ts';

const ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth'];

interface NinesStepProps {
  scan: ScorecardScan;
  onChoose(nines: PhotographedNine[]): void;
}

/** Follows a photo of a single nine. */
export function OtherNineStep({ scan, onChoose }: NinesStepProps): ReactNode {
  const { discardSheet } = useDiscardGuard(true);
  return (
    <Screen header={<ScreenHeader title="Scan a scorecard" />}>
      <ScanProblemNotice problem={scan.problem} />
      <EmptyState
        illustration="scorecard"
        title="Got nine holes"
        message="Are there nine more on the other side of the card?"
        actions={[
          {
            label: 'Photograph the other nine',
            icon: Camera,
            isLoading: scan.isReading,
            onPress: () => scan.addPhoto('camera'),
          },
          {
            label: 'Choose photo',
            icon: Images,
            isDisabled: scan.isReading,
            onPress: () => scan.addPhoto('library'),
          },
          { label: 'Continue with nine holes', variant: 'link', onPress: () => onChoose(scan.nines) },
        ]}
      />
      {discardSheet}
    </Screen>
  );
}

/** Follows a photo of more than two nines. */
export function ChooseNinesStep({ scan: { nines }, onChoose }: NinesStepProps): ReactNode {
  const [chosenNines, setChosenNines] = useState<PhotographedNine[]>([]);
  const { discardSheet } = useDiscardGuard(true);

  function toggleNine(nine: PhotographedNine): void {
    setChosenNines(
      chosenNines.includes(nine)
        ? chosenNines.filter((other) => other !== nine)
        : [...chosenNines.slice(0, 1), nine],
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Scan a scorecard" />}
      footer={
        <Button
          label="Continue"
          isDisabled={chosenNines.length === 0}
          onPress={() => onChoose(chosenNines)}
        />
      }
    >
      <Column gap={6}>
        <Text role="heading" variant="title">
          Which nines today?
        </Text>
        <Text color="textMuted">
          This card has {nines.length * 9} holes. Tap one or two nines in playing order.
        </Text>
      </Column>
      {nines.map((nine, index) => (
        <NineOption
          key={index}
          nine={nine}
          title={`${ORDINALS[index]} nine`}
          choiceIndex={chosenNines.indexOf(nine)}
          onPress={() => toggleNine(nine)}
        />
      ))}
      {discardSheet}
    </Screen>
  );
}
