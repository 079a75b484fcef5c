import type { QuestionContent } from '../question.ts';

export const SCORING_QUESTIONS: QuestionContent[] = [
  {
    id: 'signed-for-too-few',
    title: 'Signed for too few',
    formOfPlay: 'strokePlay',
    scenario:
      'You took five shots on a hole, with no penalties, but return a card that shows a 4. What happens?',
    choices: ['It is corrected with no penalty', 'It is corrected, plus two strokes', 'You are disqualified'],
    correctIndex: 2,
    explanation:
      'Returning a hole score lower than you took means disqualification, unless the gap is a penalty that you didn’t know about.',
    ruleNumber: '3.3b(3)',
  },
  {
    id: 'signed-for-too-many',
    title: 'Signed for too many',
    formOfPlay: 'strokePlay',
    scenario: 'You made a 4, but return a card that shows a 5 on that hole. What happens?',
    choices: ['You are disqualified', 'The 5 stands', 'It is corrected to 4'],
    correctIndex: 1,
    explanation: 'A hole score that is too high counts as returned.',
    ruleNumber: '3.3b(3)',
  },
  {
    id: 'bad-addition',
    title: 'Bad addition',
    formOfPlay: 'strokePlay',
    scenario: 'Every hole score on your card is right, but you total them as 84 instead of 85. What happens?',
    choices: ['You score 85, with no penalty', 'You are disqualified', 'You score 87, with the penalty'],
    correctIndex: 0,
    explanation: 'You answer for the hole scores only. Adding them up is the committee’s job.',
    ruleNumber: '3.3b(2)',
  },
  {
    id: 'penalty-you-didnt-know',
    title: 'A penalty you didn’t know',
    formOfPlay: 'strokePlay',
    scenario:
      'After returning your card, but before the competition closes, you learn that something you did was a one-stroke penalty. What happens?',
    choices: ['You are disqualified', 'That stroke and two more are added', 'That stroke is added'],
    correctIndex: 2,
    explanation:
      'If you didn’t know about the penalty when you returned the card, the committee just adds it to that hole.',
    ruleNumber: '3.3b(3)',
  },
  {
    id: 'gimme-in-a-medal',
    title: 'A gimme in a medal',
    formOfPlay: 'strokePlay',
    scenario:
      'You pick up a tiny putt that a friend calls good, then tee off on the next hole. What is the ruling?',
    choices: ['Count the putt and add two strokes', 'Count the putt as holed', 'You are disqualified'],
    correctIndex: 2,
    explanation:
      'In regular stroke play you must hole out. The mistake has to be fixed before you start another hole.',
    ruleNumber: '3.3c',
  },
  {
    id: 'no-handicap-on-the-card',
    title: 'No handicap on the card',
    formOfPlay: 'strokePlay',
    scenario:
      'In a net competition with no Local Rule about it, you return your card without your handicap on it. What happens?',
    choices: [
      'You have to play off scratch that day',
      'Nothing, because the committee applies it',
      'You are disqualified from the net prize',
    ],
    correctIndex: 1,
    explanation: 'Your card needn’t show a handicap. Working out your strokes is the committee’s job.',
    ruleNumber: '3.3b(4)',
  },
  {
    id: 'three-minutes-late',
    title: 'Three minutes late',
    formOfPlay: 'strokePlay',
    scenario:
      'You oversleep and reach the first tee, ready to play, three minutes after your starting time. Penalty?',
    choices: ['One stroke', 'Two strokes', 'Disqualification'],
    correctIndex: 1,
    explanation:
      'Up to five minutes late costs two strokes on your first hole. Any later is disqualification.',
    ruleNumber: '5.3a',
  },
  {
    id: 'morning-practice-round',
    title: 'A morning practice round',
    formOfPlay: 'strokePlay',
    scenario:
      'On the day of a competition, before your round, you play several holes of the course for practice. Penalty?',
    choices: ['Two strokes on your first hole', 'No penalty', 'Disqualification'],
    correctIndex: 2,
    explanation:
      'One practice stroke on the course costs two strokes, and a second disqualifies you. Putting or chipping near the first tee is allowed.',
    ruleNumber: '5.2b',
  },
  {
    id: 'playing-two-balls',
    title: 'Playing two balls',
    formOfPlay: 'strokePlay',
    scenario: 'Unsure of a Rule, you play two balls and score 5 with both. Must you tell the committee?',
    choices: [
      'Yes, or you are disqualified',
      'Yes, or you add two strokes',
      'No, since the scores are the same',
    ],
    correctIndex: 0,
    explanation: 'Whenever you play two balls, you must report it before returning your card.',
    ruleNumber: '20.1c(3)',
  },
  {
    id: 'lightning-horn',
    title: 'The lightning horn',
    scenario:
      'Play is suspended immediately for lightning, just as you stand over a tap-in. May you finish the hole?',
    choices: [
      'No, you must stop without another stroke',
      'Yes, if you are on the green',
      'Yes, if your whole group agrees',
    ],
    correctIndex: 0,
    explanation:
      'In an immediate suspension nobody may make another stroke. The penalty is disqualification.',
    ruleNumber: '5.7b(1)',
  },
  {
    id: 'you-see-lightning',
    title: 'You see lightning',
    scenario: 'You see lightning nearby, but no horn has sounded. May you stop playing?',
    choices: [
      'No, not until play is suspended',
      'Yes, then tell the committee',
      'Only once you finish the hole',
    ],
    correctIndex: 1,
    explanation:
      'You may stop whenever you reasonably believe there is danger from lightning. Report it as soon as you can.',
    ruleNumber: '5.7a',
  },
  {
    id: 'picking-up-in-stableford',
    title: 'Picking up in Stableford',
    formOfPlay: 'strokePlay',
    scenario: 'In a Stableford, you can no longer score a point on a hole, so you pick up. What happens?',
    choices: [
      'You lose a point from your total',
      'You are disqualified for not holing out',
      'You get zero points for the hole and play on',
    ],
    correctIndex: 2,
    explanation: 'You needn’t hole out in Stableford, and picking up keeps play moving.',
    ruleNumber: '21.1b',
  },
  {
    id: 'stableford-birdie',
    title: 'Stableford birdie',
    formOfPlay: 'strokePlay',
    scenario: 'In a standard Stableford against par, you make a net birdie. How many points is that?',
    choices: ['Two', 'Three', 'Four'],
    correctIndex: 1,
    explanation:
      'A bogey earns one point, a par two and a birdie three. Anything worse than bogey earns none.',
    ruleNumber: '21.1b',
  },
  {
    id: 'time-over-the-ball',
    title: 'Time over the ball',
    scenario:
      'It is your turn and nothing is in your way. Within how long do the Rules recommend that you play?',
    choices: ['40 seconds', '60 seconds', '90 seconds'],
    correctIndex: 0,
    explanation: 'Forty seconds is the recommended limit, and you should usually be quicker.',
    ruleNumber: '5.6b(1)',
  },
];
