import type { Topic } from './topic.ts';

export const TEE_TOPICS: Topic[] = [
  {
    id: 'slice',
    question: 'Why do I slice?',
    kind: 'fault',
    faultCodes: ['slice', 'overTheTop'],
    summary: 'A slice curves {right} because the face is open to the path of the club at impact.',
    points: [
      'A weak grip that leaves the face open',
      'Shoulders starting the downswing, so the club cuts across the ball',
      'Aiming further {left} to allow for it, which adds curve',
    ],
    check: 'Look at your lead hand at address. If you see fewer than two knuckles, it’s the grip.',
    advice:
      'Fix the face first. Turn both hands away from the target until you see three knuckles, then hit half-speed shots that curve {left}.',
  },
  {
    id: 'hook',
    question: 'Why do I hook it?',
    kind: 'fault',
    faultCodes: ['hook'],
    summary: 'A hook dives {left} because the face is closed to the path of the club.',
    points: [
      'A very strong grip',
      'The body stalling, so the hands roll over',
      'Swinging too far from the inside, often with the ball too far back',
    ],
    check:
      'Four knuckles showing on your lead hand points to the grip. A chest that isn’t facing the target at the finish points to the stall.',
    advice: 'Ease back to two knuckles and keep your chest turning through to the finish.',
  },
  {
    id: 'skiedDrive',
    question: 'Why do I sky my driver?',
    kind: 'fault',
    faultCodes: ['skiedDrive'],
    summary: 'A skied drive comes off the top edge of a club that is still traveling steeply down.',
    points: [
      'The ball too far back in your stance',
      'Your head moving ahead of the ball',
      'A tee so high that the whole ball sits above the crown',
    ],
    check: 'Scuffs on the crown, or a divot with the driver, confirm it.',
    advice:
      'Play it off your lead heel with half the ball above the crown, and keep your head behind it as you sweep.',
  },
  {
    id: 'distance',
    question: 'How do I hit it farther?',
    kind: 'fault',
    faultCodes: ['shortDrives'],
    summary: 'Most golfers lose more distance to strike and launch than to a lack of speed.',
    points: [
      'Contact low on the face or near the heel',
      'Hitting down with the driver, which adds spin',
      'An arms-only backswing with little turn',
    ],
    check:
      'Dust the face with foot powder spray and hit five drives. You want marks at the center or just above it.',
    advice:
      'Find the center first. Then tee it higher, finish your turn, and build speed gradually after a proper warm-up.',
  },
  {
    id: 'overTheTop',
    question: 'How do I stop coming over the top?',
    kind: 'fault',
    faultCodes: ['overTheTop', 'pull'],
    summary:
      'Over the top means the club moves out toward the ball first, then cuts across it. It gives pulls and slices.',
    points: [
      'Shoulders unwinding before pressure reaches the lead foot',
      'A takeaway dragged far inside',
      'An open face that you swing {left} to rescue',
    ],
    check:
      'Lay a headcover just outside the ball and {6 in} behind it. If you clip it, you’re coming across.',
    advice: 'Keep your back to the target a moment longer while your arms drop, then turn through.',
  },
  {
    id: 'drivingAccuracy',
    question: 'How do I hit more fairways?',
    kind: 'fault',
    faultCodes: ['quickTempo', 'slice', 'riskyTargets'],
    summary: 'You don’t need a straight drive. You need one that curves the same way each time.',
    points: [
      'Swinging harder than you can balance',
      'Heel and toe strikes, which curve opposite ways',
      'Aiming down the middle with no allowance for your curve',
    ],
    check: 'Hit ten drives and hold each finish for three seconds. Count the curves each way.',
    advice:
      'Swing at 80%, accept your more common curve, and aim so that it has the whole fairway to work with.',
  },
  {
    id: 'lowFlight',
    question: 'Why is my ball flight so low?',
    kind: 'fault',
    faultCodes: ['thinShot', 'shortDrives'],
    summary:
      'Height comes from loft, speed and a centered strike. Trying to lift the ball takes all three away.',
    points: [
      'Contact low on the face',
      'The ball too far back, or teed too low',
      'Too little loft for your speed',
    ],
    check: 'Hit a 7 iron from a low tee. If that flies well, the strike is the cause.',
    advice: 'Move the ball one ball forward, brush the grass under it and swing to a high finish.',
  },
  {
    id: 'ballooning',
    question: 'Why do my shots balloon?',
    kind: 'fault',
    faultCodes: ['hangingBack', 'shortDrives'],
    summary: 'A high, weak flight means the club has more loft at impact than it was built with.',
    points: [
      'Weight staying on the trail foot',
      'The clubhead passing your hands before the ball',
      'An open face',
    ],
    check: 'At the finish, try to tap your trail toe. If you can’t, your weight stayed back.',
    advice: 'Hit waist-high punch shots with your weight forward and your hands ahead of the ball.',
  },
  {
    id: 'driverSetup',
    question: 'How should I set up with the driver?',
    kind: 'skill',
    faultCodes: ['skiedDrive', 'shortDrives'],
    summary: 'The driver is the one club you hit on the way up, and the set-up does most of that for you.',
    points: [
      'Half the ball above the crown',
      'Ball inside your lead heel, feet just wider than your shoulders',
      'Trail shoulder a little lower than the lead one',
    ],
    check: 'After a good drive the tee is often still standing, and the grass is untouched.',
    advice: 'Set up the same way each time, then sweep the ball off the tee at a speed you can balance.',
  },
  {
    id: 'fairwayWood',
    question: 'How do I hit a fairway wood?',
    kind: 'skill',
    faultCodes: ['thinShot', 'hangingBack'],
    summary:
      'A fairway wood is hit slightly downward, like a long iron. Most tops come from trying to help it up.',
    points: [
      'Ball about {3 in} inside your lead heel',
      'Chest over the ball, not tilted back as with a driver',
      'A smooth change of direction',
    ],
    check: 'Your practice swing should brush the grass at the ball or just after it.',
    advice: 'Start from a low tee and work down to the turf. From a poor lie, take more loft.',
  },
  {
    id: 'longIron',
    question: 'How do I hit hybrids and long irons?',
    kind: 'skill',
    faultCodes: ['thinShot', 'clubSelection'],
    summary: 'Long clubs punish extra effort. They need the same swing as your 7 iron.',
    points: [
      'Ball two balls forward of center',
      'A shallow divot after the ball',
      'A full turn, with no rush from the top',
    ],
    check:
      'If your 4 or 5 iron carries no farther than your 6, a hybrid or lofted wood will serve you better.',
    advice: 'Alternate a 7 iron and the long club, ball for ball, and keep the same rhythm.',
  },
  {
    id: 'draw',
    question: 'How do I hit a draw?',
    kind: 'skill',
    faultCodes: ['overTheTop', 'slice'],
    summary:
      'A draw starts {right} of the target and curves back. The face sets the start, and the path sets the curve.',
    points: [
      'Face aimed slightly {right} of the target',
      'Feet and shoulders aimed twice as far {right}',
      'Your normal swing along the line of your feet',
    ],
    check: 'Pick a marker on your target line. The ball has to start {right} of it.',
    advice: 'Learn it with a 7 iron at 70% before you try it with a driver.',
  },
  {
    id: 'fade',
    question: 'How do I hit a fade?',
    kind: 'skill',
    faultCodes: ['hook', 'push'],
    summary: 'A fade starts {left} of the target and drifts back. It flies a little higher and stops sooner.',
    points: [
      'Face aimed slightly {left} of the target',
      'Feet and shoulders aimed twice as far {left}',
      'Your chest turning all the way through',
    ],
    check: 'The ball should start {left} and never cross the target line.',
    advice: 'Take one more club and swing along your feet without steering it.',
  },
];
