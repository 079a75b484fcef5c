import type { CourseCard } from '@golf/domain/courses';
import {
  changeDraftCourse,
  createRepeatDraft,
  createRoundDraft,
  roundType,
  sortNewestFirst,
  type DraftContext,
  type Round,
} from '@golf/domain/rounds';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../services/services.ts';
import { useDocuments } from '../../sync/hooks.ts';
import { useCourseCards } from '../courses/use-course-cards.ts';
import { useFriends } from '../friends/use-friends.ts';
import { useHandicapIndex } from '../handicap/use-handicap-index.ts';
import { useProfile } from '../profile/use-profile.ts';

interface RoundDraft {
  /** Null until a course is chosen. */
  draft: Round | null;
  /** Whether the golfer has added or changed partners or games. */
  hasGroupEdits: boolean;
  setDraft(draft: Round): void;
  selectCard(card: CourseCard): void;
}

/** Starts from the route's `repeatRoundId` or `courseCardId` and `teeSetId`, otherwise from the course played last. */
export function useRoundDraft(): RoundDraft {
  const { clock, createId } = useServices();
  const { courseCardId, teeSetId, repeatRoundId } = useLocalSearchParams<{
    courseCardId?: string;
    teeSetId?: string;
    repeatRoundId?: string;
  }>();
  const { id: userId, displayName } = useProfile();
  const organizer = { userId, name: displayName, handicapIndex: useHandicapIndex() };
  const rounds = useDocuments(roundType);
  const cards = useCourseCards();
  const friendIds = useFriends().map((friend) => friend.userId);
  const createContext = (): DraftContext => ({ organizer, now: clock.getNow(), createId });

  function createSoloDraft(card: CourseCard): Round {
    const round = createRoundDraft(card, rounds, createContext());
    const teeSet = card.course.teeSets.find(({ id }) => id === teeSetId);
    if (!teeSet) return round;
    return { ...round, players: round.players.map((player) => ({ ...player, teeSetId: teeSet.id })) };
  }

  const [initialDraft] = useState(() => {
    const repeatedRound = rounds.find(({ id }) => id === repeatRoundId);
    const cardId = courseCardId ?? (repeatedRound ?? sortNewestFirst(rounds)[0])?.courseCardId;
    const card = cards.find(({ id }) => id === cardId);
    if (!repeatedRound) return card ? createSoloDraft(card) : null;
    const repeatDraft = createRepeatDraft(repeatedRound, friendIds, createContext());
    return card ? changeDraftCourse(repeatDraft, card) : repeatDraft;
  });
  const [draft, setDraft] = useState(initialDraft);

  return {
    draft,
    hasGroupEdits: draft !== null && draft !== initialDraft && draft.players.length + draft.games.length > 1,
    setDraft,
    selectCard: (card) => setDraft(draft ? changeDraftCourse(draft, card) : createSoloDraft(card)),
  };
}
