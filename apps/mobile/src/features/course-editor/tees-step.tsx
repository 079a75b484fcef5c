import { findTeeProblem } from '@golf/domain/course-drafts';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, Column, Screen, Text } from '../../ui/index.ts';
import { PhotoViewer } from './photo-viewer.tsx';
import type { StepProps } from './step-props.ts';
import { TeeCard } from './tee-card.tsx';
import { useTeeSheet } from './use-tee-sheet.tsx';

const PHOTO_HEIGHT_FRACTION = 0.23;

/** Lists the scanned tee names and ratings beneath the photo, because no printed total confirms them. */
export function TeesStep({ draft, header, finishButton, photos, onChange }: StepProps): ReactNode {
  const { teeSheet, openTeeSheet } = useTeeSheet(draft, onChange);
  const photoHeight = (useWindowDimensions().height * PHOTO_HEIGHT_FRACTION) / photos.length;
  return (
    <Screen header={header} footer={<Button {...finishButton} label="They match" />}>
      {photos.map((photo) => (
        <PhotoViewer
          key={photo.uri}
          photo={photo}
          height={photoHeight}
          focusPoint={null}
          overviewPoint={null}
        />
      ))}
      <Column gap={2}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          Do these match the card?
        </Text>
        <Text variant="caption" color="textMuted">
          Your handicap uses them. Tap one to fix it.
        </Text>
      </Column>
      {draft.tees.map(({ id }, index) => (
        <TeeCard
          key={id}
          draft={draft}
          teeIndex={index}
          warning={findTeeProblem(draft, index)}
          onPress={() => openTeeSheet(index)}
        />
      ))}
      {teeSheet}
    </Screen>
  );
}
