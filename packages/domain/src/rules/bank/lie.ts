import type { QuestionContent } from '../question.ts';

export const LIE_QUESTIONS: QuestionContent[] = [
  {
    id: 'branch-in-your-backswing',
    title: 'A branch in your backswing',
    formOfPlay: 'strokePlay',
    scenario: 'A thin branch blocks your backswing, so you snap it off before you play. Penalty?',
    choices: ['None if it was already dead', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'Breaking anything growing or attached to improve your area of swing costs two strokes, or the hole in a match.',
    ruleNumber: '8.1a',
  },
  {
    id: 'treading-behind-the-ball',
    title: 'Treading behind the ball',
    formOfPlay: 'strokePlay',
    scenario:
      'In the rough, you press the grass down behind your ball with your foot so you can strike it cleanly. Penalty?',
    choices: ['None if the ball stays still', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation: 'That improves your lie and your swing. You may only rest the club lightly behind the ball.',
    ruleNumber: '8.1a',
  },
  {
    id: 'in-someones-divot',
    title: 'In someone’s divot',
    scenario:
      'Your drive finishes in an old divot hole in the middle of the fairway. What free relief do you get?',
    choices: ['None', 'A drop within one club-length', 'A placement just beside it'],
    correctIndex: 0,
    explanation: 'A divot hole is not an abnormal course condition, so you play the ball as it lies.',
    ruleNumber: '9.1a',
  },
  {
    id: 'backing-into-a-bush',
    title: 'Backing into a bush',
    scenario:
      'The only way to reach your ball is to ease backward into a bush, bending some branches. Is that allowed?',
    choices: [
      'Only if you disturb the bush as little as you can',
      'No, bending any branch is a penalty',
      'Yes, and you may hook branches out of the way',
    ],
    correctIndex: 0,
    explanation:
      'You may fairly take your stance by the least intrusive route. You aren’t entitled to a normal stance or swing.',
    ruleNumber: '8.1b',
  },
  {
    id: 'white-stake',
    title: 'A white stake',
    scenario:
      'A white boundary stake blocks your swing, and it would pull out easily. What may you do for free?',
    choices: [
      'Drop within one club-length of it',
      'Remove the stake, then put it back',
      'Nothing but play the ball as it lies',
    ],
    correctIndex: 2,
    explanation: 'Boundary objects may not be moved to improve your shot, and they give no free relief.',
    ruleNumber: '8.1a',
  },
  {
    id: 'stake-goes-back',
    title: 'The stake goes back',
    formOfPlay: 'strokePlay',
    scenario:
      'You pull out a boundary stake that is in your way. Warned by a friend, you put it back as it was before you play. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 0,
    explanation:
      'Restoring the object so that the improvement is gone before your stroke avoids the penalty.',
    ruleNumber: '8.1c',
  },
  {
    id: 'sand-on-the-fringe',
    title: 'Sand on the fringe',
    formOfPlay: 'strokePlay',
    scenario:
      'You plan to putt from the fringe. You sweep a patch of sand off the fringe on your line, then play. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'Sand and loose soil may be cleared from the putting green, but not from the fringe when that improves your line.',
    ruleNumber: '8.1a',
  },
  {
    id: 'pitch-mark-short-of-the-green',
    title: 'Pitch mark short of the green',
    scenario: 'An old pitch mark in the fringe is right where your chip will land. When may you repair it?',
    choices: [
      'Once another player agrees',
      'Only after you have played',
      'At any time, like one on the green',
    ],
    correctIndex: 1,
    explanation:
      'Off the green, fixing damage that was there when your ball stopped would improve your line of play.',
    ruleNumber: '8.1a',
  },
  {
    id: 'showered-with-sand',
    title: 'Showered with sand',
    scenario:
      'Your ball is at rest on the fringe when another player’s bunker shot covers it with sand. What may you do?',
    choices: [
      'Clear the sand and clean your ball',
      'Nothing, so play it as it lies',
      'Clear the sand, but not touch your ball',
    ],
    correctIndex: 0,
    explanation:
      'When another person worsens your conditions after your ball stops, you may restore them, and mark, lift and clean the ball to do so.',
    ruleNumber: '8.1d(1)',
  },
  {
    id: 'rock-underfoot',
    title: 'A rock underfoot',
    scenario: 'Your ball is on a steep bank. May you set a flat rock under one foot to level your stance?',
    choices: [
      'No, that would count as building a stance',
      'Yes, if the rock was lying loose',
      'Yes, if you put it back afterward',
    ],
    correctIndex: 0,
    explanation: 'You may plant your feet firmly, but you may not move an object into position to stand on.',
    ruleNumber: '8.1a',
  },
  {
    id: 'morning-dew',
    title: 'Morning dew',
    scenario:
      'Heavy dew lies right behind your ball in the fairway. May you towel it away for cleaner contact?',
    choices: ['Yes, dew is a loose impediment', 'No, it has to stay', 'Yes, dew is temporary water'],
    correctIndex: 1,
    explanation:
      'Removing dew, frost or water to improve your shot is not allowed in the fairway. You may do it in the teeing area.',
    ruleNumber: '8.1a',
  },
  {
    id: 'resting-the-club',
    title: 'Resting the club',
    scenario:
      'In the rough, you let the weight of your club rest on the grass right behind the ball, which doesn’t move. Allowed?',
    choices: [
      'No, you must hover it in the rough',
      'Only if you don’t press the club down',
      'Yes, and you may press down too',
    ],
    correctIndex: 1,
    explanation:
      'Grounding the club lightly just behind or in front of the ball is allowed. Pressing it into the ground is not.',
    ruleNumber: '8.1b',
  },
  {
    id: 'replacing-a-divot-early',
    title: 'Replacing a divot early',
    formOfPlay: 'strokePlay',
    scenario:
      'A divot hole just ahead of your ball would deflect your putt from the fairway. You fill it with its divot and play. Penalty?',
    choices: ['None, as it is care of the course', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'Replacing a divot alters the ground. If it improves your line of play, wait until after the stroke.',
    ruleNumber: '8.1a',
  },
  {
    id: 'your-own-footprint',
    title: 'Your own footprint',
    scenario:
      'Pacing off a putt from the fairway, you leave a deep heel print in the fairway on your own line. May you flatten it?',
    choices: [
      'No, you made it yourself',
      'Yes, shoe damage can always be fixed',
      'Yes, it came after your ball stopped',
    ],
    correctIndex: 0,
    explanation:
      'You may restore what another person or an animal made worse. Off the green, your own damage has to stay.',
    ruleNumber: '8.1d(2)',
  },
];
