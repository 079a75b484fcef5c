import type { Topic } from './topic.ts';

export const STRIKE_TOPICS: Topic[] = [
  {
    id: 'fatIrons',
    question: 'Why do I hit my irons fat?',
    kind: 'fault',
    faultCodes: ['fatShot', 'hangingBack'],
    summary:
      'A fat shot means your swing bottoms out behind the ball. With an iron, the low point belongs just after it.',
    points: [
      'Weight staying on the trail foot',
      'A sway off the ball that you don’t get back from',
      'Wrists unhinging early',
    ],
    check:
      'Scratch a line on the turf and make five swings at it. Each mark should start on the target side.',
    advice:
      'Hit half shots with 60% of your weight on the lead foot, and finish with your chest facing the target.',
  },
  {
    id: 'thinIrons',
    question: 'Why do I hit it thin?',
    isMainTopic: true,
    kind: 'fault',
    faultCodes: ['thinShot', 'lossOfPosture'],
    summary: 'A thin shot is struck with the leading edge, because the club is too high or already rising.',
    points: ['Trying to lift the ball', 'Standing up through impact', 'Elbows pulling in'],
    check: 'Push a tee almost flush with the ground, {2 in} ahead of the ball. A good strike takes it out.',
    advice: 'Keep your chest over the ball and let both arms straighten after it. The loft does the lifting.',
  },
  {
    id: 'topping',
    question: 'Why do I top the ball?',
    kind: 'fault',
    faultCodes: ['thinShot', 'hangingBack'],
    summary: 'A top catches the ball above its middle. It’s rarely about lifting your head.',
    points: [
      'Falling back to help the ball up',
      'Arms shortening through tension',
      'The ball too far forward or too far away',
    ],
    check:
      'Make five practice swings. If the club doesn’t brush the grass each time, it won’t with a ball there.',
    advice:
      'Clip a tee out of the ground with small swings, then put a ball on it and keep aiming for the tee.',
  },
  {
    id: 'shank',
    question: 'How do I stop shanking?',
    kind: 'fault',
    faultCodes: ['shank', 'earlyExtension'],
    summary:
      'A shank comes off the hosel. It’s only about {1 in} from a good strike, so it can leave as fast as it came.',
    points: ['Weight moving onto your toes', 'Hips pushing toward the ball', 'Standing too close'],
    check: 'Put a headcover just outside the ball. If you hit it, the club is moving away from you.',
    advice: 'Balance over the middle of your feet and try to hit half shots off the toe.',
  },
  {
    id: 'toeStrike',
    question: 'Why do I hit it off the toe?',
    kind: 'fault',
    faultCodes: ['lossOfPosture', 'overTheTop'],
    summary: 'A toe strike means the club comes back closer to you than it started.',
    points: [
      'Standing up through the ball',
      'Cutting across it from the outside',
      'Reaching for it at address',
    ],
    check: 'Let your trail hand hang off the grip at address. If it swings toward you, you’re reaching.',
    advice: 'Put a tee just outside the ball and try to clip both.',
  },
  {
    id: 'pull',
    question: 'Why do I pull my irons?',
    kind: 'fault',
    faultCodes: ['pull', 'overTheTop'],
    summary: 'A pull starts {left} and stays there, because face and path both point that way.',
    points: [
      'Shoulders open at address',
      'The ball too far forward',
      'The upper body starting the downswing',
    ],
    check: 'Hold a club across your shoulders at address. It should be parallel to your target line.',
    advice: 'Square your shoulders, move the ball back one ball, and start down from the ground up.',
  },
  {
    id: 'push',
    question: 'Why do I push or block it?',
    kind: 'fault',
    faultCodes: ['push', 'earlyExtension'],
    summary: 'A push starts {right} and stays there, because face and path both point that way.',
    points: [
      'Aiming {right} without knowing it',
      'The ball too far back',
      'Hips sliding ahead while the arms trail behind',
    ],
    check: 'Lay a club along your heels after you set up, then look at it from behind.',
    advice: 'Correct your aim first. Then feel your chest and arms turn through together.',
  },
  {
    id: 'approachDistance',
    question: 'Why do my approaches come up short?',
    kind: 'fault',
    faultCodes: ['approachDistance', 'clubSelection'],
    summary: 'Distance misses usually start with the club you chose, and far more finish short than long.',
    points: [
      'Clubbing for your best strike, not your usual one',
      'Counting roll as carry',
      'Ignoring wind, cold and slope',
    ],
    check: 'For one round, mark each approach short, pin high or long.',
    advice:
      'Learn your usual carry with each iron. If most misses are short, club for the back of the green.',
  },
  {
    id: 'hittingGreens',
    question: 'How do I hit more greens?',
    kind: 'skill',
    faultCodes: ['approachDistance', 'riskyTargets'],
    summary: 'Greens come from solid contact and generous targets, much more than from a perfect line.',
    points: [
      'Aim at the middle, wherever the flag is',
      'Take enough club to reach the back half',
      'Swing at a speed that keeps the strike',
    ],
    check: 'Hit ten 7 irons and picture the oval that holds eight of them. That oval is what you’re aiming.',
    advice: 'Play nine holes as if the flags weren’t there, and count your greens.',
  },
  {
    id: 'contact',
    question: 'How do I make more consistent contact?',
    kind: 'skill',
    faultCodes: ['fatShot', 'thinShot'],
    summary:
      'Fat and thin shots are usually one problem: a low point that moves. Solid strikers hit ball, then turf.',
    points: [
      'The same ball position each time',
      'Turning in the backswing without sliding',
      'Pressure on the lead foot before the club arrives',
    ],
    check: 'Lay a towel {4 in} behind the ball. Count how many of ten shots miss it.',
    advice: 'Start with waist-high swings, and lengthen them only when eight of ten are clean.',
  },
  {
    id: 'clubDistances',
    question: 'How do I find my club distances?',
    kind: 'skill',
    faultCodes: ['approachDistance', 'clubSelection'],
    summary:
      'There’s no distance you should hit a club. What matters is knowing how far yours usually travels.',
    points: [
      'Hit ten balls per club at course speed',
      'Drop the longest two and the shortest two',
      'Average the rest, roll included',
    ],
    check:
      'Neighboring irons should be about {10 yd} apart. Two that go the same distance point to strike or too little loft.',
    advice:
      'Measure every other club, fill in the gaps, and put the numbers in your bag here so game plans use them.',
  },
  {
    id: 'backspin',
    question: 'How do I get backspin?',
    kind: 'skill',
    faultCodes: ['fatShot', 'chipDistance'],
    summary: 'Spin comes from clean friction, loft and speed. Chopping down harder doesn’t add it.',
    points: ['Clean, dry grooves', 'Ball-first contact from short grass', 'A ball with a urethane cover'],
    check: 'Grass stains on the middle of the face mean something got between club and ball.',
    advice: 'Work on the strike, and plan for extra roll whenever you’re in rough or the grass is wet.',
  },
  {
    id: 'punch',
    question: 'How do I hit a punch shot?',
    kind: 'skill',
    faultCodes: ['recoveryPlay', 'hangingBack'],
    summary: 'A low shot needs less loft and less speed, because speed makes the ball climb.',
    points: [
      'Two extra clubs, gripped down',
      'Ball just behind center, weight forward',
      'A short, low finish',
    ],
    check: 'If your hands finish above your shoulders, you swung too hard.',
    advice: 'Swing from hip high to hip high and allow for plenty of run.',
  },
];
