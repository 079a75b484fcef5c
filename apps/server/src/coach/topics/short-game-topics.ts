import type { Topic } from './topic.ts';

export const SHORT_GAME_TOPICS: Topic[] = [
  {
    question: 'Why do I chunk my chips?',
    phrases:
      'fat chip, fat pitch, fat wedge, fat around green, decelerate chip, double hit, fat off green, fat just off green, fat greenside, fat near green, chip go feet, chip go nowhere, twice chip',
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
    question: 'Why do I blade my chips?',
    phrases:
      'thin chip, thin pitch, thin wedge, top chip, thin green, chip across green, chip over green, chip shoot across, chip rocket, scoop chip, flip chip, chip through green',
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
    question: 'How do I chip it closer?',
    phrases:
      'chip closer, chip close, chip distance, chip distance control, chip short, chip long, chip past, chip roll, chip too far, landing spot, more up-and-down, better up-and-down, never up-and-down, cant up-and-down, chip come up short, chip nowhere near, chip run out, chip never close, chip feel, chip touch, chip run past, chip run long, chip way past, chip inside feet, save par',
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
    question: 'How do I play a basic chip?',
    phrases:
      'basic chip, how chip, chip technique, chip setup, bump run, chip and run shot, which club chip, what club chip, chip or pitch, chip or putt, difference chip pitch, what club around green, chip one club, chip with iron, which wedge chip, what wedge chip',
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
    question: 'How do I hit a pitch shot?',
    phrases: 'pitch, bounce, pitch shot',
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
    question: 'How do I control partial wedges?',
    phrases:
      'partial wedge, half wedge, half swing, wedge distance control, wedge-distance, awkward distance, clock system, dial wedge, wedge control, wedge game',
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
    question: 'How do I hit a flop shot?',
    phrases:
      'flop, lob shot, short side, over bunker, chip over bunker, pitch over bunker, high soft, wedge under ball',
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
    question: 'How do I get out of a bunker?',
    phrases:
      'bunker, out bunker, get out bunker, fat bunker, leave bunker, stuck bunker, get stuck bunker, splash, bunker too low, bunker shot, bunker lip',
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
    question: 'Why do I blade bunker shots?',
    phrases: 'thin bunker, thin bunker green, thin out bunker, bunker over green, bunker too far',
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
    question: 'How do I play from wet or hard sand?',
    phrases:
      'wet bunker, wet out bunker, hard packed bunker, firm bunker, plug, plug bunker, fried egg, buried, buried bunker, bunker concrete, bunker compact, bunker rock hard, bunker mud',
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
    question: 'How do I play a fairway bunker shot?',
    phrases: 'fairway bunker, out fairway bunker, get out fairway bunker, long bunker',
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
    question: 'How do I chip from a tight lie?',
    phrases:
      'tight lie, chip tight lie, bare lie, hardpan, hard pan, hard ground, firm ground, dirt, chip mud, tight fairway chip, no grass, thin lie',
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
    question: 'How do I chip from thick rough?',
    phrases:
      'chip rough, chip from rough, chip out rough, pitch rough, rough around green, greenside rough, chip the-rough, the-rough around green',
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
    question: 'What can I do about chipping yips?',
    phrases: 'chip yip, chip flinch, chip nerves, chip freeze, wedge yip',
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
