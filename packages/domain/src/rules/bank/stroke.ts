import type { QuestionContent } from '../question.ts';

export const STROKE_QUESTIONS: QuestionContent[] = [
  {
    id: 'double-hit',
    title: 'A double hit',
    scenario:
      'Chipping from thick grass, your club accidentally hits the ball twice. How many strokes do you count?',
    choices: ['One', 'Two', 'Three'],
    correctIndex: 0,
    explanation: 'An accidental double hit is a single stroke with no penalty. Play the ball as it lies.',
    ruleNumber: '10.1a',
  },
  {
    id: 'what-did-you-hit',
    title: 'What did you hit?',
    formOfPlay: 'strokePlay',
    scenario:
      'Before your shot on a par 3, you ask another player which club they hit, and they tell you. Who is penalized?',
    choices: [
      'Both of you, two strokes each',
      'Nobody, as they had already played',
      'Only you, with two strokes',
    ],
    correctIndex: 0,
    explanation: 'Asking for advice and giving it are both breaches, unless you are partners.',
    ruleNumber: '10.2a',
  },
  {
    id: 'how-far-is-it',
    title: 'How far is it?',
    scenario: 'You ask another player how far it is to carry the bunker, and they tell you. Is that allowed?',
    choices: [
      'No, it helps you choose a club',
      'Only if they are your partner',
      'Yes, distances are public information',
    ],
    correctIndex: 2,
    explanation:
      'Public information, such as distances, the location of things and the Rules, may be shared freely.',
    ruleNumber: '10.2a',
  },
  {
    id: 'peek-in-the-bag',
    title: 'A peek in the bag',
    formOfPlay: 'strokePlay',
    scenario: 'You lift a towel off another player’s clubs to see which one they just used. Penalty?',
    choices: ['None, as you asked nothing', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation: 'Looking is fine. Touching their equipment to learn something that would be advice is not.',
    ruleNumber: '10.2a',
  },
  {
    id: 'club-along-your-toes',
    title: 'A club along your toes',
    formOfPlay: 'strokePlay',
    scenario: 'You lay a club on the ground to line up your feet, then pick it up before you swing. Penalty?',
    choices: ['None, as it was removed', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'Setting anything down to help you aim or take your stance is a breach. Removing it doesn’t undo that.',
    ruleNumber: '10.2b(3)',
  },
  {
    id: 'anchored-putter',
    title: 'Anchored putter',
    scenario: 'Which of these ways of holding a long putter is allowed during the stroke?',
    choices: [
      'With the grip held against your forearm',
      'With your top hand held on your chin',
      'With the grip pressed to your chest',
    ],
    correctIndex: 0,
    explanation:
      'Holding the club against a hand or forearm is fine. Anchoring the club or a gripping hand to the rest of your body is not.',
    ruleNumber: '10.1b',
  },
  {
    id: 'croquet-style',
    title: 'Croquet style',
    formOfPlay: 'strokePlay',
    scenario: 'To aim better, you putt with one foot on each side of your line. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'You may not straddle your line of play on purpose. It is excused if accidental, or done to avoid another player’s line.',
    ruleNumber: '10.1c',
  },
  {
    id: 'back-of-the-clubhead',
    title: 'Back of the clubhead',
    scenario:
      'Your ball is against a tree, so you turn around and strike it with the back of the clubhead. Is that allowed?',
    choices: [
      'Yes, any part of the head will do',
      'No, you have to use the clubface',
      'Only when the club is a putter',
    ],
    correctIndex: 0,
    explanation: 'A fair strike with any part of the clubhead is a legal stroke.',
    ruleNumber: '10.1a',
  },
  {
    id: 'scooped-out',
    title: 'Scooped out',
    formOfPlay: 'strokePlay',
    scenario:
      'With no room for a backswing, you set the clubface against the ball and drag it away from a fence. What is the ruling?',
    choices: [
      'Replace it and add one penalty stroke',
      'It counts, plus two penalty strokes',
      'It counts, and there is no penalty',
    ],
    correctIndex: 1,
    explanation:
      'The ball must be struck, with only momentary contact. Pushing, scraping or scooping costs two strokes, or the hole in a match.',
    ruleNumber: '10.1a',
  },
  {
    id: 'caddie-behind-you',
    title: 'Caddie behind you',
    scenario:
      'Your caddie stands right behind you on your line to help you aim. When must they have moved away?',
    choices: [
      'Before you begin making your backswing',
      'They may stay, except on the green',
      'Before you begin taking your stance',
    ],
    correctIndex: 2,
    explanation:
      'From the moment you start to take your stance until the stroke is made, your caddie may not stand there to help you aim.',
    ruleNumber: '10.2b(4)',
  },
  {
    id: 'under-the-umbrella',
    title: 'Under the umbrella',
    formOfPlay: 'strokePlay',
    scenario: 'At your request, your caddie holds an umbrella over you while you putt. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'You may be sheltered while you prepare, but nobody may shield you from the weather during the stroke.',
    ruleNumber: '10.2b(5)',
  },
  {
    id: 'checked-swing',
    title: 'Checked swing',
    scenario:
      'A shout startles you in your downswing, and you deliberately stop the club short of the ball. Does it count?',
    choices: [
      'Yes, the downswing had begun',
      'No, you made no stroke',
      'Only if the ball was already in play',
    ],
    correctIndex: 1,
    explanation: 'By the definition of a stroke, a downswing that you call off in time isn’t one.',
    ruleNumber: '10.1',
  },
  {
    id: 'one-more-putt',
    title: 'One more putt',
    scenario:
      'Your group has holed out and nobody is waiting. No Local Rule applies. May you try your missed putt again?',
    choices: [
      'Yes, on the green you just finished',
      'No, practice must wait until the end',
      'Only when you are playing a match',
    ],
    correctIndex: 0,
    explanation:
      'Between holes you may putt or chip on or near the last green, a practice green or the next tee, if it doesn’t delay play.',
    ruleNumber: '5.5b',
  },
  {
    id: 'practice-from-the-sand',
    title: 'Practice from the sand',
    formOfPlay: 'strokePlay',
    scenario:
      'After holing out on the 6th, you toss a ball into the greenside bunker and practice the shot. Penalty?',
    choices: ['None between two holes', 'Two strokes on the 7th', 'Two strokes on the 6th'],
    correctIndex: 1,
    explanation:
      'Practice between holes is limited to putts and chips, and never from a bunker. The penalty goes on the next hole.',
    ruleNumber: '5.5b',
  },
  {
    id: 'tip-from-a-spectator',
    title: 'A tip from a spectator',
    scenario:
      'Your coach is watching your singles round, but is not your caddie. May you ask them why you are slicing?',
    choices: ['Yes, between two holes', 'Yes, as they aren’t competing', 'No, not during the round'],
    correctIndex: 2,
    explanation: 'During a singles round, your caddie is the only person you may ask for advice.',
    ruleNumber: '10.2a',
  },
  {
    id: 'bottle-to-aim-at',
    title: 'A bottle to aim at',
    scenario:
      'For a blind shot, may your caddie stand a water bottle on the hilltop to show the line, if it is removed before you swing?',
    choices: [
      'No, setting it down is already a breach',
      'Yes, since it is gone for the stroke',
      'Yes, on any shot from off the green',
    ],
    correctIndex: 0,
    explanation: 'A caddie may point out the line, but may not put an object down to mark it.',
    ruleNumber: '10.2b(1)',
  },
];
