import type { QuestionContent } from '../question.ts';

export const PARTNERS_QUESTIONS: QuestionContent[] = [
  {
    id: 'who-tees-off-next',
    title: 'Who tees off next?',
    scenario:
      'In foursomes (alternate shot), you teed off on the 1st and also holed the putt. Who tees off on the 2nd?',
    choices: [
      'Either of you, as your side prefers',
      'You do, since you finished the last hole',
      'Your partner, as tee shots alternate',
    ],
    correctIndex: 2,
    explanation: 'Partners take turns teeing off, whoever holed out on the hole before.',
    ruleNumber: '22.3',
  },
  {
    id: 'foursomes-out-of-bounds',
    title: 'Foursomes out of bounds',
    scenario: 'In foursomes (alternate shot), you drive out of bounds. Who plays the next shot from the tee?',
    choices: ['Your partner', 'Either of you', 'You do'],
    correctIndex: 0,
    explanation: 'Penalty strokes don’t change whose turn it is.',
    ruleNumber: '22.3',
  },
  {
    id: 'air-shot-in-foursomes',
    title: 'An air shot in foursomes',
    scenario:
      'In foursomes (alternate shot), you try to hit the ball and miss it completely. Who plays next?',
    choices: [
      'You do, as the ball hasn’t moved',
      'Your partner, as the miss counts',
      'You do, with one penalty stroke added',
    ],
    correctIndex: 1,
    explanation: 'A real attempt to hit the ball is a stroke, so the turn passes.',
    ruleNumber: '22.3',
  },
  {
    id: 'twice-in-a-row',
    title: 'Twice in a row',
    formOfPlay: 'matchPlay',
    scenario:
      'In a foursomes match, you lag a putt close and tap it in yourself, with no concession. What is the ruling?',
    choices: [
      'Your partner replays it for free',
      'It counts, plus one penalty stroke',
      'Your side loses the hole',
    ],
    correctIndex: 2,
    explanation:
      'Playing in the wrong order costs the hole in a match. Even a tap-in is your partner’s to make.',
    ruleNumber: '22.3',
  },
  {
    id: 'foursomes-provisional',
    title: 'A foursomes provisional',
    scenario: 'In foursomes (alternate shot), your drive may be lost. Who plays the provisional ball?',
    choices: ['Your partner', 'You do', 'Either of you'],
    correctIndex: 0,
    explanation: 'A provisional is played by the partner whose turn is next.',
    ruleNumber: '22.3',
  },
  {
    id: 'sharing-clubs',
    title: 'Sharing clubs',
    scenario: 'May foursomes partners play out of each other’s bags?',
    choices: [
      'Only if they have 14 clubs or fewer between them',
      'No, clubs may never be shared',
      'Yes, with up to 14 clubs in each of the bags',
    ],
    correctIndex: 0,
    explanation: 'Partners may share clubs only if together they have no more than 14.',
    ruleNumber: '22.5',
  },
  {
    id: 'late-partner',
    title: 'A late partner',
    scenario: 'Your four-ball partner is stuck in traffic at your starting time. What may you do?',
    choices: [
      'Nothing, as both must start together',
      'Start alone, but they miss the whole round',
      'Start alone, and they can join you between holes',
    ],
    correctIndex: 2,
    explanation: 'One partner may represent the side. The other may join before play of a hole begins.',
    ruleNumber: '23.4',
  },
  {
    id: 'partner-putts-first',
    title: 'Who putts first?',
    formOfPlay: 'matchPlay',
    scenario:
      'In a four-ball match, your ball is farthest from the hole. May your partner, who is closer, putt first?',
    choices: [
      'No, they could cancel that stroke',
      'Only if your opponents agree to it',
      'Yes, your side may play in either order',
    ],
    correctIndex: 2,
    explanation: 'When it is either partner’s turn, the side may play in whichever order it likes.',
    ruleNumber: '23.6',
  },
  {
    id: 'advice-from-a-partner',
    title: 'Advice from a partner',
    scenario:
      'In a four-ball, you ask your partner which club they hit and how your putt breaks. Is that allowed?',
    choices: [
      'Yes, both questions are fine',
      'Only the question about the putt',
      'No, only a caddie may advise you',
    ],
    correctIndex: 0,
    explanation: 'Partners may advise and help each other in any way that a caddie could.',
    ruleNumber: '23.5a',
  },
  {
    id: 'read-from-behind',
    title: 'A read from behind',
    scenario:
      'In a four-ball, may you stand right behind your partner, on their line, while they putt so that you can learn the break?',
    choices: [
      'Yes, if you stay silent',
      'Yes, if your ball is on the same line',
      'No, not during their stroke',
    ],
    correctIndex: 2,
    explanation:
      'Watching from behind your partner’s ball to learn about your own putt is a breach. Step in after the stroke.',
    ruleNumber: '23.8',
  },
  {
    id: 'partners-wrong-ball',
    title: 'Partner’s wrong ball',
    formOfPlay: 'matchPlay',
    scenario:
      'In a four-ball match, your partner plays a stray ball from the rough by mistake. What happens?',
    choices: [
      'Your side loses the hole on the spot',
      'Only your partner is out of the hole',
      'Your partner adds two strokes and plays on',
    ],
    correctIndex: 1,
    explanation: 'Your partner’s score can’t count on that hole, but you play on with no penalty.',
    ruleNumber: '23.9a',
  },
  {
    id: 'whose-score-was-it',
    title: 'Whose score was it?',
    formOfPlay: 'strokePlay',
    scenario:
      'A four-ball card shows the right better-ball score on a hole, but not which partner made it. It is returned that way. What happens?',
    choices: ['The side adds two strokes', 'Nothing, as the score is right', 'The side is disqualified'],
    correctIndex: 2,
    explanation: 'Each counting score must be clearly identified as one partner’s.',
    ruleNumber: '23.2b',
  },
  {
    id: 'showing-the-line',
    title: 'Showing the line',
    formOfPlay: 'matchPlay',
    scenario:
      'In a four-ball match, your putt is conceded. May you still putt it to show your partner the line?',
    choices: [
      'Yes, since the stroke no longer counts',
      'No, not when doing so would help your partner',
      'Yes, if you tell your opponents first',
    ],
    correctIndex: 1,
    explanation: 'After your next stroke is conceded, you may not play on if that would help your partner.',
    ruleNumber: '23.6',
  },
];
