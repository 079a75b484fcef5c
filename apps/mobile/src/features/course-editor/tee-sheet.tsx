import {
  addTee,
  addWomensTee,
  COMMON_TEE_NAMES,
  createTeeFormSchema,
  createTeeFormValues,
  hasSharedPars,
  removeTee,
  separatePars,
  UNRATED_TEE,
  updateTee,
  type CourseDraft,
  type RatingField,
  type TeeDetails,
} from '@golf/domain/course-drafts';
import { isWomensTee, MAX_TEE_COUNT } from '@golf/domain/courses';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '../../services/services.ts';
import {
  Button,
  Column,
  createFormResolver,
  FormTextField,
  ListCard,
  ListRow,
  Row,
  Sheet,
  Text,
  useToast,
} from '../../ui/index.ts';

interface TeeSheetProps {
  draft: CourseDraft;
  /** The tee to edit. The index after the last adds one. */
  teeIndex: number;
  /** `teeIndex` is the tee to show next. */
  onSave(draft: CourseDraft, teeIndex: number): void;
  onClose(): void;
}

export function TeeSheet({ draft, teeIndex, onSave, onClose }: TeeSheetProps): ReactNode {
  const { createId } = useServices();
  const showToast = useToast();
  const tee = draft.tees[teeIndex];
  const unusedName = COMMON_TEE_NAMES.find((name) => !draft.tees.some((other) => other.name === name)) ?? '';
  const [areNinesShown, setAreNinesShown] = useState(Boolean(tee?.frontNineRating ?? tee?.backNineRating));
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: createFormResolver(createTeeFormSchema(draft.holeCount)),
    defaultValues: createTeeFormValues(tee ?? { ...UNRATED_TEE, name: unusedName }, draft.holeCount),
  });

  function applyDetails(details: TeeDetails): CourseDraft {
    return tee ? updateTee(draft, teeIndex, details) : addTee(draft, createId(), details);
  }
  const saveTee = handleSubmit((details) => onSave(applyDetails(details), teeIndex));
  const saveWithOwnPars = handleSubmit((details) =>
    onSave(separatePars(applyDetails(details), teeIndex), teeIndex),
  );
  const saveWithWomensTee = handleSubmit((details) =>
    onSave(addWomensTee(applyDetails(details), teeIndex, createId()), draft.tees.length),
  );

  function deleteTee(): void {
    onSave(removeTee(draft, teeIndex), 0);
    showToast({
      message: `${tee?.name} tees removed`,
      action: { label: 'Undo', onPress: () => onSave(draft, teeIndex) },
    });
  }

  function renderRating(field: RatingField, ratingLabel: string, slopeLabel: string): ReactNode {
    return (
      <Row align="flex-start">
        <Column flex={1}>
          <FormTextField
            control={control}
            name={`${field}.courseRating`}
            label={ratingLabel}
            keyboardType="decimal-pad"
            maxLength={6}
          />
        </Column>
        <Column flex={1}>
          <FormTextField
            control={control}
            name={`${field}.slopeRating`}
            label={slopeLabel}
            keyboardType="number-pad"
            maxLength={4}
          />
        </Column>
      </Row>
    );
  }

  const isEighteen = draft.holeCount === 18;
  const options = [
    isEighteen && !areNinesShown && { title: 'Add nine-hole ratings', onPress: () => setAreNinesShown(true) },
    tee &&
      !isWomensTee(tee) &&
      draft.tees.length < MAX_TEE_COUNT && {
        title: 'Add a women’s version',
        subtitle: 'Same distances, with its own pars and rating',
        onPress: saveWithWomensTee,
      },
    tee &&
      hasSharedPars(draft, teeIndex) && {
        title: 'Use separate pars and indexes',
        subtitle: 'They’re now shared with other tees',
        onPress: saveWithOwnPars,
      },
    tee && draft.tees.length > 1 && { title: 'Remove these tees', onPress: deleteTee },
  ].filter((option) => typeof option === 'object');

  const footer = (
    <Row gap={8}>
      <Button variant="secondary" label="Cancel" onPress={onClose} />
      <Button label={tee ? 'Save tees' : 'Add tees'} style={{ flex: 1 }} onPress={saveTee} />
    </Row>
  );
  return (
    <Sheet
      isOpen
      title={tee ? 'Tees and rating' : 'New tees'}
      footer={footer}
      onClose={() => (isDirty ? saveTee() : onClose())}
    >
      <FormTextField
        control={control}
        name="name"
        label="Tee name"
        autoCapitalize="words"
        selectTextOnFocus
      />
      {renderRating('rating', 'Course rating', 'Slope')}
      <Text variant="caption" color="textMuted">
        Optional, but a round needs them to count toward your handicap.
        {!isEighteen && ' Enter the 9-hole or the 18-hole rating, whichever the card shows.'}
      </Text>
      {isEighteen && areNinesShown && (
        <>
          {renderRating('frontNineRating', 'Front nine rating', 'Front nine slope')}
          {renderRating('backNineRating', 'Back nine rating', 'Back nine slope')}
        </>
      )}
      {options.length > 0 && (
        <ListCard>
          {options.map((option) => (
            <ListRow key={option.title} {...option} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
