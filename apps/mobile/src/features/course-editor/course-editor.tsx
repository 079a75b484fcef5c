import { findBlockingCell, type CourseDraft } from '@golf/domain/course-drafts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';

import { IconButton, ScreenHeader, useAndroidBack, useDiscardGuard, useToast } from '../../ui/index.ts';
import { DetailsStep } from './details-step.tsx';
import { HolesStep } from './holes-step.tsx';
import type { EditorPhoto } from './photo-viewer.tsx';
import { TeesStep } from './tees-step.tsx';
import { useSaveDraft, type DraftSource } from './use-save-draft.ts';

const TITLES = { blank: 'New course', scan: 'Check the card', card: 'Edit card' };
const STEPS = {
  blank: ['details', 'holes'],
  scan: ['holes', 'tees', 'details'],
  card: ['holes', 'details'],
} as const;

interface CourseEditorProps {
  source: DraftSource;
  initialDraft: CourseDraft;
  photos: EditorPhoto[];
}

/** Edits and saves a Course Card in the `STEPS` of its `source`. */
export function CourseEditor({ source, initialDraft, photos }: CourseEditorProps): ReactNode {
  const showToast = useToast();
  const [editedDraft, setEditedDraft] = useState<CourseDraft | null>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const steps = STEPS[source.kind];
  const draft = editedDraft ?? initialDraft;
  const { discardSheet, disableGuard } = useDiscardGuard(editedDraft !== null || source.kind === 'scan');
  const { saveDraft, isSaving } = useSaveDraft(source, disableGuard);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useAndroidBack(stepIndex > 0 ? showPreviousStep : null);

  function finishEditing(): void {
    if (findBlockingCell(draft) === null) return saveDraft(draft);
    // The details step changed the card from 9 holes to 18.
    showToast({ message: 'Add the pars of the back nine first.', tone: 'warning' });
    setStepIndex(0);
  }

  const stepProps = {
    draft,
    photos,
    header: (
      <ScreenHeader
        title={TITLES[source.kind]}
        subtitle={`Step ${stepIndex + 1} of ${steps.length}`}
        leading={
          stepIndex > 0 ? (
            <IconButton icon={ChevronLeft} label="Back" onPress={showPreviousStep} />
          ) : undefined
        }
      />
    ),
    finishButton:
      stepIndex === steps.length - 1
        ? { label: 'Save card', isLoading: isSaving, onPress: finishEditing }
        : { label: 'Continue', onPress: () => setStepIndex(stepIndex + 1) },
    onChange: (changes: Partial<CourseDraft>) =>
      setEditedDraft((current) => ({ ...(current ?? initialDraft), ...changes })),
  };
  const isBlank = source.kind === 'blank';
  return (
    <>
      {steps[stepIndex] === 'details' && (
        <DetailsStep
          {...stepProps}
          message={isBlank ? 'A name and pars are enough to play.' : 'Save it and it’s ready to play.'}
        />
      )}
      {steps[stepIndex] === 'holes' && <HolesStep {...stepProps} />}
      {steps[stepIndex] === 'tees' && <TeesStep {...stepProps} />}
      {discardSheet}
    </>
  );
}
