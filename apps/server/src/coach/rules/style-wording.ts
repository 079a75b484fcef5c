import type { CoachStyle } from '@golf/domain/profile';

import type { ChatRequest } from '../chat-request.ts';

/** The headings and connecting sentences inside an answer. None holds a figure or advice. */
interface StyleWording {
  causesHeading: string;
  keysHeading: string;
  checkHeading: string;
  adviceHeading: string;
  tacticsHeading: string;
  /** Precedes what the golfer's history says about a topic. */
  findingOpening: string;
  /** Opens an answer from the golfer's records. */
  recordOpening: string;
  /** Opens an answer about a rule, a term or the app. */
  referenceOpening: string;
  tournamentOpening: string;
  /** Precedes the name of the second priority. */
  nextPriorityOpening: string;
  detailRequest: string;
  planClosing: string;
}

const WORDINGS: Record<CoachStyle, StyleWording> = {
  loose: {
    causesHeading: 'The usual suspects',
    keysHeading: 'The gist',
    checkHeading: 'Have a quick look',
    adviceHeading: 'Give this a go',
    tacticsHeading: 'On the day, keep it easy',
    findingOpening: 'Rings a bell, too.',
    recordOpening: 'Let’s have a peek.',
    referenceOpening: 'Sure, here’s the deal.',
    tournamentOpening: 'Ooh, the big one.',
    nextPriorityOpening: 'When you feel like a change, there’s',
    detailRequest: 'Tell me what the bad ones do and we’ll dig in.',
    planClosing: 'Put some music on and enjoy it.',
  },
  analytical: {
    causesHeading: 'Likely causes',
    keysHeading: 'Key variables',
    checkHeading: 'Test',
    adviceHeading: 'Adjustment',
    tacticsHeading: 'On the day, by priority',
    findingOpening: 'Your data agrees.',
    recordOpening: 'Here is what your records show.',
    referenceOpening: 'The facts are these.',
    tournamentOpening: 'We work back from the date.',
    nextPriorityOpening: 'Second in the ranking is',
    detailRequest: 'Describe your usual miss and I can narrow it down.',
    planClosing: 'Score each drill, so that we have something to compare.',
  },
  edgy: {
    causesHeading: 'Pick your crime',
    keysHeading: 'Not optional',
    checkHeading: 'Catch yourself at it',
    adviceHeading: 'Now do this',
    tacticsHeading: 'On the day, no heroics',
    findingOpening: 'And I have receipts.',
    recordOpening: 'You asked. I don’t sugarcoat.',
    referenceOpening: 'Short version. Remember it.',
    tournamentOpening: 'The clock is ticking.',
    nextPriorityOpening: 'Don’t relax. Next on the list is',
    detailRequest: 'Want more than that? Name your miss.',
    planClosing: 'I’ll know if you quit halfway.',
  },
  encouraging: {
    causesHeading: 'Likely causes, all fixable',
    keysHeading: 'What will help you most',
    checkHeading: 'See for yourself',
    adviceHeading: 'Your next small step',
    tacticsHeading: 'On the day, trust yourself',
    findingOpening: 'That fits what I’ve seen.',
    recordOpening: 'Let’s look at it together.',
    referenceOpening: 'I’m glad you asked.',
    tournamentOpening: 'You have something to look forward to!',
    nextPriorityOpening: 'Once that feels better, we’ll move on to',
    detailRequest: 'Tell me your usual miss and we’ll work it out together.',
    planClosing: 'However it goes, showing up is what counts.',
  },
};

export function getWording({ golfer }: ChatRequest): StyleWording {
  return WORDINGS[golfer.profile.coachStyle];
}
