import type { QuestionContent } from '../question.ts';

export const LOOSE_OBJECTS_QUESTIONS: QuestionContent[] = [
  {
    id: 'twig-that-moved-it',
    title: 'The twig that moved it',
    scenario: 'In the rough, you pull a twig away and your ball rolls over. What now?',
    choices: [
      'Replace it without any penalty',
      'Add one stroke and play it from there',
      'Replace it and add one stroke',
    ],
    correctIndex: 2,
    explanation:
      'Off the green and tee, moving your ball by removing a loose impediment costs a stroke, and the ball goes back.',
    ruleNumber: '15.1b',
  },
  {
    id: 'leaf-on-the-green',
    title: 'A leaf on the green',
    scenario: 'On the green, you pick a leaf off your unmarked ball, and the ball moves. What now?',
    choices: ['Play it from where it stopped', 'Replace it with no penalty', 'Replace it and add one stroke'],
    correctIndex: 1,
    explanation: 'On the putting green there is no penalty when removing a loose impediment moves the ball.',
    ruleNumber: '15.1b',
  },
  {
    id: 'heavy-fallen-branch',
    title: 'A heavy fallen branch',
    scenario: 'A large, detached branch lies in front of your ball. May your group help you drag it away?',
    choices: [
      'No, you have to move it alone',
      'No, it is too big to count as loose',
      'Yes, you may get help',
    ],
    correctIndex: 2,
    explanation: 'Loose impediments may be removed by any means, with help from others too.',
    ruleNumber: '15.1a',
  },
  {
    id: 'resting-on-a-towel',
    title: 'Resting on a towel',
    scenario:
      'Your ball stops on top of a towel that someone dropped in the fairway. You lift the ball and remove the towel. What next?',
    choices: [
      'Drop within one club-length, without any penalty',
      'Place it right under where it lay, for free',
      'Drop within two club-lengths, for a stroke',
    ],
    correctIndex: 0,
    explanation:
      'Off the green, a ball on a movable obstruction is dropped within one club-length of the spot beneath it, no nearer the hole.',
    ruleNumber: '15.2a(2)',
  },
  {
    id: 'red-stake-in-the-way',
    title: 'A red stake in the way',
    scenario:
      'A red stake that pulls out easily blocks your swing. No Local Rule covers it. May you remove it?',
    choices: [
      'No, course stakes have to stay',
      'Only if your ball is outside the area',
      'Yes, wherever your ball lies',
    ],
    correctIndex: 2,
    explanation:
      'Penalty area stakes are obstructions, unlike boundary stakes. A movable one may be taken out.',
    ruleNumber: '15.2a(1)',
  },
  {
    id: 'beyond-the-boundary',
    title: 'Beyond the boundary',
    scenario:
      'Your ball is in bounds, but a loose branch lying out of bounds blocks your backswing. May you move it?',
    choices: ['Yes, for one penalty stroke', 'No, it is off the course', 'Yes, with no penalty'],
    correctIndex: 2,
    explanation:
      'A loose branch is a loose impediment, and the boundary doesn’t limit where you may clear one.',
    ruleNumber: '15.1a',
  },
  {
    id: 'lifted-and-wiped',
    title: 'Lifted and wiped',
    formOfPlay: 'strokePlay',
    scenario:
      'Another player asks you to lift your ball from the fringe, as it is in their way. You mark it and wipe it clean. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 1,
    explanation: 'A ball lifted from off the green because it interferes may not be cleaned.',
    ruleNumber: '15.3b(2)',
  },
  {
    id: 'helpful-backstop',
    title: 'A helpful backstop',
    formOfPlay: 'strokePlay',
    scenario:
      'You and another player agree to leave your ball beside the hole as a backstop. They chip and miss it. Who is penalized?',
    choices: [
      'Both of you, two strokes each',
      'Only the player who chipped',
      'Nobody, since the balls never touched',
    ],
    correctIndex: 0,
    explanation:
      'Agreeing to leave a helping ball in place is a breach by both players once the stroke is made.',
    ruleNumber: '15.3a',
  },
  {
    id: 'lifting-without-being-asked',
    title: 'Lifting without being asked',
    formOfPlay: 'strokePlay',
    scenario:
      'On the fairway, you think your ball might distract another player, so you mark and lift it unasked. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 1,
    explanation: 'Off the green, you may lift a ball for interference only when the other player asks.',
    ruleNumber: '15.3b(2)',
  },
  {
    id: 'clearing-the-drop-zone',
    title: 'Clearing the drop zone',
    scenario: 'Before dropping, you sweep pine cones and twigs out of your relief area. Is that allowed?',
    choices: [
      'No, not until you have dropped',
      'Yes, they are loose impediments',
      'Only when the relief is a free drop',
    ],
    correctIndex: 1,
    explanation:
      'You may remove loose impediments from where you will drop. Sand and loose soil have to stay.',
    ruleNumber: '15.1a',
  },
  {
    id: 'grass-stuck-to-the-ball',
    title: 'Grass stuck to the ball',
    scenario: 'Wet grass clippings are stuck to your ball in the fairway. May you pick them off?',
    choices: [
      'Yes, after you mark its spot',
      'No, they have to stay on the ball',
      'Yes, if the ball doesn’t move',
    ],
    correctIndex: 1,
    explanation: 'Anything sticking to the ball is not a loose impediment.',
    ruleNumber: '15.1a',
  },
  {
    id: 'distracting-marker',
    title: 'A distracting marker',
    scenario:
      'Another player’s large ball marker is near your putting line and distracts you. Can you have it moved?',
    choices: [
      'You may ask, but they may refuse',
      'Only if it is directly on your line',
      'Yes, they have to move it',
    ],
    correctIndex: 2,
    explanation: 'You may require a ball marker to be moved aside when it might help or interfere with play.',
    ruleNumber: '15.3c',
  },
];
