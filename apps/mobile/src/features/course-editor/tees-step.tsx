import { findTeeProblem, type CourseDraft } from '@golf/domain/course-drafts';
import Gauge from 'lucide-react-native/icons/gauge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { Button, IconTile, ListCard, ListRow, Screen, Text } from '../../ui/index.ts';
import type { StepProps } from './details-step.tsx';
import { PhotoViewer, type EditorPhoto } from './photo-viewer.tsx';
import { TeeSheet } from './tee-sheet.tsx';

const PHOTO_HEIGHT = 160;

/** Lists the scanned tee names and ratings beneath the photo, because no printed total confirms them. */
export function TeesStep({
  draft,
  header,
  finishButton,
  photos,
  onChange,
}: StepProps & { photos: EditorPhoto[] }): ReactNode {
  const [editedTeeIndex, setEditedTeeIndex] = useState<number | null>(null);

  function saveTees(editedDraft: CourseDraft): void {
    onChange(editedDraft);
    setEditedTeeIndex(null);
  }

  return (
    <Screen header={header} footer={<Button {...finishButton} label="They match" />}>
      {photos.map((photo) => (
        <PhotoViewer
          key={photo.uri}
          photo={photo}
          height={PHOTO_HEIGHT / photos.length}
          focusPoint={null}
          overviewPoint={null}
        />
      ))}
      <Text role="heading" variant="subheading">
        Do these match the card?
      </Text>
      <ListCard>
        {draft.tees.map(({ id, name, rating }, index) => {
          const problem = findTeeProblem(draft, index);
          const ratingText = rating
            ? `Rating ${rating.courseRating.toFixed(1)} · Slope ${rating.slopeRating}`
            : 'No rating or slope';
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={[ratingText, problem].filter(Boolean).join('\n')}
              leading={
                problem ? (
                  <IconTile icon={TriangleAlert} color="onWarning" backgroundColor="warning" />
                ) : (
                  <IconTile icon={Gauge} />
                )
              }
              onPress={() => setEditedTeeIndex(index)}
            />
          );
        })}
      </ListCard>
      {editedTeeIndex !== null && (
        <TeeSheet
          draft={draft}
          teeIndex={editedTeeIndex}
          onSave={saveTees}
          onClose={() => setEditedTeeIndex(null)}
        />
      )}
    </Screen>
  );
}
