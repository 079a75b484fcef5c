import type { Topic } from './topic.ts';

export const SHORT_GAME_TOPICS: Topic[] = [
  {
    id: 'fatChips',
    question: 'Why do I chunk my chips?',
    kind: 'fault',
    faultCodes: ['fatChip'],
    summary: 'A fat chip is the leading edge digging in before the ball.',
    points: [
      'The ball far back with the hands far forward, which sharpens the edge',
      'Leaning away from the target',
      'A long backswing that you have to slow down',
    ],
    check: 'Make practice swings on grass. The sole should skid and bruise it, not cut it.',
    advice: 'Narrow your stance, center the ball, keep your weight forward and turn your chest through.',
  },
  {
    id: 'bladedChips',
    question: 'Why do I blade my chips?',
    kind: 'fault',
    faultCodes: ['thinChip'],
    summary: 'A bladed chip is caught on the way up, so the leading edge meets the middle of the ball.',
    points: [
      'Scooping to lift it',
      'Your chest backing away from the target',
      'Flinching from an earlier fat one',
    ],
    check: 'Hold your finish. A clubhead higher than your hands on a short chip means you scooped.',
    advice: 'Set your shirt buttons just ahead of the ball, keep them there, and brush the grass.',
  },
  {
    id: 'chipDistance',
    question: 'How do I chip it closer?',
    kind: 'fault',
    faultCodes: ['chipDistance'],
    summary: 'Chipping distance is a landing spot plus predictable roll.',
    points: [
      'Looking at the hole instead of a landing spot',
      'A strike that varies',
      'Changing the effort instead of the length of swing',
    ],
    check:
      'Put a towel where you want to land it. Hitting the towel and finishing far away means the spot was wrong, not the swing.',
    advice: 'Land it {3 ft} onto the green and change clubs to change the roll.',
  },
  {
    id: 'basicChip',
    question: 'How do I play a basic chip?',
    kind: 'skill',
    faultCodes: ['chipDistance', 'fatChip'],
    summary:
      'Putt when you can, chip when you can’t putt, and pitch only when you have to carry something. A chip flies low and rolls.',
    points: [
      'Feet close, weight on the lead side',
      'Grip down and stand near the ball',
      'Rock your chest with quiet wrists',
    ],
    check:
      'On a flat green, a pitching wedge should roll about as far as it flies, and an 8 iron at least twice as far.',
    advice: 'Learn one stroke with two clubs before you add a third.',
  },
  {
    id: 'pitch',
    question: 'How do I hit a pitch shot?',
    kind: 'skill',
    faultCodes: ['chipDistance', 'fatChip'],
    summary:
      'A pitch flies farther than it rolls. The rounded sole, called the bounce, slides on the turf and forgives a small miss.',
    points: [
      'Ball centered, shaft almost upright',
      'A little wrist hinge going back',
      'Chest turning through to face the target',
    ],
    check: 'Listen for a soft thump on the grass, with little or no divot.',
    advice: 'Think of an underhand toss, the same length back and through.',
  },
  {
    id: 'partialWedge',
    question: 'How do I control partial wedges?',
    kind: 'skill',
    faultCodes: ['chipDistance', 'approachDistance'],
    summary:
      'Inside a full wedge, the length of your backswing sets the distance and the rhythm stays the same.',
    points: [
      'Three lengths: hip, chest and shoulder high',
      'A narrower stance with weight slightly forward',
      'A finish as long as the backswing',
    ],
    check: 'Hit five balls with each length. They should land within {8 yd} of each other.',
    advice: 'Write down those three carries for each wedge, and pick the nearest on the course.',
  },
  {
    id: 'flop',
    question: 'How do I hit a flop shot?',
    kind: 'skill',
    faultCodes: ['thinChip', 'chipDistance'],
    summary:
      'A high, soft shot needs grass under the ball. Without that cushion, play a normal pitch and accept a longer putt.',
    points: [
      'Open the face, then take your grip',
      'Wide stance, ball forward, hands level with it',
      'A long, unhurried swing that keeps moving',
    ],
    check: 'At waist height in the follow-through, the face should point at the sky.',
    advice: 'Your first job is to finish on the green. Land it past the trouble with room to spare.',
  },
  {
    id: 'bunker',
    question: 'How do I get out of a bunker?',
    kind: 'fault',
    faultCodes: ['bunkerPlay'],
    summary: 'From a greenside bunker you hit the sand, and the sand carries the ball out.',
    points: [
      'Slowing down in the sand',
      'Leaning back, so the club enters too early',
      'A square face with hands forward, which digs',
    ],
    check:
      'In a practice bunker, draw a line and swing without a ball. Your splash should start on the line each time.',
    advice:
      'Open the face, play the ball forward, keep your weight on the lead foot, enter {2 in} behind it and finish the swing.',
  },
  {
    id: 'bladedBunker',
    question: 'Why do I blade bunker shots?',
    kind: 'fault',
    faultCodes: ['bunkerPlay', 'thinChip'],
    summary: 'A bladed bunker shot often hits the sand too early and bounces up into the ball.',
    points: [
      'Falling back to lift it',
      'Knees straightening through the shot',
      'The ball too far back in your stance',
    ],
    check: 'Look at the mark in the sand. It should run under where the ball sat, not end before it.',
    advice: 'Widen your stance, sit lower, and stay on your lead side from start to finish.',
  },
  {
    id: 'firmSand',
    question: 'How do I play from wet or hard sand?',
    kind: 'skill',
    faultCodes: ['bunkerPlay'],
    summary: 'In firm sand, or from a plugged lie, you need the club to dig instead of skid.',
    points: [
      'A square face',
      'Ball near center, weight well forward',
      'A steeper swing into the sand {1 in} behind the ball',
    ],
    check:
      'Judge the firmness with your feet as you take your stance. Testing it with a hand or club is a penalty.',
    advice: 'Swing softer from firm sand and harder when it’s buried. Both come out low and run.',
  },
  {
    id: 'fairwayBunker',
    question: 'How do I play a fairway bunker shot?',
    kind: 'skill',
    faultCodes: ['bunkerPlay', 'fatShot'],
    summary: 'From a fairway bunker you hit the ball first. Slightly thin is a good miss.',
    points: [
      'Enough loft to clear the lip easily',
      'Grip down and dig in only a little',
      'Quiet legs and a three-quarter swing',
    ],
    check: 'If you have to wonder whether the club clears the lip, take more loft.',
    advice: 'Look at the front of the ball and stay tall through it.',
  },
  {
    id: 'tightLie',
    question: 'How do I chip from a tight lie?',
    kind: 'skill',
    faultCodes: ['thinChip', 'fatChip'],
    summary:
      'Bare ground leaves little room under the ball, so choose the shot that needs the least precision.',
    points: [
      'Less loft, or the putter',
      'Stand closer, with the heel slightly off the ground',
      'Weight forward and a putting stroke',
    ],
    check: 'Rehearse nearby. If the sole bounces off the ground, put the sand wedge away.',
    advice: 'Run it with an 8 iron or hybrid whenever nothing is in the way.',
  },
  {
    id: 'roughChip',
    question: 'How do I chip from thick rough?',
    kind: 'skill',
    faultCodes: ['chipDistance', 'recoveryPlay'],
    summary: 'Grass slows the club and takes off the spin, so the lie chooses the shot.',
    points: [
      'Sitting down: open a sand wedge and play it like a bunker shot',
      'Sitting up: grip down and sweep it with less loft',
      'Either way, allow for more roll',
    ],
    check: 'Make practice swings in similar grass, well clear of the ball, to feel the resistance.',
    advice: 'Hold on a little firmer, keep the club moving, and aim for the wide part of the green.',
  },
  {
    id: 'chipYips',
    question: 'What can I do about chipping yips?',
    kind: 'fault',
    faultCodes: ['fatChip', 'nerves'],
    summary:
      'Chipping yips usually begin with a technique that has no margin for error. The flinch comes later.',
    points: [
      'A steep, digging strike that your hands try to save',
      'Attention fixed on the moment of contact',
      'Standing over it too long',
    ],
    check: 'Chip with your trail hand only. If that is smooth, your touch is intact.',
    advice:
      'Use the sole with an upright shaft, and go within two seconds of your last look. Putt from off the green while you rebuild.',
  },
];
