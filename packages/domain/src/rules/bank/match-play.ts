import type { QuestionContent } from '../question.ts';

export const MATCH_PLAY_QUESTIONS: QuestionContent[] = [
  {
    id: 'putting-after-a-gimme',
    title: 'Putting after a gimme',
    formOfPlay: 'matchPlay',
    scenario: 'Your opponent concedes your putt for a 4. You putt anyway and miss. What is your score?',
    choices: ['4', 'You lose the hole', '5'],
    correctIndex: 0,
    explanation:
      'A concession is final. It can’t be declined or withdrawn, so the hole was already complete for you.',
    ruleNumber: '3.2b(2)',
  },
  {
    id: 'taking-it-back',
    title: 'Taking it back',
    formOfPlay: 'matchPlay',
    scenario:
      'You say “that’s good,” then see that the putt is longer than you thought. May you withdraw the concession?',
    choices: ['Yes, if your opponent agrees', 'No, it is final', 'Yes, until the ball is lifted'],
    correctIndex: 1,
    explanation: 'There is no taking back a concession, even if you both want to. The putt counts as made.',
    ruleNumber: '3.2b(2)',
  },
  {
    id: 'out-of-turn',
    title: 'Out of turn',
    formOfPlay: 'matchPlay',
    scenario:
      'You are farther from the hole, but your opponent plays first without asking and hits it close. What may you do?',
    choices: [
      'Nothing, as ready golf is encouraged',
      'Cancel the shot and have it replayed in turn',
      'Claim the hole for playing out of turn',
    ],
    correctIndex: 1,
    explanation: 'There is no penalty, but you may promptly cancel the stroke.',
    ruleNumber: '6.4a(2)',
  },
  {
    id: 'wrong-count',
    title: 'The wrong count',
    formOfPlay: 'matchPlay',
    scenario:
      'Your opponent says they lie three when they lie four. You play your next shot before they correct it. What is the ruling?',
    choices: ['No penalty for an honest slip', 'They lose the hole', 'They add one stroke'],
    correctIndex: 1,
    explanation:
      'A wrong stroke count has to be corrected before you play or concede. Otherwise it costs the hole.',
    ruleNumber: '3.2d(1)',
  },
  {
    id: 'when-is-it-over',
    title: 'When is it over?',
    formOfPlay: 'matchPlay',
    scenario: 'In an 18-hole match, you win the 15th to go 4 up. What is the state of the match?',
    choices: ['You need one more tied hole', 'You have won 4 and 3', 'You have won 4 and 2'],
    correctIndex: 1,
    explanation: 'You are four ahead with three to play, so you can’t be caught and the match is over.',
    ruleNumber: '3.2a(3)',
  },
  {
    id: 'looking-the-other-way',
    title: 'Looking the other way',
    formOfPlay: 'matchPlay',
    scenario:
      'You see your opponent touch a bunker’s sand with a practice swing, and you choose to say nothing. Are you penalized?',
    choices: [
      'Yes, you both lose the hole',
      'Yes, you are both disqualified',
      'No, you are free to overlook the breach',
    ],
    correctIndex: 2,
    explanation:
      'In a match you may ignore an opponent’s breach. The two of you just can’t agree to ignore a Rule that you know applies.',
    ruleNumber: '3.2d(4)',
  },
  {
    id: 'private-deal',
    title: 'A private deal',
    formOfPlay: 'matchPlay',
    scenario:
      'You and your opponent agree to treat out of bounds as a free drop, knowing it’s against the Rules, and tee off. What is the ruling?',
    choices: [
      'You are both disqualified',
      'Whoever uses it loses that hole',
      'It is fine, since you both agreed',
    ],
    correctIndex: 0,
    explanation:
      'Players who agree to ignore a Rule they know applies, and start the round, are disqualified even if they never act on it.',
    ruleNumber: '1.3b(1)',
  },
  {
    id: 'good-good',
    title: 'Good, good?',
    formOfPlay: 'matchPlay',
    scenario: 'You both face awkward putts for par, and you agree to call the hole tied. Is that allowed?',
    choices: [
      'Yes, because the hole has been started',
      'No, one of you has to hole out',
      'Only if the putts are the same length',
    ],
    correctIndex: 0,
    explanation: 'Players may agree to tie a hole after at least one of them has made a stroke on it.',
    ruleNumber: '3.2a(2)',
  },
  {
    id: 'forgotten-stroke',
    title: 'A forgotten stroke',
    formOfPlay: 'matchPlay',
    scenario:
      'You agree that the 4th was tied. On the 7th, you realize that you had a handicap stroke there. What happens?',
    choices: ['The tie stands', 'You use the stroke on the 7th', 'The 4th becomes your hole'],
    correctIndex: 0,
    explanation:
      'Each player has to know where they get strokes. The agreed result stands once either of you tees off on the next hole.',
    ruleNumber: '3.2c(2)',
  },
  {
    id: 'too-high-a-handicap',
    title: 'Too high a handicap',
    formOfPlay: 'matchPlay',
    scenario:
      'Your opponent declares a handicap of 16 rather than 14 and gets two extra strokes. It comes out on the 5th. What is the ruling?',
    choices: ['The strokes are simply corrected', 'They lose two holes', 'They are disqualified'],
    correctIndex: 2,
    explanation:
      'A handicap declared too high, which changes the strokes and isn’t corrected before you play, means disqualification.',
    ruleNumber: '3.2c(1)',
  },
  {
    id: 'two-balls-in-a-match',
    title: 'Two balls in a match',
    formOfPlay: 'matchPlay',
    scenario:
      'You are unsure whether you get relief, and there is no referee. May you play two balls and ask later?',
    choices: [
      'Yes, and the lower score will count',
      'No, that option exists only in stroke play',
      'Yes, if you say which should count',
    ],
    correctIndex: 1,
    explanation:
      'In a match, you either agree on the ruling with your opponent, or play on and request one in time.',
    ruleNumber: '20.1b(4)',
  },
  {
    id: 'warm-up-on-the-course',
    title: 'A warm-up on the course',
    formOfPlay: 'matchPlay',
    scenario:
      'Your match is at two o’clock. No Local Rule applies. May you play a few holes of the same course that morning?',
    choices: ['Only if your opponent agrees', 'No, you would be disqualified', 'Yes, with no restriction'],
    correctIndex: 2,
    explanation: 'Practice on the course before a round is allowed in match play.',
    ruleNumber: '5.2a',
  },
  {
    id: 'tied-after-18',
    title: 'Tied after 18',
    formOfPlay: 'matchPlay',
    scenario:
      'Your knockout match is tied after 18 holes, and the committee has set no special terms. How is it decided?',
    choices: [
      'By the better score on the back nine',
      'By total strokes over three more holes',
      'By playing on until someone wins an extra hole',
    ],
    correctIndex: 2,
    explanation: 'The match is extended one hole at a time, in the same order as the round.',
    ruleNumber: '3.2a(4)',
  },
  {
    id: 'claim-on-the-next-hole',
    title: 'A claim on the next hole',
    formOfPlay: 'matchPlay',
    scenario:
      'You saw your opponent breach a Rule on the 8th. You ask for a ruling after you both tee off on the 9th. What happens?',
    choices: [
      'The penalty moves to the 9th hole',
      'The 8th hole is awarded to you',
      'It’s too late, so the result stands',
    ],
    correctIndex: 2,
    explanation: 'If you knew the facts, you had to ask before either player started the next hole.',
    ruleNumber: '20.1b(2)',
  },
];
