import type { QuestionContent } from '../question.ts';

export const UNPLAYABLE_QUESTIONS: QuestionContent[] = [
  {
    id: 'who-decides',
    title: 'Who decides?',
    scenario:
      'You want to call your ball unplayable among tree roots. Another player says you could hit it. Who decides?',
    choices: ['Your marker', 'You alone', 'The committee'],
    correctIndex: 1,
    explanation:
      'The call is yours alone, and you can make it anywhere on the course except in a penalty area.',
    ruleNumber: '19.1',
  },
  {
    id: 'out-of-the-bush',
    title: 'Out of the bush',
    scenario:
      'You take lateral relief for an unplayable ball in a large bush. Where are the two club-lengths measured from?',
    choices: ['The nearest playable lie', 'The edge of the bush', 'The spot where the ball lies'],
    correctIndex: 2,
    explanation: 'Measure from the ball itself. If that doesn’t clear the bush, choose another option.',
    ruleNumber: '19.2c',
  },
  {
    id: 'unplayable-in-a-creek',
    title: 'Unplayable in a creek',
    scenario:
      'Your ball is wedged between rocks in a penalty area. May you call it unplayable and drop two club-lengths from it?',
    choices: [
      'Yes, for one penalty stroke',
      'Yes, if you drop inside the area',
      'No, use penalty area relief',
    ],
    correctIndex: 2,
    explanation:
      'A penalty area is the one place on the course where unplayable ball relief isn’t available.',
    ruleNumber: '19.1',
  },
  {
    id: 'under-the-lip',
    title: 'Under the lip',
    scenario:
      'Your ball is buried under a bunker’s lip. What does it cost to drop behind the bunker, on a line from the hole?',
    choices: ['One stroke', 'Two strokes', 'It isn’t allowed at any cost'],
    correctIndex: 1,
    explanation:
      'Back-on-the-line relief outside the bunker is an extra option that costs two strokes in total.',
    ruleNumber: '19.3b',
  },
  {
    id: 'sideways-in-the-sand',
    title: 'Sideways in the sand',
    scenario:
      'You call your ball unplayable near a bunker’s edge. Two club-lengths would reach the grass. May you drop there for one stroke?',
    choices: [
      'No, the drop has to be inside the bunker',
      'Yes, if the sand has no playable spot',
      'Yes, if it is no nearer the hole',
    ],
    correctIndex: 0,
    explanation: 'For one stroke, lateral and back-on-the-line drops must be in the bunker.',
    ruleNumber: '19.3a',
  },
  {
    id: 'back-to-the-fairway',
    title: 'Back to the fairway',
    scenario:
      'Your pitch from the fairway plugs in a bunker. What does it cost to call it unplayable and replay from the fairway?',
    choices: ['One stroke', 'Two strokes', 'It isn’t allowed from sand'],
    correctIndex: 0,
    explanation: 'Stroke and distance always costs one stroke, even when it takes you out of a bunker.',
    ruleNumber: '19.3a',
  },
  {
    id: 'how-far-back',
    title: 'How far back?',
    scenario:
      'You take back-on-the-line relief for an unplayable ball. How far back on the course may you go?',
    choices: ['As far as you like', 'No farther than your last shot', 'Up to two club-lengths'],
    correctIndex: 0,
    explanation:
      'There is no limit, as long as the ball’s original spot stays between the hole and where you drop.',
    ruleNumber: '19.2b',
  },
  {
    id: 'up-a-tree',
    title: 'Up a tree',
    scenario:
      'You identify your ball high in a tree and call it unplayable. Where is lateral relief measured from?',
    choices: [
      'The nearest side of the tree’s trunk',
      'The outer edge of the tree’s branches',
      'The spot on the ground right below the ball',
    ],
    correctIndex: 2,
    explanation: 'For a ball above the ground, the reference point is the spot right beneath it.',
    ruleNumber: '19.2c',
  },
  {
    id: 'somewhere-in-the-gorse',
    title: 'Somewhere in the gorse',
    scenario:
      'Your ball is surely in a thicket, but you can’t find it. May you call it unplayable and drop beside the thicket?',
    choices: [
      'Yes, if your group saw it go in',
      'Yes, for one penalty stroke',
      'No, take stroke and distance',
    ],
    correctIndex: 2,
    explanation:
      'Lateral and back-on-the-line relief need the spot of your ball, so you have to find it first.',
    ruleNumber: '19.2',
  },
  {
    id: 'bad-bounce-on-the-drop',
    title: 'A bad bounce on the drop',
    scenario:
      'You drop for an unplayable ball. It stays in the relief area but rolls into another hopeless lie. What does a new drop cost?',
    choices: ['Nothing', 'One more stroke', 'Two more strokes'],
    correctIndex: 1,
    explanation: 'The drop was good, so the ball is in play. Calling it unplayable again is a new penalty.',
    ruleNumber: '14.3c(1)',
  },
  {
    id: 'from-rough-to-fairway',
    title: 'From rough to fairway',
    scenario:
      'Your ball is unplayable in deep rough. Two club-lengths, no nearer the hole, reach the fairway. May you drop there?',
    choices: [
      'No, you must stay in the rough',
      'Yes, for the usual one stroke',
      'Yes, but for an extra stroke',
    ],
    correctIndex: 1,
    explanation:
      'Lateral relief may be taken anywhere within the two club-lengths, whatever the length of the grass.',
    ruleNumber: '19.2c',
  },
];
