import { findBlockingCell, type CourseDraft } from '@golf/domain/course-drafts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';

import { IconButton, ScreenHeader, useAndroidBack, useDiscardGuard, useToast } from '../../ui/index.ts';
import { DetailsStep } from './details-step.tsx';
import { HolesStep } from './holes-step.tsx';
import type { EditorPhoto } from './photo-viewer.tsx';
import { useSaveDraft, type DraftSource } from './use-save-draft.ts';

const TITLES = { blank: 'New course', scan: 'Check the card', card: 'Edit card' };

interface CourseEditorProps {
  source: DraftSource;
  initialDraft: CourseDraft;
  photos: EditorPhoto[];
}

/** Edits and saves a Course Card in two steps. A blank card starts with its name, and any other with its holes. */
export function CourseEditor({ source, initialDraft, photos }: CourseEditorProps): ReactNode {
  const showToast = useToast();
  const [editedDraft, setEditedDraft] = useState<CourseDraft | null>(null);
  const [isLastStep, setIsLastStep] = useState(false);
  const draft = editedDraft ?? initialDraft;
  const { discardSheet, disableGuard } = useDiscardGuard(editedDraft !== null || source.kind === 'scan');
  const { saveDraft, isSaving } = useSaveDraft(source, disableGuard);
  const returnToFirstStep = (): void => setIsLastStep(false);
  useAndroidBack(isLastStep ? returnToFirstStep : null);

  function finishEditing(): void {
    if (findBlockingCell(draft) === null) return saveDraft(draft);
    // The details step changed the card from 9 holes to 18.
    showToast({ message: 'Add the pars of the back nine first.', tone: 'warning' });
    returnToFirstStep();
  }

  const stepProps = {
    draft,
    header: (
      <ScreenHeader
        title={TITLES[source.kind]}
        subtitle={`Step ${isLastStep ? 2 : 1} of 2`}
        leading={
          isLastStep ? <IconButton icon={ChevronLeft} label="Back" onPress={returnToFirstStep} /> : undefined
        }
      />
    ),
    finishButton: isLastStep
      ? { label: 'Save card', isLoading: isSaving, onPress: finishEditing }
      : { label: 'Continue', onPress: () => setIsLastStep(true) },
    onChange: (changes: Partial<CourseDraft>) =>
      setEditedDraft((current) => ({ ...(current ?? initialDraft), ...changes })),
  };
  const isBlank = source.kind === 'blank';
  const isDetailsStep = isBlank ? !isLastStep : isLastStep;
  return (
    <>
      {isDetailsStep ? (
        <DetailsStep
          {...stepProps}
          message={isBlank ? 'A name and the pars are enough to tee off.' : 'Save it and it’s ready to play.'}
        />
      ) : (
        <HolesStep {...stepProps} photos={photos} />
      )}
      {discardSheet}
    </>
  );
}
