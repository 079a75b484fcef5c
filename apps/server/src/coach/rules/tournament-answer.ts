import { countCalendarDays, formatDate, getItemAt, toCalendarDate } from '@golf/domain/primitives';
import {
  computePrepSchedule,
  COURSE_FEATURES,
  listUpcomingTournaments,
  PREP_PHASE_TEXTS,
} from '@golf/domain/tournaments';

import { joinParagraphs, type ChatReply } from '../chat-request.ts';
import { listInjuryEvidence, listRoundEvidence } from '../evidence.ts';
import type { Question } from '../language/question.ts';
import { answerAboutNextRound, formatRoundTactics, ROUND_SUGGESTIONS } from './round-answers.ts';
import { getWording } from './style-wording.ts';
import { getClosingLine } from './topic-answer.ts';

/** The server's date can differ from the golfer's by a day, so a shorter countdown is not shown. */
const MIN_COUNTDOWN_DAY_COUNT = 3;

/** Discusses the saved tournament that `question` names, or else the soonest one. */
export function answerAboutTournament(question: Question): ChatReply {
  const { golfer, text, constraints } = question;
  const today = toCalendarDate(golfer.now);
  const tournaments = listUpcomingTournaments(golfer.tournaments, today);
  const tournament =
    tournaments.find(({ name }) => text.toLowerCase().includes(name.toLowerCase())) ?? tournaments[0];
  if (!tournament) {
    const reply = answerAboutNextRound(question);
    return {
      ...reply,
      text: joinParagraphs(
        'You have no upcoming tournament saved. Add it for a day-by-day schedule.',
        reply.text,
      ),
      link: { label: 'Plan for a tournament', path: '/tournaments' },
    };
  }

  const daysToGo = countCalendarDays(today, tournament.date);
  const countdown = daysToGo >= MIN_COUNTDOWN_DAY_COUNT ? `, in about ${daysToGo} days` : '';
  const { phase } = getItemAt(computePrepSchedule(tournament, [], today).days, 0);
  const { label, purpose } = PREP_PHASE_TEXTS[phase];
  return {
    text: joinParagraphs(
      `${getWording(question).tournamentOpening} **${tournament.name.replaceAll('*', '')}** is on ${formatDate(tournament.date, 'short')}${countdown}.`,
      `Your preparation is at **${label}**. ${purpose}`,
      tournament.features.map((featureId) => COURSE_FEATURES[featureId].reason).join(' '),
      formatRoundTactics(question),
      constraints.limitations.length > 0 && getClosingLine(question, 'priority'),
    ),
    evidence: [...listRoundEvidence(golfer), ...listInjuryEvidence(constraints.limitations)],
    link: { label: 'Open your schedule', path: `/tournaments/${tournament.id}` },
    suggestions: ROUND_SUGGESTIONS,
  };
}
