import type { Milestone } from './milestone.ts';

export const SKILL_MILESTONES: Milestone[] = [
  {
    id: 'grip',
    title: 'Hold the club',
    summary: 'Your hands are your only link to the club. Ten minutes here helps every shot after it.',
    category: 'approach',
    diagram: 'grip',
    lesson: [
      {
        heading: 'Fingers, not palm',
        text: 'Lay the handle across the fingers of your [lead hand] and close it. You should see two knuckles.',
      },
      {
        heading: 'Cover the thumb',
        text: 'Add your [trail hand] just below, so its palm hides your lead thumb. The hands touch.',
      },
      {
        heading: 'Hold it lightly',
        text: 'Squeeze about 4 out of 10, so your wrists can move. Check that the [clubface] is [square].',
      },
    ],
    location: 'backyard',
    warmUpId: 'loose-arm-swings',
    drillIds: ['grip-builder', 'face-check'],
    goal: { type: 'drills' },
  },
  {
    id: 'first-putts',
    title: 'Your first putts',
    summary: 'The smallest swing in golf, and the quickest to learn. A carpet and a mug will do.',
    category: 'putting',
    diagram: {
      scene: 'green',
      parts: ['hole', 'rails', 'putt', 'putter'],
      labels: ['{3 ft}'],
      caption: 'Straight back, straight through',
    },
    lesson: [
      {
        heading: 'Eyes over the ball',
        text: 'For a [putt], bend from the hips and let your arms hang, with both thumbs on top of the handle.',
      },
      {
        heading: 'Rock your shoulders',
        text: 'Aim the [clubface] first. Swing back and through like a pendulum, with quiet wrists.',
      },
      {
        heading: 'Stay still',
        text: 'Start {3 ft} from the hole, on a carpet or a [green]. Look at where the ball was until you hear it drop.',
      },
    ],
    location: 'indoor',
    warmUpId: 'coin-taps',
    drillIds: ['putter-gate', 'listen-for-it'],
    substituteDrillIds: ['tension-dial', 'stand-up-putts'],
    goal: { type: 'drills' },
  },
  {
    id: 'long-putts',
    title: 'Roll it close',
    summary: 'From far away, the right speed matters more than the right direction.',
    category: 'putting',
    diagram: {
      scene: 'green',
      parts: ['teeLadder', 'putter'],
      labels: ['{15 ft}', '{25 ft}', '{35 ft}'],
      caption: 'A longer stroke rolls farther',
    },
    lesson: [
      {
        heading: 'Two putts is a win',
        text: 'A [lag putt] only has to stop within a big step of the hole and leave a [tap-in].',
      },
      {
        heading: 'Longer, not harder',
        text: 'Keep one rhythm for every putt. To roll it farther, make the stroke bigger.',
      },
      {
        heading: 'Look, then feel',
        text: 'Rehearse while you look at the hole. On a slope, aim to the high side to allow for [break].',
      },
    ],
    location: 'puttingGreen',
    warmUpId: 'find-the-roll',
    drillIds: ['leapfrog', 'lag-ladder'],
    substituteDrillIds: ['pace-it-off', 'read-with-your-feet'],
    goal: { type: 'drills' },
  },
  {
    id: 'first-chips',
    title: 'Your first chips',
    summary: 'A little hop and a long roll gets you onto the green from just beside it.',
    category: 'shortGame',
    diagram: {
      scene: 'flight',
      parts: ['runner', 'club'],
      labels: ['Land it, let it roll'],
      caption: 'A small hop, then a putt',
    },
    lesson: [
      {
        heading: 'Stand narrow',
        text: 'For a [chip], put your feet close together and lean a little toward the target. Stay there.',
      },
      {
        heading: 'Brush the grass',
        text: 'Use your putting stroke with a [wedge] or short [iron]. Its [loft] lifts the ball, so you don’t have to.',
      },
      {
        heading: 'Pick a landing spot',
        text: 'Land the ball a step or two onto the [green] and let it roll the rest.',
      },
    ],
    location: 'backyard',
    warmUpId: 'brush-the-grass',
    drillIds: ['putt-chip', 'towel-ladder'],
    substituteDrillIds: ['toss-and-roll', 'stand-tall-chips'],
    goal: { type: 'drills' },
  },
  {
    id: 'stance',
    title: 'Stand and aim',
    summary: 'Many bad shots are decided before the club moves. Set up the same way every time.',
    category: 'approach',
    diagram: {
      scene: 'station',
      parts: ['targetLine', 'feet', 'tracks', 'club', 'ball'],
      labels: ['Like train tracks'],
      caption: 'Body parallel to the target line',
    },
    lesson: [
      {
        heading: 'Club first, feet second',
        text: 'Point the [clubface] down the [target line]. Then set your feet, hips and shoulders parallel to it.',
      },
      {
        heading: 'Stand like an athlete',
        text: 'At [address], your feet are shoulder width apart. Tip from the hips, soften your knees and let your arms hang.',
      },
      {
        heading: 'Place the ball',
        text: 'In the middle of your feet for a short [iron]. Inside your front heel for the [driver].',
      },
    ],
    location: 'backyard',
    warmUpId: 'hinge-and-turn',
    drillIds: ['spot-aiming', 'set-up-audit'],
    goal: { type: 'drills' },
  },
  {
    id: 'half-swings',
    title: 'Get it airborne',
    summary: 'A half swing teaches clean contact. Distance comes later, and by itself.',
    category: 'approach',
    diagram: {
      scene: 'golfer',
      poses: ['halfBack', 'halfThrough'],
      parts: [],
      labels: ['L back', 'L through'],
      caption: 'Arm and club make an L',
    },
    lesson: [
      {
        heading: 'Swing from L to L',
        text: 'With a short [iron], turn back until your front arm is level and the club points up. Mirror it going through.',
      },
      {
        heading: 'Ball, then ground',
        text: 'The club brushes the grass just after the ball. A small [divot] there is a good sign.',
      },
      {
        heading: 'Misses are normal',
        text: 'Everyone hits some [fat] and some [thin]. Put the ball on a low [tee] until half of them fly.',
      },
    ],
    location: 'range',
    warmUpId: 'loose-arm-swings',
    drillIds: ['clip-the-tee', 'l-to-l'],
    goal: { type: 'drills' },
  },
  {
    id: 'tee-shots',
    title: 'Off the tee',
    summary: 'Make a full swing that you can finish in balance. Straight beats far.',
    category: 'teeShots',
    diagram: {
      scene: 'golfer',
      poses: ['top', 'impact', 'finish'],
      parts: [],
      labels: ['Turn', 'Sweep', 'Hold'],
      caption: 'Finish facing the target',
    },
    lesson: [
      { heading: 'Tee it high', text: 'Set the [tee] so half the ball shows above the top of the [driver].' },
      {
        heading: 'Turn and sweep',
        text: 'Turn your back to the target, then sweep the ball away at three-quarter speed.',
      },
      {
        heading: 'Hold your finish',
        text: 'Count to three, chest to the target. If the driver won’t find the [fairway], tee off with a [hybrid].',
      },
    ],
    location: 'range',
    warmUpId: 'hinge-and-turn',
    drillIds: ['leave-the-tee', 'hold-the-finish'],
    goal: { type: 'drills' },
  },
  {
    id: 'sand',
    title: 'Out of the sand',
    summary: 'The one shot where you miss the ball on purpose. Anywhere on the grass is a success.',
    category: 'shortGame',
    diagram: {
      scene: 'impact',
      parts: ['sand', 'splash', 'entryLine', 'ball', 'openWedge'],
      labels: ['{2 in} behind'],
      caption: 'Take the sand, and the ball follows',
    },
    lesson: [
      {
        heading: 'Dig in and hover',
        text: 'In a [bunker], wiggle your feet in. Hold your [wedge] above the sand: resting it behind the ball is a penalty.',
      },
      {
        heading: 'Splash the sand',
        text: 'Hit {2 in} behind the ball and keep swinging. Throw the sand onto the [green].',
      },
      {
        heading: 'Rake on your way out',
        text: 'Walk in and out on the low side, and smooth your footprints for the next player.',
      },
    ],
    location: 'shortGameArea',
    warmUpId: 'brush-the-grass',
    drillIds: ['line-in-the-sand', 'splash-the-island'],
    goal: { type: 'drills' },
  },
];
