import type { QuestionContent } from '../question.ts';

export const BUNKERS_QUESTIONS: QuestionContent[] = [
  {
    id: 'leaves-in-the-sand',
    title: 'Leaves in the sand',
    scenario: 'A leaf and a small stone lie next to your ball in a bunker. Which may you remove?',
    choices: ['Only the stone', 'Both of them', 'Neither of them'],
    correctIndex: 1,
    explanation:
      'Loose impediments may be removed from a bunker. Take care, because moving the ball costs a stroke.',
    ruleNumber: '12.2a',
  },
  {
    id: 'club-in-the-sand',
    title: 'Club in the sand',
    formOfPlay: 'strokePlay',
    scenario: 'At address in a bunker, you rest your wedge on the sand right behind the ball. Penalty?',
    choices: ['None if you did it lightly', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation: 'Your club may not touch the sand right behind or in front of the ball before the stroke.',
    ruleNumber: '12.2b(1)',
  },
  {
    id: 'sandy-practice-swing',
    title: 'A sandy practice swing',
    formOfPlay: 'matchPlay',
    scenario:
      'Your ball is in a bunker, and your practice swing splashes some of its sand. What is the ruling?',
    choices: ['There is no penalty', 'You lose the hole', 'You add one stroke'],
    correctIndex: 1,
    explanation:
      'Touching the sand with a practice swing costs two strokes in stroke play, and the hole in a match.',
    ruleNumber: '12.2b(1)',
  },
  {
    id: 'brushed-on-the-way-back',
    title: 'Brushed on the way back',
    formOfPlay: 'strokePlay',
    scenario: 'Your wedge grazes the bunker’s sand as you take it back for the shot. Penalty?',
    choices: ['None if it was an accident', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation: 'Touching the sand in your backswing is a breach, whether you meant to or not.',
    ruleNumber: '12.2b(1)',
  },
  {
    id: 'leaning-on-a-club',
    title: 'Leaning on a club',
    formOfPlay: 'strokePlay',
    scenario:
      'Waiting your turn in a bunker, you lean on your club in the sand a few paces from your ball. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 0,
    explanation: 'You may lean on a club to rest, keep your balance or avoid a fall.',
    ruleNumber: '12.2b(2)',
  },
  {
    id: 'frustration-in-the-sand',
    title: 'Frustration in the sand',
    formOfPlay: 'strokePlay',
    scenario:
      'Your shot stays in the bunker and you thump the sand in anger, well away from the ball. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 0,
    explanation:
      'Striking the sand in frustration isn’t a breach as long as it doesn’t improve your next shot.',
    ruleNumber: '12.2b(2)',
  },
  {
    id: 'testing-the-sand',
    title: 'Testing the sand',
    scenario: 'Your ball is in a bunker. Which of these is a breach?',
    choices: [
      'Digging your feet in for your stance',
      'Laying a spare club down in the sand',
      'Poking a finger in to feel the sand’s depth',
    ],
    correctIndex: 2,
    explanation:
      'You may not touch the sand on purpose to learn about it. Digging in for a stance and setting things down are allowed.',
    ruleNumber: '12.2b(1)',
  },
  {
    id: 'raking-on-the-way-in',
    title: 'Raking on the way in',
    scenario:
      'Before your bunker shot, you tidy footprints at the far end, nowhere near your ball or line. Allowed?',
    choices: [
      'Yes, it is care of the course',
      'No, not until your ball is out',
      'Only if they are your own prints',
    ],
    correctIndex: 0,
    explanation:
      'You may smooth a bunker to look after the course, provided it doesn’t improve the conditions for your stroke.',
    ruleNumber: '12.2b(2)',
  },
  {
    id: 'flooded-bunker-free-drop',
    title: 'Flooded bunker, free drop',
    scenario: 'Your ball lies in a rain puddle in a bunker that also has dry sand. Where is your free drop?',
    choices: [
      'On the nearest grass beside the bunker',
      'Inside the same bunker, no nearer to the hole',
      'Behind the bunker, in line with the flag',
    ],
    correctIndex: 1,
    explanation: 'Free relief from a condition in a bunker has to be taken in that bunker.',
    ruleNumber: '16.1c(1)',
  },
  {
    id: 'flooded-bunker-way-out',
    title: 'Flooded bunker, way out',
    scenario:
      'Your ball is in a bunker full of rainwater. What does it cost to drop behind the bunker, on a line from the hole?',
    choices: ['Nothing', 'One stroke', 'Two strokes'],
    correctIndex: 1,
    explanation:
      'When an abnormal condition interferes in a bunker, back-on-the-line relief outside it costs one stroke.',
    ruleNumber: '16.1c(2)',
  },
  {
    id: 'against-the-rake',
    title: 'Against the rake',
    scenario: 'Your ball rests against a rake in a bunker. You lift the rake and the ball rolls. What now?',
    choices: ['Replace it with no penalty', 'Play it from where it stopped', 'Replace it and add one stroke'],
    correctIndex: 0,
    explanation:
      'A rake is a movable obstruction. If the ball moves as you remove it, put the ball back for free.',
    ruleNumber: '15.2a(1)',
  },
  {
    id: 'buried-out-of-sight',
    title: 'Buried out of sight',
    scenario: 'You rake through a bunker and uncover your ball, which was completely buried. What now?',
    choices: [
      'Cover it again, leaving a small part showing',
      'Play it uncovered, just as it now lies',
      'Drop it in the bunker with no penalty',
    ],
    correctIndex: 0,
    explanation:
      'You may move sand to find a ball, but you must then re-create the lie. A small part of the ball may stay visible.',
    ruleNumber: '7.1b',
  },
  {
    id: 'on-the-grass-face',
    title: 'On the grass face',
    scenario:
      'Your ball sits on the grass bank above a bunker, touching no sand. May you rest your club lightly behind it?',
    choices: [
      'Yes, because the ball isn’t in the bunker',
      'No, the bank is part of the bunker',
      'Only if your feet are out of the sand',
    ],
    correctIndex: 0,
    explanation: 'A grass face or wall is not part of the bunker, so the ball is in the general area.',
    ruleNumber: '12.1',
  },
  {
    id: 'raking-before-a-replay',
    title: 'Raking before a replay',
    scenario: 'You thin a bunker shot out of bounds and must drop in the same bunker. May you rake it first?',
    choices: [
      'No, not until you have played out',
      'Yes, including the area where you will drop',
      'Only away from where you will drop',
    ],
    correctIndex: 1,
    explanation:
      'Once your ball has been played out of the bunker, you may smooth the sand to care for the course, even when you must drop back in.',
    ruleNumber: '12.2b(3)',
  },
  {
    id: 'plugged-in-the-sand',
    title: 'Plugged in the sand',
    scenario: 'Your ball plugs deep in its own crater in a bunker. What free relief do you get?',
    choices: ['None', 'Lift, clean and replace it', 'A drop inside the bunker'],
    correctIndex: 0,
    explanation:
      'Relief for an embedded ball applies only in the general area. Play it, or take unplayable ball relief.',
    ruleNumber: '16.3a(1)',
  },
];
