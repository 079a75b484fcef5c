import { choosePracticeLocation } from '@golf/domain/practice';
import { addCalendarDays, getItemAt, toCalendarDate } from '@golf/domain/primitives';
import {
  saveTournament,
  tournamentEntrySchema,
  tournamentType,
  type Tournament,
  type TournamentEntry,
} from '@golf/domain/tournaments';
import { uniq } from 'es-toolkit/array/uniq';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '../../services/services.ts';
import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  Column,
  createFormResolver,
  IconButton,
  navigateBack,
  ProgressBar,
  Screen,
  ScreenHeader,
  Text,
  useAndroidBack,
  useDiscardGuard,
} from '../../ui/index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { CourseStep } from './form/course-step.tsx';
import { EventStep } from './form/event-step.tsx';
import { FeaturesStep } from './form/features-step.tsx';
import { HolesStep } from './form/holes-step.tsx';
import { PracticeStep } from './form/practice-step.tsx';
import type { StepProps } from './form/step-props.ts';

const DEFAULT_LEAD_DAY_COUNT = 21;

interface Step {
  question: string;
  hint: string;
  /** The fields that must be valid before the next step. */
  fieldNames: (keyof TournamentEntry)[];
  Fields(props: StepProps): ReactNode;
}

const STEPS: Step[] = [
  {
    question: 'What are you playing in?',
    hint: 'We plan backwards from the day.',
    fieldNames: ['name', 'date'],
    Fields: EventStep,
  },
  {
    question: 'Which course?',
    hint: 'Optional. With its card, rehearsals name your clubs.',
    fieldNames: ['courseCardId'],
    Fields: CourseStep,
  },
  {
    question: 'What is the course like?',
    hint: 'Each one you pick shapes your practice.',
    fieldNames: ['features'],
    Fields: FeaturesStep,
  },
  {
    question: 'Any holes you dread?',
    hint: 'You’ll rehearse them until they feel familiar.',
    fieldNames: ['dreadedHoles'],
    Fields: HolesStep,
  },
  {
    question: 'How can you practice?',
    hint: 'Rest days are built in, and your injuries always apply.',
    fieldNames: ['practiceLocations'],
    Fields: PracticeStep,
  },
];

function useInitialEntry(tournament: Tournament | null): TournamentEntry {
  const { clock, createId } = useServices();
  const { practiceMinutes, practiceLocation } = useProfile();
  const [entry] = useState((): TournamentEntry => {
    const savedOn = toCalendarDate(clock.getNow());
    if (tournament) return { ...tournament, savedOn };
    return {
      id: createId(),
      name: '',
      date: addCalendarDays(savedOn, DEFAULT_LEAD_DAY_COUNT),
      courseCardId: null,
      teeSetId: null,
      features: [],
      dreadedHoles: [],
      practiceMinutes,
      practiceLocations: uniq([
        practiceLocation,
        choosePracticeLocation('putting', practiceLocation),
        'range',
      ]),
      savedOn,
    };
  });
  return entry;
}

function TournamentForm({ title, tournament }: { title: string; tournament: Tournament | null }): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const { control, trigger, handleSubmit, formState } = useForm({
    resolver: createFormResolver(tournamentEntrySchema),
    defaultValues: useInitialEntry(tournament),
    mode: 'onChange',
  });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);
  const { question, hint, fieldNames, Fields } = getItemAt(STEPS, stepIndex);
  const isLastStep = stepIndex === STEPS.length - 1;
  const goBack = (): void => (stepIndex > 0 ? setStepIndex(stepIndex - 1) : navigateBack());
  useAndroidBack(stepIndex > 0 ? goBack : null);

  function saveEntry(entry: TournamentEntry): void {
    if (!enqueueMutation(saveTournament, entry)) return;
    disableGuard();
    router.dismissTo(`/tournaments/${entry.id}`);
  }

  async function advanceStep(): Promise<void> {
    if (isLastStep) await handleSubmit(saveEntry)();
    else if (await trigger(fieldNames)) setStepIndex(stepIndex + 1);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={`${stepIndex + 1} of ${STEPS.length}`}
          leading={<IconButton icon={ChevronLeft} label="Back" onPress={goBack} />}
        />
      }
      footer={<Button label={isLastStep ? 'Build my plan' : 'Continue'} onPress={() => void advanceStep()} />}
      contentKey={question}
    >
      <ProgressBar label="Set-up progress" height={5} fraction={(stepIndex + 1) / STEPS.length} />
      <Column gap={4} style={{ marginVertical: 6 }}>
        <Text role="heading" variant="title">
          {question}
        </Text>
        <Text color="textMuted">{hint}</Text>
      </Column>
      <Fields control={control} />
      {discardSheet}
    </Screen>
  );
}

/** Adds a tournament, or edits the one that the `tournamentId` parameter names. */
export function TournamentFormScreen(): ReactNode {
  const tournament = useDocument(
    tournamentType,
    useLocalSearchParams<{ tournamentId?: string }>().tournamentId ?? '',
  );
  const title = tournament ? 'Edit tournament' : 'New tournament';
  return (
    <MembersOnly title={title}>
      <TournamentForm title={title} tournament={tournament} />
    </MembersOnly>
  );
}
