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
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '../../services/services.ts';
import {
  Button,
  Card,
  Chip,
  ColorSchemeContext,
  Column,
  createFormResolver,
  FONT_FAMILIES,
  FormTextField,
  Row,
  Sheet,
  Text,
  useTheme,
  useToast,
} from '../../ui/index.ts';
import { TeeMarker } from '../courses/tee-marker.tsx';

const NUMERAL_FIELD_PROPS = {
  placeholder: '–',
  maxFontSizeMultiplier: 1.2,
  style: { fontFamily: FONT_FAMILIES.display, fontSize: 26 },
};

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
  const { colorScheme } = useTheme();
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
  const teeName = useWatch({ control, name: 'name' });
  const fieldProps = { control, keyboardAppearance: colorScheme };

  function applyDetails(details: TeeDetails): CourseDraft {
    return tee ? updateTee(draft, teeIndex, details) : addTee(draft, createId(), details);
  }
  const saveTee = handleSubmit((details) => onSave(applyDetails(details), teeIndex));
  const saveWithOwnPars = handleSubmit((details) => {
    onSave(separatePars(applyDetails(details), teeIndex), teeIndex);
    showToast({ message: `${details.name} tees now have their own pars and indexes.` });
  });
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
            {...fieldProps}
            {...NUMERAL_FIELD_PROPS}
            name={`${field}.courseRating`}
            label={ratingLabel}
            keyboardType="decimal-pad"
            maxLength={6}
          />
        </Column>
        <Column flex={1}>
          <FormTextField
            {...fieldProps}
            {...NUMERAL_FIELD_PROPS}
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
      <Card variant="hero" style={{ padding: 14 }}>
        <ColorSchemeContext value="dark">
          <Row align="flex-start">
            <TeeMarker teeName={teeName} size={54} />
            <Column flex={1}>
              <FormTextField
                {...fieldProps}
                name="name"
                label="Tee name"
                isLabelHidden
                placeholder="Tee name"
                autoCapitalize="words"
                selectTextOnFocus
                maxFontSizeMultiplier={1.2}
                style={{ fontFamily: FONT_FAMILIES.display, fontSize: 22 }}
              />
            </Column>
          </Row>
          {renderRating('rating', 'Course rating', 'Slope')}
          {isEighteen && areNinesShown && (
            <>
              {renderRating('frontNineRating', 'Front nine rating', 'Front nine slope')}
              {renderRating('backNineRating', 'Back nine rating', 'Back nine slope')}
            </>
          )}
          <Text variant="caption" color="onHeroMuted">
            Optional, but a round needs them to count toward your handicap.
            {!isEighteen && ' Enter the 9-hole or the 18-hole rating, whichever the card shows.'}
          </Text>
        </ColorSchemeContext>
      </Card>
      <Row canWrap gap={8}>
        {isEighteen && !areNinesShown && (
          <Chip icon={Plus} label="Nine-hole ratings" onPress={() => setAreNinesShown(true)} />
        )}
        {tee && hasSharedPars(draft, teeIndex) && (
          <Chip icon={Split} label="Own pars" onPress={saveWithOwnPars} />
        )}
        {tee && !isWomensTee(tee) && draft.tees.length < MAX_TEE_COUNT && (
          <Chip icon={Plus} label="Women’s version" onPress={saveWithWomensTee} />
        )}
        {tee && draft.tees.length > 1 && <Chip icon={Trash} label="Remove" onPress={deleteTee} />}
      </Row>
    </Sheet>
  );
}
