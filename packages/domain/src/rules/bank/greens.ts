import type { QuestionContent } from '../question.ts';

export const GREENS_QUESTIONS: QuestionContent[] = [
  {
    id: 'flagstick-left-in',
    title: 'Flagstick left in',
    scenario:
      'You leave the flagstick in, putt from the green, hit the stick and the ball drops. What is the ruling?',
    choices: ['Holed, with one penalty stroke', 'The putt must be replayed', 'Holed, with no penalty'],
    correctIndex: 2,
    explanation: 'You may putt with the flagstick in the hole, and hitting it costs nothing.',
    ruleNumber: '13.2a(2)',
  },
  {
    id: 'spike-marks',
    title: 'Spike marks',
    scenario: 'Which of these may you repair on your line before you putt?',
    choices: ['A scuff made by a shoe', 'A patch thinned by disease', 'An aeration hole'],
    correctIndex: 0,
    explanation:
      'You may fix damage by people, animals and equipment. Aeration holes and natural wear have to be left.',
    ruleNumber: '13.1c(2)',
  },
  {
    id: 'bumped-with-the-putter',
    title: 'Bumped with the putter',
    scenario: 'On the green, you accidentally tap your ball during a practice stroke. What now?',
    choices: [
      'Replace it and add one stroke',
      'Count it and play from there',
      'Put it back on its spot, with no penalty',
    ],
    correctIndex: 2,
    explanation: 'Accidentally moving your ball or marker on the putting green is free. Just put it back.',
    ruleNumber: '13.1d(1)',
  },
  {
    id: 'wind-after-replacing',
    title: 'Wind after replacing',
    scenario:
      'You mark, lift and replace your ball on the green. Then a gust rolls it closer to the hole. What now?',
    choices: ['Put it back and add one stroke', 'Play it from the new spot', 'Put it back with no penalty'],
    correctIndex: 2,
    explanation:
      'Once you have lifted and replaced a ball on the green, it goes back to that spot whatever moves it.',
    ruleNumber: '13.1d(2)',
  },
  {
    id: 'wind-before-marking',
    title: 'Wind before marking',
    scenario:
      'Your ball has been at rest on the green, untouched. As you walk up, the wind rolls it down a tier. Where do you play from?',
    choices: ['The new spot', 'Whichever you prefer', 'The original spot'],
    correctIndex: 0,
    explanation:
      'You hadn’t lifted and replaced it, so a ball moved by natural forces is played from where it stops.',
    ruleNumber: '13.1d(2)',
  },
  {
    id: 'putt-hits-a-ball',
    title: 'Putt hits a ball',
    formOfPlay: 'strokePlay',
    scenario: 'Your putt from the green strikes another player’s ball, also on the green. Who is penalized?',
    choices: ['You, one stroke', 'They are, for not marking', 'You, two strokes'],
    correctIndex: 2,
    explanation:
      'In stroke play this is the one accidental collision with a penalty. Play yours as it lies, and theirs is replaced.',
    ruleNumber: '11.1a',
  },
  {
    id: 'collision-in-a-match',
    title: 'Collision in a match',
    formOfPlay: 'matchPlay',
    scenario:
      'Your putt from the green hits your opponent’s ball, which is lying beside the hole. What is your penalty?',
    choices: ['No penalty', 'One stroke', 'Loss of hole'],
    correctIndex: 0,
    explanation:
      'The penalty for hitting another ball on the green applies only in stroke play. Their ball is replaced.',
    ruleNumber: '11.1a',
  },
  {
    id: 'hanging-on-the-lip',
    title: 'Hanging on the lip',
    scenario:
      'Your putt for a 4 hangs over the lip. You walk up and wait, and it falls after 25 seconds. What do you score?',
    choices: ['4', '5', '6'],
    correctIndex: 1,
    explanation:
      'You get time to reach the hole plus ten seconds. If it falls later, it is holed with one penalty stroke added.',
    ruleNumber: '13.3a',
  },
  {
    id: 'wedged-against-the-stick',
    title: 'Wedged against the stick',
    scenario:
      'Your chip lodges against the flagstick in the hole, with only part of the ball below the surface. Is it holed?',
    choices: [
      'Only if more than half is below',
      'Yes, any part below the surface is enough',
      'Not until all of the ball is below',
    ],
    correctIndex: 1,
    explanation:
      'A ball resting against the flagstick counts as holed when any part of it is below the surface of the green.',
    ruleNumber: '13.2c',
  },
  {
    id: 'on-the-wrong-green',
    title: 'On the wrong green',
    scenario: 'Your drive finishes on the green of another hole. What do you do?',
    choices: [
      'Play it as it lies, but with a putter',
      'Drop off the green for one penalty stroke',
      'Drop clear of that green without any penalty',
    ],
    correctIndex: 2,
    explanation:
      'You may not play from another hole’s green. Find the nearest spot where ball and feet are clear of it, and drop within one club-length.',
    ruleNumber: '13.1f',
  },
  {
    id: 'feet-on-the-wrong-green',
    title: 'Feet on the wrong green',
    scenario:
      'Your ball is on the fringe of another hole’s green, and you would stand on that green to play it. What now?',
    choices: [
      'You must take a free drop clear of it',
      'You may choose to play or drop',
      'You must play it as it lies',
    ],
    correctIndex: 0,
    explanation:
      'A wrong green interferes when it affects your stance or swing too, and you must take complete relief.',
    ruleNumber: '13.1f',
  },
  {
    id: 'rolling-a-test-ball',
    title: 'Rolling a test ball',
    formOfPlay: 'strokePlay',
    scenario: 'Before your putt, you roll a spare ball across the green by hand to judge the speed. Penalty?',
    choices: ['None if it’s off your line', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation: 'During a hole you may not test a green by rolling a ball or rubbing the surface.',
    ruleNumber: '13.1e',
  },
  {
    id: 'sand-on-your-line',
    title: 'Sand on your line',
    scenario: 'Your ball is on the fringe. Sand lies on the green, on your line. May you brush it away?',
    choices: [
      'Yes, because the sand is on the green',
      'Only if it landed after your ball stopped',
      'No, because your ball is off the green',
    ],
    correctIndex: 0,
    explanation: 'Sand and loose soil on the putting green may be removed wherever your ball lies.',
    ruleNumber: '13.1c(1)',
  },
  {
    id: 'flagstick-on-the-ground',
    title: 'Flagstick on the ground',
    scenario:
      'Your putt is rolling toward the removed flagstick, and another player lifts it out of the way. What is the ruling?',
    choices: [
      'No penalty, but replay the putt',
      'No penalty, and the putt stands',
      'They are penalized for moving it',
    ],
    correctIndex: 1,
    explanation:
      'A removed flagstick, players’ equipment and a ball at rest on the green may all be moved while a ball is rolling.',
    ruleNumber: '11.3',
  },
  {
    id: 'barely-on-the-green',
    title: 'Barely on the green',
    scenario:
      'Most of your ball sits on the fringe, but a small part touches the green. May you mark, lift and clean it?',
    choices: [
      'No, all of it has to be on',
      'Yes, that counts as on the green',
      'No, most of it has to be on',
    ],
    correctIndex: 1,
    explanation: 'The slightest contact with the green is enough for the ball to count as on it.',
    ruleNumber: '13.1a',
  },
  {
    id: 'putt-hits-a-dog',
    title: 'Putt hits a dog',
    scenario:
      'Your putt from the green is accidentally deflected by a dog running across the green. What now?',
    choices: [
      'Play the ball from wherever it stopped',
      'Place it where it would have stopped',
      'Replay the putt, which doesn’t count',
    ],
    correctIndex: 2,
    explanation:
      'When a putt from the green accidentally hits an animal on the green, the stroke is replayed. An insect doesn’t count.',
    ruleNumber: '11.1b(2)',
  },
  {
    id: 'leaning-flagstick',
    title: 'A leaning flagstick',
    scenario:
      'Before a downhill chip, may you tilt the upright flagstick toward you so that it traps the ball?',
    choices: ['Yes, from off the green', 'No, you may only center it', 'Yes, if it stays in the hole'],
    correctIndex: 1,
    explanation:
      'You may leave the flagstick as it is or center it. Tilting it for an advantage is a penalty if your ball then hits it.',
    ruleNumber: '13.2a(1)',
  },
];
