import type { QuestionContent } from '../question.ts';

export const PENALTY_AREAS_QUESTIONS: QuestionContent[] = [
  {
    id: 'red-stakes-sideways',
    title: 'Red stakes, sideways',
    scenario:
      'Your ball is in a red penalty area. How far from where it last crossed the edge may you drop to the side?',
    choices: ['One club-length', 'Two club-lengths', 'As far as the fairway’s edge'],
    correctIndex: 1,
    explanation:
      'Lateral relief is within two club-lengths of the crossing point, no nearer the hole, for one stroke.',
    ruleNumber: '17.1d(3)',
  },
  {
    id: 'yellow-stakes',
    title: 'Yellow stakes',
    scenario: 'Which relief option does a red penalty area give you that a yellow one doesn’t?',
    choices: [
      'A drop back on a line from the hole',
      'A replay from where you last played',
      'A drop to the side of the crossing point',
    ],
    correctIndex: 2,
    explanation:
      'Both colors allow a replay or back-on-the-line relief. Only red adds the two club-length lateral drop.',
    ruleNumber: '17.1d',
  },
  {
    id: 'grounding-by-the-creek',
    title: 'Grounding by the creek',
    formOfPlay: 'strokePlay',
    scenario:
      'Playing from dry ground in a penalty area, you rest your club lightly behind the ball. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 0,
    explanation:
      'You play from a penalty area under the same Rules as from the general area, so you may ground your club.',
    ruleNumber: '17.1b',
  },
  {
    id: 'probably-in-the-pond',
    title: 'Probably in the pond',
    scenario:
      'Your missing ball might be in the pond or in the deep rough beside it. Nobody saw a splash. What must you do?',
    choices: [
      'Take stroke and distance',
      'Drop by the pond for one stroke',
      'Drop in the rough for one stroke',
    ],
    correctIndex: 0,
    explanation:
      'Penalty area relief needs you to be at least 95% sure that the ball is in it. Otherwise it is lost, so add a stroke and replay the shot.',
    ruleNumber: '17.1c',
  },
  {
    id: 'counting-after-a-splash',
    title: 'Counting after a splash',
    scenario: 'Your tee shot finds a pond and you drop behind it. Which stroke do you play next?',
    choices: ['Your second', 'Your third', 'Your fourth'],
    correctIndex: 1,
    explanation: 'The tee shot is one and the penalty is two, so the next shot is your third.',
    ruleNumber: '17.1d',
  },
  {
    id: 'which-line-back',
    title: 'Which line back?',
    scenario: 'You take back-on-the-line relief from a pond. Which line do you go back on?',
    choices: [
      'From the hole through where it splashed',
      'Along the path that your ball was flying on',
      'From the hole through the last crossing point',
    ],
    correctIndex: 2,
    explanation:
      'Keep the point where the ball last crossed the edge between you and the hole, and go back as far as you like.',
    ruleNumber: '17.1d(2)',
  },
  {
    id: 'on-the-bridge',
    title: 'On the bridge',
    scenario:
      'Your ball stops on a footbridge, inside the edge of a penalty area. What free relief do you get from the bridge?',
    choices: ['A drop at either end of it', 'A drop on the nearest bank', 'None'],
    correctIndex: 2,
    explanation:
      'There is no free relief from an immovable obstruction when your ball is in a penalty area. You may play it off the bridge.',
    ruleNumber: '17.3',
  },
  {
    id: 'plugged-in-the-bank',
    title: 'Plugged in the bank',
    scenario: 'Your ball embeds in a muddy bank inside the red line. What are your choices?',
    choices: [
      'Play it, or drop in the area for free',
      'Play it, or take relief for one stroke',
      'Play it, or clean and replace it for free',
    ],
    correctIndex: 1,
    explanation: 'Embedded ball relief doesn’t apply in a penalty area.',
    ruleNumber: '17.3',
  },
  {
    id: 'touching-the-red-line',
    title: 'Touching the red line',
    scenario:
      'Your ball touches the outer edge of a painted red line, and the rest of it is on the fairway. Where is it?',
    choices: ['In the penalty area', 'In whichever you choose', 'In the general area'],
    correctIndex: 0,
    explanation: 'The line belongs to the penalty area, and a ball is in it when any part of the ball is.',
    ruleNumber: '17.1a',
  },
  {
    id: 'rolling-forward-from-the-line',
    title: 'Rolling forward from the line',
    scenario:
      'You take back-on-the-line relief well behind a pond. The ball rolls half a club-length toward the hole, still on the fairway. What now?',
    choices: ['Drop a second time', 'Place it where it landed', 'Play it as it lies'],
    correctIndex: 2,
    explanation:
      'The ball may roll up to one club-length from where it lands on the line, even forward, but not past the crossing point.',
    ruleNumber: '17.1d(2)',
  },
  {
    id: 'far-bank',
    title: 'The far bank',
    scenario:
      'Your ball is in a wide red-staked river. May you drop on the opposite bank, the same distance from the hole?',
    choices: [
      'Only if a Local Rule allows it',
      'Yes, for two penalty strokes',
      'Yes, for one penalty stroke',
    ],
    correctIndex: 0,
    explanation:
      'Lateral relief is measured from where the ball last crossed the edge. The opposite side is not a standard option.',
    ruleNumber: '17.1d(3)',
  },
  {
    id: 'still-in-the-creek',
    title: 'Still in the creek',
    scenario: 'You try to play from a penalty area, and the ball stays in it. May you still drop outside it?',
    choices: ['Yes, for one penalty stroke', 'No, you gave up that option', 'Yes, for two penalty strokes'],
    correctIndex: 0,
    explanation:
      'The stroke counts, and all the usual options remain for one penalty stroke. You may also return to where you last played from outside it.',
    ruleNumber: '17.2a',
  },
  {
    id: 'carried-then-back-in',
    title: 'Carried, then back in',
    scenario:
      'Your ball clears a yellow-staked pond in front of the green, then spins back into the water. Where may you drop?',
    choices: [
      'On the green side, within two club-lengths',
      'On the tee side, in line with the hole',
      'On the green, where the ball first landed',
    ],
    correctIndex: 1,
    explanation:
      'Yellow gives no lateral relief. Going back on the line from the last crossing point means carrying the pond again.',
    ruleNumber: '17.1d',
  },
  {
    id: 'feet-inside-the-line',
    title: 'Feet inside the line',
    scenario:
      'Your ball is just outside a penalty area, but you have to stand in its water to play. What free relief do you get?',
    choices: ['A drop as for temporary water', 'None', 'A drop within two club-lengths'],
    correctIndex: 1,
    explanation: 'Water in a penalty area is not temporary water. Play the ball, or call it unplayable.',
    ruleNumber: '17.1',
  },
  {
    id: 'protected-wetland',
    title: 'Protected wetland',
    scenario: 'Your ball is easy to hit, but it lies in a penalty area marked as a no play zone. What now?',
    choices: [
      'Take relief with no penalty',
      'Take relief for one stroke',
      'Play it without grounding the club',
    ],
    correctIndex: 1,
    explanation:
      'You may not play from a no play zone. In a penalty area, the relief costs the usual stroke.',
    ruleNumber: '17.1e',
  },
];
