import type { Reference } from './topic.ts';

const ROUND_LINK = { label: 'Set up a round', path: '/rounds/new' };

export const SCORING_REFERENCES: Reference[] = [
  {
    id: 'scoreTerms',
    question: 'What do birdie and bogey mean?',
    kind: 'reference',
    text: '**Par** is the score that an expert expects on a hole. A **birdie** is one under it and an **eagle** two under. A **bogey** is one over and a **double bogey** two over. A mulligan is a friendly do-over that the rules don’t allow.',
  },
  {
    id: 'goodScore',
    question: 'What is a good score?',
    kind: 'reference',
    text: 'Most new golfers shoot well over 100 for a season or more. **Breaking 100** is a real milestone, about 90 is bogey golf, and few golfers break 80 regularly. Among those who keep a handicap, men average in the mid teens and women in the high twenties. A scratch golfer plays off zero.',
    link: { label: 'See your handicap', path: '/handicap' },
  },
  {
    id: 'stableford',
    question: 'How does Stableford work?',
    kind: 'reference',
    text: 'Stableford gives points for your net score on each hole: **1** for bogey, **2** for par, **3** for birdie and **4** for eagle. Double bogey or worse scores nothing, so pick up and move on. About 36 points is playing to your handicap.',
    link: ROUND_LINK,
  },
  {
    id: 'matchPlay',
    question: 'How does match play work?',
    kind: 'reference',
    text: 'In **match play** you win, lose or tie each hole, so one disaster costs only one hole. A **Nassau** is three matches: front, back and overall. A **press** is a new bet to the end of the nine, started by the side that is down. In **Skins**, a tied hole carries over. In **Wolf**, players take turns choosing a partner or going alone. In all of them, keep the ball in play and expect your opponent to hole the putt.',
    link: ROUND_LINK,
  },
  {
    id: 'scramble',
    question: 'How does a scramble work?',
    kind: 'reference',
    text: 'In a **scramble** everyone hits, the team picks the best shot, and all play from there. Let the steadiest player go first so the others can swing freely. In **best ball** you each play your own ball and the lowest score counts. A **shamble** shares only the best drive. In **foursomes** partners alternate shots with one ball, and in **greensomes** they do so after both drive.',
    link: ROUND_LINK,
  },
  {
    id: 'courseRating',
    question: 'What are course rating and slope?',
    kind: 'reference',
    text: '**Course rating** is what a scratch golfer should score from those tees. **Slope** says how much harder they play for a bogey golfer, with 113 as standard. **Stroke index** ranks the holes where you receive handicap strokes, and your **net** score is your gross score minus those strokes.',
    link: { label: 'See your handicap', path: '/handicap' },
  },
];
