import type { Topic } from './topic.ts';

export const PUTTING_TOPICS: Topic[] = [
  {
    id: 'threePutt',
    question: 'How do I stop three-putting?',
    kind: 'fault',
    faultCodes: ['puttingPace', 'shortPutts'],
    summary: 'Most three-putts come from the pace of the first putt, not its line.',
    points: [
      'Reading the break and forgetting the slope up or down',
      'Hitting harder instead of swinging longer',
      'Off-center strikes that come up short',
    ],
    check:
      'Roll ten putts from {30 ft}. If fewer than six stop within {3 ft}, work on pace. Otherwise work on the short ones.',
    advice: 'Make your practice strokes while looking at the hole, then go while the feel is fresh.',
  },
  {
    id: 'lagPutting',
    question: 'How do I control pace on long putts?',
    kind: 'skill',
    faultCodes: ['puttingPace'],
    summary: 'Good pace comes from one rhythm and a stroke that grows with the distance.',
    points: [
      'See the putt from the side to judge its length',
      'Stand a little taller with a light grip',
      'Let the backstroke supply the energy',
    ],
    check:
      'Putt, and call short, long or good before you look up. Your calls should improve within ten balls.',
    advice: 'Before each round, roll a few to the fringe, uphill and downhill.',
  },
  {
    id: 'puttsShort',
    question: 'Why do I leave putts short?',
    kind: 'fault',
    faultCodes: ['puttingPace'],
    summary: 'Putts that keep finishing short are either mishit or aimed to stop at the front edge.',
    points: [
      'Fear of the putt coming back',
      'Missing the center of the face',
      'A backstroke too short for the green’s speed',
    ],
    check: 'Wrap two rubber bands around the face, either side of the center. You’ll feel each mishit.',
    advice:
      'Inside {15 ft}, picture the ball stopping {1 ft} past the hole. From long range, half should finish short.',
  },
  {
    id: 'fastGreens',
    question: 'How do I putt on fast greens?',
    kind: 'skill',
    faultCodes: ['puttingPace', 'greenReading'],
    summary: 'When putts race past, the stroke is too long for the surface. A slower ball also breaks more.',
    points: [
      'A shorter stroke with the same rhythm',
      'More break than you first see',
      'A target short of the hole when it’s downhill',
    ],
    check: 'Use one stroke uphill and downhill on the practice green, and pace off the difference.',
    advice: 'Picture the ball toppling in on its last turn.',
  },
  {
    id: 'shortPutts',
    question: 'Why do I miss short putts?',
    kind: 'fault',
    faultCodes: ['shortPutts'],
    summary: 'From close range, the angle of the face at impact decides almost everything.',
    points: [
      'A face aimed off line at address',
      'Peeking early, which moves your shoulders',
      'Doubt about the line, so you steer it',
    ],
    check:
      'Putt through a gate of two tees, just wider than the ball, {12 in} ahead. Getting through means the read is the problem.',
    advice: 'Choose a line, aim the face, and listen for the ball to drop before you look.',
  },
  {
    id: 'greenReading',
    question: 'How do I read greens?',
    kind: 'skill',
    faultCodes: ['greenReading'],
    summary: 'Most golfers play too little break and miss on the low side.',
    points: [
      'Find the overall tilt as you walk up',
      'Look from the low side and feel the slope in your feet',
      'Give most weight to the last third, where the ball is slowest',
    ],
    check: 'For one round, count misses above and below the hole. They should be about even.',
    advice: 'Choose the pace first, then a start line, and treat it as a straight putt to that spot.',
  },
  {
    id: 'puttStartLine',
    question: 'Why do I push or pull my putts?',
    kind: 'fault',
    faultCodes: ['shortPutts'],
    summary: 'A putt starts very close to where the face points.',
    points: [
      'Aim that is off, with a stroke that compensates',
      'A ball position that wanders',
      'Hands taking over from the shoulders',
    ],
    check:
      'Aim the line on your ball at a straight putt. If it looks wrong from address, your eyes need retraining.',
    advice: 'Roll putts over a coin {2 ft} ahead until you hit it eight times in ten.',
  },
  {
    id: 'puttingYips',
    question: 'What can I do about the yips?',
    kind: 'fault',
    faultCodes: ['shortPutts', 'nerves'],
    summary:
      'The yips are an involuntary jerk near impact. Trying harder feeds them, and a different movement often quiets them.',
    points: ['Attention fixed on the ball and the result', 'A dominant trail hand', 'Freezing over the putt'],
    check: 'Hit short putts while looking at the hole. If the jerk fades, anticipation is the trigger.',
    advice:
      'Try a claw or lead-hand-low grip with a brisk routine. If you notice a tremor away from golf too, ask a doctor.',
  },
  {
    id: 'puttingSetup',
    question: 'How should I set up to putt?',
    kind: 'skill',
    faultCodes: ['shortPutts', 'puttingPace'],
    summary: 'Any putting grip works if it keeps your wrists quiet and you can repeat it.',
    points: [
      'Eyes over the ball or just inside it',
      'Ball slightly forward of center',
      'Shoulders move the putter while your legs stay still',
    ],
    check: 'Drop a ball from the bridge of your nose. It should land on your ball or just inside.',
    advice: 'Test any change with 20 putts from {5 ft}, and keep what holes more.',
  },
  {
    id: 'fringe',
    question: 'Should I putt from the fringe?',
    kind: 'skill',
    faultCodes: ['puttingPace', 'clubSelection'],
    summary: 'From short, dry grass, an average putt usually finishes closer than an average chip.',
    points: [
      'Putt when the ground ahead is smooth',
      'Chip when it’s wet, long or bumpy',
      'Lengthen the stroke instead of hitting harder',
    ],
    check: 'Play five balls each way from one spot, and compare the worst of each.',
    advice: 'Count the fringe twice when you judge the distance.',
  },
];
