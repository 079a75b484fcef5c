import type { QuestionContent } from '../question.ts';

export const DROPPING_QUESTIONS: QuestionContent[] = [
  {
    id: 'height-of-a-drop',
    title: 'Height of a drop',
    scenario: 'You are taking relief. From what height do you drop the ball?',
    choices: ['Anywhere above the knee', 'Knee height', 'Shoulder height'],
    correctIndex: 1,
    explanation:
      'Let it fall straight down from the height of your knee when standing, without throwing or spinning it.',
    ruleNumber: '14.3b(2)',
  },
  {
    id: 'dropped-from-the-shoulder',
    title: 'Dropped from the shoulder',
    formOfPlay: 'strokePlay',
    scenario: 'You drop from shoulder height. The ball stays in the relief area and you play it. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 1,
    explanation:
      'A wrong way of dropping costs one stroke if you play from the relief area. Dropping again first would have been free.',
    ruleNumber: '14.3b(4)',
  },
  {
    id: 'rolls-out-twice',
    title: 'Rolls out twice',
    scenario: 'You drop correctly twice, and both times the ball rolls out of the relief area. What next?',
    choices: [
      'Place it where the second drop landed',
      'Place it anywhere in the relief area',
      'Keep dropping until it stays in the area',
    ],
    correctIndex: 0,
    explanation:
      'After two correct drops, place a ball on the spot where the second one first touched the ground.',
    ruleNumber: '14.3c(2)',
  },
  {
    id: 'just-outside-the-area',
    title: 'Just outside the area',
    scenario:
      'Your first drop lands in the relief area and stops just outside it, no nearer the hole. What now?',
    choices: ['Drop a second time', 'Play it as it lies', 'Place it where it landed'],
    correctIndex: 0,
    explanation:
      'The ball has to land in the relief area and stay there. If the second drop rolls out too, you place it.',
    ruleNumber: '14.3c(2)',
  },
  {
    id: 'off-your-foot',
    title: 'Off your foot',
    scenario:
      'Your drop hits the ground, accidentally bounces against your shoe and stops in the relief area. What now?',
    choices: ['Drop again with no penalty', 'Drop again and add one stroke', 'Play it as it lies'],
    correctIndex: 2,
    explanation:
      'Accidental contact after the ball lands doesn’t matter. Had it hit you before the ground, you would drop again.',
    ruleNumber: '14.3c(1)',
  },
  {
    id: 'fresh-ball-for-the-drop',
    title: 'A fresh ball for the drop',
    scenario: 'You are taking free relief from a cart path. May you drop a different ball?',
    choices: [
      'Only if the first one is damaged',
      'Yes, you may switch whenever you take relief',
      'Only when the relief costs a stroke',
    ],
    correctIndex: 1,
    explanation: 'Each time you take relief, free or not, you may use the original ball or another one.',
    ruleNumber: '14.3a',
  },
  {
    id: 'measuring-a-club-length',
    title: 'Measuring a club-length',
    scenario:
      'You carry a driver and an even longer putter, and you plan to hit a wedge. Which sets the size of your relief area?',
    choices: ['The wedge', 'The driver', 'The putter'],
    correctIndex: 1,
    explanation: 'A club-length is defined by the longest club you have for the round, other than a putter.',
    ruleNumber: '14.3',
  },
  {
    id: 'marker-left-in-place',
    title: 'Marker left in place',
    formOfPlay: 'strokePlay',
    scenario: 'You replace your ball on the green and putt with your marker still lying behind it. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 1,
    explanation: 'The ball marker has to be picked up before you make the stroke.',
    ruleNumber: '14.1a',
  },
  {
    id: 'marking-with-a-putter',
    title: 'Marking with a putter',
    scenario:
      'You hold your putter’s toe on the green right beside your ball while you lift and realign it. Is that a proper mark?',
    choices: [
      'Yes, a club held on the ground is valid',
      'No, a mark must be behind the ball',
      'No, it has to be a coin or a disc',
    ],
    correctIndex: 0,
    explanation:
      'You may mark with a ball marker or by holding a club on the ground, right behind or right next to the ball.',
    ruleNumber: '14.1a',
  },
  {
    id: 'forgot-to-move-it-back',
    title: 'Forgot to move it back',
    formOfPlay: 'strokePlay',
    scenario:
      'You move your marker a putter-head aside for another player, forget to move it back, and hole the putt. What now?',
    choices: ['Replay it from the correct spot', 'It counts, plus two strokes', 'It counts, plus one stroke'],
    correctIndex: 1,
    explanation:
      'You played from a wrong place. It isn’t a serious breach, so the putt stands with two strokes added.',
    ruleNumber: '14.7a',
  },
  {
    id: 'your-caddie-drops',
    title: 'Your caddie drops',
    scenario: 'You are playing singles and taking relief. Who may drop the ball?',
    choices: ['Only you', 'Anyone you authorize', 'You or your caddie'],
    correctIndex: 0,
    explanation: 'The player has to make the drop. A caddie can’t do it for you.',
    ruleNumber: '14.3b(1)',
  },
  {
    id: 'it-wont-stay-put',
    title: 'It won’t stay put',
    scenario:
      'You try twice to replace your ball on a fairway slope, and it rolls away both times. What next?',
    choices: [
      'Place it at the nearest spot where it stays',
      'Drop it within one club-length of the spot',
      'Press it gently into the turf until it stays',
    ],
    correctIndex: 0,
    explanation:
      'Use the nearest spot in the general area, no nearer the hole, where the ball stays at rest.',
    ruleNumber: '14.2e',
  },
  {
    id: 'drop-in-the-wrong-place',
    title: 'A drop in the wrong place',
    formOfPlay: 'strokePlay',
    scenario: 'You drop in the wrong place, but realize it before you play. What does it cost to fix?',
    choices: ['Nothing', 'One stroke', 'Two strokes'],
    correctIndex: 0,
    explanation: 'A mistake in dropping or placing can be corrected for free until you play the ball.',
    ruleNumber: '14.5a',
  },
  {
    id: 'replaying-from-the-fairway',
    title: 'Replaying from the fairway',
    scenario: 'Your fairway shot flies out of bounds. How do you put the next ball into play?',
    choices: [
      'Place it as near as possible to the spot',
      'Drop within one club-length of the spot',
      'Drop within two club-lengths of the spot',
    ],
    correctIndex: 1,
    explanation:
      'Drop within one club-length of where you played, no nearer the hole and in the same area of the course.',
    ruleNumber: '14.6b',
  },
  {
    id: 'mud-on-the-ball',
    title: 'Mud on the ball',
    formOfPlay: 'strokePlay',
    scenario:
      'Wrongly thinking that winter rules are on, you mark and lift your muddy ball on the fairway, wipe it and replace it. Penalty?',
    choices: ['No penalty', 'One stroke', 'Three strokes'],
    correctIndex: 1,
    explanation:
      'Mud gives you no right to lift a ball from the fairway. The lifting and the cleaning together cost a single stroke.',
    ruleNumber: '9.4b',
  },
  {
    id: 'rolled-back-into-place',
    title: 'Rolled back into place',
    formOfPlay: 'strokePlay',
    scenario:
      'You replace your ball on the green by rolling it back to the right spot with your putter, then hole out. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 1,
    explanation:
      'A ball has to be replaced by hand. Doing it another way costs a stroke, even on the right spot.',
    ruleNumber: '14.2b(2)',
  },
  {
    id: 'favorite-putting-ball',
    title: 'A favorite putting ball',
    formOfPlay: 'strokePlay',
    scenario:
      'You mark and lift your ball on the green, then put down a newer ball and hole out with it. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 1,
    explanation:
      'When you replace a ball, it has to be the same one. A swap that isn’t allowed costs one stroke, and the hole counts.',
    ruleNumber: '6.3b(3)',
  },
];
