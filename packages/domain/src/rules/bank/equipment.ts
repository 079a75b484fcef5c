import type { QuestionContent } from '../question.ts';

export const EQUIPMENT_QUESTIONS: QuestionContent[] = [
  {
    id: 'fifteenth-club',
    title: 'A fifteenth club',
    formOfPlay: 'strokePlay',
    scenario: 'On the 5th fairway you discover that you started with 15 clubs. What is the total penalty?',
    choices: ['Two strokes', 'Four strokes', 'Ten strokes'],
    correctIndex: 1,
    explanation:
      'It is two strokes for each hole with the breach, capped at four for the round. Take the extra club out of play at once.',
    ruleNumber: '4.1b',
  },
  {
    id: 'extra-club-in-a-match',
    title: 'Extra club in a match',
    formOfPlay: 'matchPlay',
    scenario:
      'You win the 1st hole. Walking to the 2nd tee, you count 15 clubs in your bag. How does the match stand?',
    choices: ['You are 1 up', 'Tied', 'You are 1 down'],
    correctIndex: 1,
    explanation:
      'The hole’s result stands, and then one hole is deducted for each hole with the breach, up to two.',
    ruleNumber: '4.1b',
  },
  {
    id: 'wedge-at-the-turn',
    title: 'A wedge at the turn',
    scenario:
      'You start with 13 clubs. At the turn you grab a wedge from your car without delaying play. Allowed?',
    choices: [
      'Only to replace a club that broke',
      'Yes, you may add clubs until you have 14',
      'No, your set is fixed once you start',
    ],
    correctIndex: 1,
    explanation:
      'If you start with fewer than 14 clubs, you may add more during the round until you reach the limit.',
    ruleNumber: '4.1b(1)',
  },
  {
    id: 'borrowed-putter',
    title: 'A borrowed putter',
    formOfPlay: 'strokePlay',
    scenario:
      'Your putter is back on the cart, so you hole out with the one another player in your group is using. Penalty?',
    choices: ['None if you carry under 14', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'You may not make a stroke with a club that someone else on the course is using for their round.',
    ruleNumber: '4.1b(2)',
  },
  {
    id: 'bent-in-anger',
    title: 'Bent in anger',
    scenario: 'You slam your putter down and bend the shaft. May you keep putting with it?',
    choices: [
      'Yes, for the rest of this round',
      'No, using it means disqualification',
      'Only if you can straighten it fully',
    ],
    correctIndex: 0,
    explanation:
      'A club that conformed when the round began is treated as conforming all round, however it was damaged. You can’t replace one that you abused.',
    ruleNumber: '4.1a(2)',
  },
  {
    id: 'snapped-on-a-tree',
    title: 'Snapped on a tree',
    scenario:
      'You carry 14 clubs, and your 7 iron snaps against a trunk on your follow-through. May you replace it?',
    choices: [
      'No, you finish with 13 clubs',
      'Yes, but only with another 7 iron',
      'Yes, and it can be any type of club',
    ],
    correctIndex: 2,
    explanation:
      'You may replace a club damaged during the round, unless you abused it. Don’t delay play or borrow from someone on the course.',
    ruleNumber: '4.1a(2)',
  },
  {
    id: 'adjustable-driver',
    title: 'Adjustable driver',
    formOfPlay: 'strokePlay',
    scenario: 'Mid-round you change your driver’s loft with its wrench, then hit a drive with it. Penalty?',
    choices: ['Disqualification', 'No penalty between holes', 'Two strokes for each hole'],
    correctIndex: 0,
    explanation:
      'You may not make a stroke with a club whose playing characteristics you changed on purpose during the round. Restoring it first would have saved you.',
    ruleNumber: '4.1a(3)',
  },
  {
    id: 'out-of-golf-balls',
    title: 'Out of golf balls',
    scenario:
      'You lose your last ball on the 15th. Another player offers you one of a different brand. May you use it?',
    choices: [
      'Yes, as long as it is a conforming ball',
      'No, equipment can’t be borrowed',
      'Only if it matches your own model',
    ],
    correctIndex: 0,
    explanation: 'Unlike clubs, balls may be borrowed from anyone, and any conforming ball will do.',
    ruleNumber: '4.2a(1)',
  },
  {
    id: 'scuffed-by-the-path',
    title: 'Scuffed by the path',
    scenario:
      'Your ball bounces off a cart path into the fairway. It is scraped, but not cut or cracked. May you swap it?',
    choices: [
      'Yes, after marking its spot',
      'Yes, if your marker agrees it’s damaged',
      'No, you must finish the hole with this ball',
    ],
    correctIndex: 2,
    explanation:
      'Only a ball that is clearly cut or cracked may be replaced for damage. You can change balls on the next tee.',
    ruleNumber: '4.2c(2)',
  },
  {
    id: 'ball-in-pieces',
    title: 'A ball in pieces',
    scenario: 'Your ball splits into pieces as you strike it. What do you do?',
    choices: [
      'Drop a ball beside the largest piece',
      'Replay the shot, and count both of the strokes',
      'Replay the shot, and the first doesn’t count',
    ],
    correctIndex: 2,
    explanation: 'The stroke is canceled with no penalty. Play another ball from where you made it.',
    ruleNumber: '4.2b',
  },
  {
    id: 'rangefinder-with-slope',
    title: 'Rangefinder with slope',
    formOfPlay: 'strokePlay',
    scenario:
      'For one shot, you use your rangefinder’s slope reading to choose a club. It is your first breach. Penalty?',
    choices: ['No penalty', 'Two strokes', 'Disqualification'],
    correctIndex: 1,
    explanation:
      'Measuring distance is allowed, but measuring elevation is not. A second, unrelated breach means disqualification.',
    ruleNumber: '4.3a(1)',
  },
  {
    id: 'checking-the-forecast',
    title: 'Checking the forecast',
    scenario: 'During the round you look up the wind speed in a weather app’s forecast. Is that allowed?',
    choices: ['Only between two holes', 'No, wind data is banned', 'Yes, forecasts are fine'],
    correctIndex: 2,
    explanation:
      'You may read any weather forecast. What you may not do is measure the wind at the course with a device.',
    ruleNumber: '4.3a(2)',
  },
  {
    id: 'alignment-rod',
    title: 'Alignment rod',
    scenario:
      'While waiting on a tee, you stretch with an alignment rod across your shoulders. Is that allowed?',
    choices: [
      'Only if you carry fewer than 14 clubs',
      'Yes, any gear may be used to stretch',
      'No, it counts as a training aid',
    ],
    correctIndex: 1,
    explanation:
      'General stretching with any equipment is fine. Using the rod to check your alignment or swing plane would be a breach.',
    ruleNumber: '4.3a(6)',
  },
  {
    id: 'music-for-tempo',
    title: 'Music for tempo',
    scenario: 'You wear earbuds while you play because the beat helps your swing tempo. Is that allowed?',
    choices: [
      'No, not when you use it to help your tempo',
      'Yes, if nobody else can hear it',
      'Yes, except on the putting green',
    ],
    correctIndex: 0,
    explanation:
      'Background audio unrelated to the competition is fine, but not when you use it for tempo or to shut out distractions.',
    ruleNumber: '4.3a(4)',
  },
  {
    id: 'wedge-left-behind',
    title: 'A wedge left behind',
    scenario:
      'You start with 14 clubs and lose a wedge somewhere on the front nine. May you fetch a spare at the turn?',
    choices: [
      'Yes, as you are back under the limit',
      'No, a lost club can’t be replaced',
      'Yes, if it has the same loft',
    ],
    correctIndex: 1,
    explanation: 'You may replace a damaged club, but not a lost one, once you have had 14.',
    ruleNumber: '4.1b(3)',
  },
  {
    id: 'handkerchief-in-the-wind',
    title: 'Handkerchief in the wind',
    scenario: 'Unsure which way the wind is blowing, you hold up a handkerchief to see. Is that allowed?',
    choices: ['Yes, except on the green', 'Yes, it measures nothing', 'No, it is an artificial aid'],
    correctIndex: 2,
    explanation: 'You may not use an artificial object, such as a handkerchief or powder, to judge the wind.',
    ruleNumber: '4.3a(2)',
  },
];
