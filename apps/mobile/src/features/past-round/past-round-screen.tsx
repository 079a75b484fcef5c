import { getCourseHoleCount, type CourseCard } from '@golf/domain/courses';
import { calendarDateSchema, toCalendarDate } from '@golf/domain/primitives';
import {
  addPastRound,
  deleteRound,
  isSameCourse,
  selectTeeSetId,
  type FinishedRound,
} from '@golf/domain/rounds';
import { selectTeeSet } from '@golf/domain/strategy';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  createFormResolver,
  EmptyState,
  ListCard,
  navigateBack,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  useDiscardGuard,
  useToast,
} from '../../ui/index.ts';
import { CoursePicker } from '../courses/course-picker.tsx';
import { useCourseCards } from '../courses/use-course-cards.ts';
import { useHandicapIndex } from '../handicap/use-handicap-index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { formatPastDate } from '../progress/format-past-date.ts';
import { RoundRow } from '../rounds/round-row.tsx';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { HoleEntry, type EnteredScores } from './hole-entry.tsx';
import { createTotalSchema } from './past-round-form.ts';
import { listPlayedHoles, RoundDetailFields, type RoundDetails } from './round-details.tsx';
import type { EnteredScore } from './score-keypad.tsx';
import { TotalHero } from './total-hero.tsx';

const TITLE = 'Add a past round';
const LISTED_ROUND_COUNT = 3;
const FOOTER_BUTTON_STYLE = { flex: 1, paddingHorizontal: 8 };

/** Defaults to all holes of `card`, from the tees last played there or else the middle tees. */
function createDetails(card: CourseCard, date: Date, finishedRounds: readonly FinishedRound[]): RoundDetails {
  const { teeSets } = card.course;
  const lastTeeSetId = finishedRounds.findLast(({ round }) => round.courseCardId === card.id)?.teeSet.id;
  const teeSet =
    teeSets.find(({ id }) => id === lastTeeSetId) ??
    selectTeeSet(card.course, selectTeeSetId(card.course, null));
  return { card, teeSet, layout: getCourseHoleCount(card.course) === 9 ? 'front' : 'full', date };
}

/** The latest rounds on `card`, so that the golfer does not add one twice. */
function CourseRounds({ card }: { card: CourseCard }): ReactNode {
  const latestRounds = useFinishedRounds()
    .filter(({ round }) => isSameCourse(round, { courseCardId: card.id, course: card.course }))
    .slice(-LISTED_ROUND_COUNT)
    .reverse();
  if (latestRounds.length === 0) return null;
  return (
    <>
      <SectionHeader title="Already saved here" />
      <ListCard>
        {latestRounds.map(({ round, player }) => (
          <RoundRow key={round.id} round={round} player={player} />
        ))}
      </ListCard>
    </>
  );
}

function PastRoundForm(): ReactNode {
  const { clock, createId } = useServices();
  const { displayName } = useProfile();
  const handicapIndex = useHandicapIndex();
  const finishedRounds = useFinishedRounds();
  const cards = useCourseCards();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const params = useLocalSearchParams<{ playedOn?: string; courseCardId?: string }>();
  const playedOn = calendarDateSchema.safeParse(params.playedOn).data;
  const initialDate = playedOn ? parseISO(`${playedOn}T12:00`) : subDays(clock.getNow(), 1);

  const [details, setDetails] = useState(() => {
    const initialCardId = params.courseCardId || finishedRounds.at(-1)?.round.courseCardId;
    const card = cards.find(({ id }) => id === initialCardId) ?? cards[0];
    return card && createDetails(card, initialDate, finishedRounds);
  });
  const [scores, setScores] = useState<EnteredScores>({});
  const [isEnteringHoles, setIsEnteringHoles] = useState(false);
  const [hasSavedRound, setHasSavedRound] = useState(false);
  const holes = details ? listPlayedHoles(details) : [];
  const par = sumBy(holes, (hole) => hole.par);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: createFormResolver(createTotalSchema(par, holes.length)),
    defaultValues: { totalStrokes: '' },
  });
  const hasUnsavedInput = formState.isDirty || Object.keys(scores).length > 0;
  const { discardSheet } = useDiscardGuard(hasUnsavedInput);

  /** The screen stays open on the same course, because golfers add several rounds at once. */
  function saveRound(
    { card, teeSet, date }: RoundDetails,
    totalStrokes: number | null,
    holeScores: EnteredScore[],
  ): void {
    const roundId = createId();
    const isSaved = enqueueMutation(addPastRound, {
      id: roundId,
      courseCardId: card.id,
      course: card.course,
      playedOn: toCalendarDate(date),
      startedAt: date.toISOString(),
      playOrder: holes.map((hole) => hole.holeNumber),
      player: { id: createId(), name: displayName, teeSetId: teeSet.id, handicapIndex },
      totalStrokes,
      holeScores,
    });
    if (!isSaved) return;
    showToast({
      message: `Round of ${formatPastDate(date, clock.getNow())} saved. Add another?`,
      action: { label: 'Undo', onPress: () => enqueueMutation(deleteRound, { roundId }) },
    });
    Keyboard.dismiss();
    reset();
    setScores({});
    setIsEnteringHoles(false);
    setHasSavedRound(true);
  }

  const coursePicker = (
    <CoursePicker
      selectedCardId={details?.card.id ?? null}
      onSelect={(card) => setDetails(createDetails(card, details?.date ?? initialDate, finishedRounds))}
    />
  );
  if (!details) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <EmptyState
          illustration="scorecard"
          title="Where did you play?"
          message="Add the course once. After that, each round takes seconds."
        />
        {coursePicker}
      </Screen>
    );
  }
  if (isEnteringHoles) {
    return (
      <>
        <HoleEntry
          details={details}
          handicapIndex={handicapIndex}
          scores={scores}
          onChange={setScores}
          onSave={(holeScores) => saveRound(details, null, holeScores)}
          onBack={() => setIsEnteringHoles(false)}
        />
        {discardSheet}
      </>
    );
  }

  const submitTotal = handleSubmit(({ totalStrokes }) => saveRound(details, totalStrokes, []));
  const primaryAction =
    hasSavedRound && !hasUnsavedInput
      ? { label: 'Done', onPress: navigateBack }
      : { label: 'Save round', onPress: submitTotal };
  const footer = (
    <Row gap={8} align="stretch">
      <Button
        variant="secondary"
        label="By hole"
        accessibilityLabel="Enter hole by hole"
        style={FOOTER_BUTTON_STYLE}
        onPress={() => setIsEnteringHoles(true)}
      />
      <Button {...primaryAction} style={FOOTER_BUTTON_STYLE} />
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title={TITLE} />} footer={footer}>
      <TotalHero control={control} par={par} holeCount={holes.length} />
      {coursePicker}
      <RoundDetailFields details={details} onChange={setDetails} />
      <CourseRounds card={details.card} />
      {discardSheet}
    </Screen>
  );
}

export function PastRoundScreen(): ReactNode {
  return (
    <MembersOnly title={TITLE}>
      <PastRoundForm />
    </MembersOnly>
  );
}
