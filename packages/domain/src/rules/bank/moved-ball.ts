import type { QuestionContent } from '../question.ts';

export const MOVED_BALL_QUESTIONS: QuestionContent[] = [
  {
    id: 'practice-swing-clips-it',
    title: 'A practice swing clips it',
    scenario: 'On the fairway, your practice swing nudges the ball forward. What now?',
    choices: [
      'Count a stroke and play it from there',
      'Replace it and add one stroke',
      'Replace it with no penalty',
    ],
    correctIndex: 1,
    explanation:
      'It wasn’t a stroke, but you moved your ball in play. That costs one stroke, and the ball must go back.',
    ruleNumber: '9.4b',
  },
  {
    id: 'blown-down-the-fairway',
    title: 'Blown down the fairway',
    scenario:
      'Before you reach it, a gust rolls your resting ball farther down the fairway. Where do you play from?',
    choices: [
      'Its old spot, with no penalty',
      'Either spot, whichever you prefer',
      'Its new spot, with no penalty',
    ],
    correctIndex: 2,
    explanation: 'A ball moved by wind, water or gravity is normally played from where it ends up.',
    ruleNumber: '9.3',
  },
  {
    id: 'dog-runs-off-with-it',
    title: 'A dog runs off with it',
    scenario: 'You watch a dog pick up your resting ball from the fairway and run away. What do you do?',
    choices: [
      'Drop a ball within two club-lengths',
      'Replay the shot as a lost ball',
      'Place a ball where you estimate that it was',
    ],
    correctIndex: 2,
    explanation:
      'An animal is an outside influence. There is no penalty, and you may use another ball if you can’t get yours back.',
    ruleNumber: '9.6',
  },
  {
    id: 'ball-hits-ball',
    title: 'Ball hits ball',
    scenario:
      'Your approach strikes another player’s ball on the green and knocks it aside. What happens to the two balls?',
    choices: [
      'Both are played where they stopped',
      'Theirs goes back and yours stays',
      'Theirs goes back and you replay',
    ],
    correctIndex: 1,
    explanation:
      'The ball that was at rest is replaced. The ball that was moving is played as it lies. Nobody is penalized.',
    ruleNumber: '9.6',
  },
  {
    id: 'off-a-tree-into-you',
    title: 'Off a tree, into you',
    scenario: 'Your shot rebounds off a tree and hits your leg. What is the ruling?',
    choices: [
      'No penalty, and play it from where it stopped',
      'No penalty, but you must replay the shot',
      'One stroke, and play it as it lies',
    ],
    correctIndex: 0,
    explanation: 'An accidental deflection by any person, you included, carries no penalty.',
    ruleNumber: '11.1a',
  },
  {
    id: 'into-your-own-bag',
    title: 'Into your own bag',
    formOfPlay: 'strokePlay',
    scenario: 'You shank a chip and it hits your own bag, which you had left well off to the side. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 0,
    explanation: 'Accidentally hitting equipment costs nothing. Play the ball from where it stops.',
    ruleNumber: '11.1a',
  },
  {
    id: 'your-opponent-lifts-it',
    title: 'Your opponent lifts it',
    formOfPlay: 'matchPlay',
    scenario:
      'Without asking, your opponent knowingly marks and lifts your ball from the green. What is the ruling?',
    choices: ['They get one penalty stroke', 'No penalty, since it was marked', 'They lose the hole at once'],
    correctIndex: 0,
    explanation: 'An opponent needs your permission to lift your ball. It goes back on its spot.',
    ruleNumber: '9.5b',
  },
  {
    id: 'just-a-wobble',
    title: 'Just a wobble',
    formOfPlay: 'strokePlay',
    scenario:
      'In the rough, your club accidentally brushes the ball at address. It rocks and settles back exactly where it was. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 0,
    explanation:
      'A ball has moved only if it is seen to leave its spot and stop on another. Rocking back into place doesn’t count.',
    ruleNumber: '9.2a',
  },
  {
    id: 'moved-and-not-replaced',
    title: 'Moved and not replaced',
    formOfPlay: 'strokePlay',
    scenario:
      'You accidentally kick your ball in the fairway, in plain view, then play it from where it rolled. Total penalty?',
    choices: ['One stroke', 'Two strokes', 'Three strokes'],
    correctIndex: 1,
    explanation:
      'The ball had to be replaced, so you played from a wrong place. Those two strokes are all you get: the one for moving it isn’t added.',
    ruleNumber: '9.4b',
  },
  {
    id: 'bag-as-a-backstop',
    title: 'A bag as a backstop',
    formOfPlay: 'strokePlay',
    scenario:
      'You lay your bag behind the green on purpose, to stop your chip from running into the pond. The ball hits it. Penalty?',
    choices: ['None, as it only hit equipment', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'Equipment positioned to stop a ball makes it a deliberate deflection. You must also proceed from where the ball would have finished.',
    ruleNumber: '11.2',
  },
  {
    id: 'rolling-back-to-your-feet',
    title: 'Rolling back to your feet',
    formOfPlay: 'strokePlay',
    scenario:
      'Your chip is rolling back down the slope. You flick a twig aside so the ball won’t stop against it. Penalty?',
    choices: ['None, as a twig is loose', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation: 'While a ball is moving, you may not move a loose impediment to affect where it stops.',
    ruleNumber: '11.3',
  },
  {
    id: 'rolls-away-after-a-drop',
    title: 'Rolls away after a drop',
    scenario:
      'You drop correctly and the ball comes to rest. A minute later it rolls by itself into a penalty area. What now?',
    choices: [
      'Replace it where it was, with no penalty',
      'Drop again and add one stroke',
      'Play it from the penalty area',
    ],
    correctIndex: 0,
    explanation:
      'A dropped, placed or replaced ball goes back if natural forces move it to another area of the course.',
    ruleNumber: '9.3',
  },
  {
    id: 'played-by-a-stranger',
    title: 'Played by a stranger',
    scenario: 'You see a golfer from another hole hit your ball by mistake and walk off. What do you do?',
    choices: [
      'Play your ball from where they hit it to',
      'Drop a ball near the spot, adding one stroke',
      'Place a ball on the original spot, with no penalty',
    ],
    correctIndex: 2,
    explanation:
      'Their mistake costs you nothing. Place your ball or another one on the original spot, estimating it if you have to.',
    ruleNumber: '6.3c(2)',
  },
  {
    id: 'off-a-mower',
    title: 'Off a mower',
    scenario: 'Your drive hits a moving mower and bounces out of bounds. What is the ruling?',
    choices: [
      'Replay the drive without any penalty',
      'It is out, so take stroke and distance',
      'Drop for free where the ball hit the mower',
    ],
    correctIndex: 1,
    explanation:
      'An accidental deflection stands, for better or worse. The ball is out, so add a stroke and replay the drive.',
    ruleNumber: '11.1b',
  },
];
