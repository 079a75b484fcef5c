import type { QuestionContent } from '../question.ts';

export const TEEING_QUESTIONS: QuestionContent[] = [
  {
    id: 'knocked-off-the-tee',
    title: 'Knocked off the tee',
    scenario:
      'Before your first stroke on a hole, you waggle your driver and tip the ball off its tee. What now?',
    choices: [
      'Tee it up again, still hitting your first',
      'Tee it up again and add one stroke',
      'Play it as it lies, hitting two',
    ],
    correctIndex: 0,
    explanation:
      'Your ball isn’t in play until you make a stroke at it, and a waggle is not a stroke. Tee it up anywhere in the teeing area.',
    ruleNumber: '6.2b(5)',
  },
  {
    id: 'ahead-of-the-markers',
    title: 'Ahead of the markers',
    formOfPlay: 'strokePlay',
    scenario: 'You drive from a pace in front of the tee markers. What is the ruling?',
    choices: [
      'Two strokes, and carry on with the ball that you just drove',
      'Two strokes, and start the hole again from inside the teeing area',
      'No penalty if you replay it right away',
    ],
    correctIndex: 1,
    explanation:
      'The drive doesn’t count. Add two strokes and start the hole properly before you tee off on the next, or you are disqualified.',
    ruleNumber: '6.1b(2)',
  },
  {
    id: 'your-opponents-head-start',
    title: 'Your opponent’s head start',
    formOfPlay: 'matchPlay',
    scenario: 'Your opponent tees up in front of the markers and hits the green. What can you do?',
    choices: [
      'Claim the hole before you tee off',
      'Add two strokes to their score for the hole',
      'Cancel the shot and have it replayed',
    ],
    correctIndex: 2,
    explanation:
      'There is no penalty in a match. You may cancel the stroke, promptly and before either of you plays again, or let it stand.',
    ruleNumber: '6.1b(1)',
  },
  {
    id: 'feet-outside-the-markers',
    title: 'Feet outside the markers',
    scenario:
      'Your ball is teed just inside a marker, so both your feet are outside the teeing area. May you play?',
    choices: [
      'No, both feet have to be inside',
      'No, at least one foot has to be inside',
      'Yes, only the ball has to be inside',
    ],
    correctIndex: 2,
    explanation: 'Only the ball’s position matters. You may stand wherever you like.',
    ruleNumber: '6.2b(1)',
  },
  {
    id: 'marker-in-the-way',
    title: 'Marker in the way',
    formOfPlay: 'strokePlay',
    scenario:
      'A tee marker is right where you want to stand. You pull it out, drive, and put it back afterward. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'Tee markers must stay put for anyone playing from that teeing area. Moving one to improve your stance costs two strokes, or the hole in a match.',
    ruleNumber: '6.2b(4)',
  },
  {
    id: 'miss-on-the-tee',
    title: 'A miss on the tee',
    scenario:
      'You swing at your tee shot and miss. You push the tee lower and hit the ball. How many strokes is that?',
    choices: ['One', 'Two', 'Three'],
    correctIndex: 1,
    explanation:
      'The miss counts. While the ball is still in the teeing area you may move it or tee it again for free.',
    ruleNumber: '6.2b(6)',
  },
  {
    id: 'bump-behind-the-tee',
    title: 'A bump behind the tee',
    scenario: 'On the tee, you tread down a bump just behind your ball. Is that allowed?',
    choices: [
      'Yes, you may alter the ground there',
      'No, it improves your area of swing',
      'Only before you have teed up the ball',
    ],
    correctIndex: 0,
    explanation:
      'In the teeing area you may press down the ground, bend or pull grass, and clear away sand, soil and dew.',
    ruleNumber: '6.2b(3)',
  },
  {
    id: 'depth-of-the-teeing-area',
    title: 'Depth of the teeing area',
    scenario:
      'The turf between the markers is chewed up. How far behind their front edge may you tee your ball?',
    choices: ['One club-length', 'Two club-lengths', 'To the back of the mown tee'],
    correctIndex: 1,
    explanation:
      'The teeing area is defined as a rectangle two club-lengths deep, measured from the front of the markers.',
    ruleNumber: '6.2',
  },
  {
    id: 'ready-golf',
    title: 'Ready golf',
    formOfPlay: 'strokePlay',
    scenario: 'Another player has the honor but isn’t ready, so you tee off first to save time. Penalty?',
    choices: ['None, but they may cancel it', 'None, and the shot stands', 'One stroke'],
    correctIndex: 1,
    explanation:
      'Stroke play has no penalty for playing out of turn unless players agree to do it to give someone an advantage. Safe ready golf is encouraged.',
    ruleNumber: '6.4b(1)',
  },
  {
    id: 'back-where-you-started',
    title: 'Back where you started',
    scenario:
      'Your drive hits a tree and rebounds into the teeing area you just played from. May you tee it up?',
    choices: [
      'Yes, and you are hitting two',
      'Yes, but you are hitting three',
      'No, you must play it as it lies',
    ],
    correctIndex: 0,
    explanation:
      'Whenever your ball in play lies in the teeing area of the hole you are playing, you may tee it up with no penalty.',
    ruleNumber: '6.2b(6)',
  },
  {
    id: 'honor-after-a-tie',
    title: 'Honor after a tie',
    formOfPlay: 'matchPlay',
    scenario: 'You win the 3rd hole and tie the 4th. Who tees off first on the 5th?',
    choices: ['You do', 'Your opponent', 'Whoever leads the match'],
    correctIndex: 0,
    explanation: 'After a tied hole, the honor stays with the player who had it on the previous tee.',
    ruleNumber: '6.4a(1)',
  },
  {
    id: 'swinging-at-a-falling-ball',
    title: 'Swinging at a falling ball',
    scenario:
      'The ball topples off its tee during your downswing, and you hit it a few paces forward. What is the ruling?',
    choices: [
      'The stroke is canceled, so tee up again',
      'The stroke counts, plus a penalty stroke',
      'The stroke counts, but no penalty is added',
    ],
    correctIndex: 2,
    explanation:
      'A stroke at a ball that is falling off its tee counts like any other, and the ball is now in play.',
    ruleNumber: '6.2b(5)',
  },
  {
    id: 'provisional-off-the-tee',
    title: 'Provisional off the tee',
    formOfPlay: 'strokePlay',
    scenario:
      'You drive first in a group of three and want to hit a provisional ball. When should you play it?',
    choices: [
      'After the others have teed off',
      'At once, before anyone else plays',
      'After a short search for the first ball',
    ],
    correctIndex: 0,
    explanation:
      'A second ball from the teeing area waits until everyone in the group has made their first stroke.',
    ruleNumber: '6.4c',
  },
];
