import type { Topic } from './topic.ts';

export const MOVEMENT_TOPICS: Topic[] = [
  {
    question: 'What is early extension?',
    phrases: 'early extension, early extend, hip toward ball, hip thrust, goat hump, no room arm',
    kind: 'fault',
    faultCodes: ['earlyExtension'],
    summary:
      'Early extension is your hips moving toward the ball on the way down. Your arms lose their room, so you block, hook or shank it.',
    points: [
      'Starting with your weight on your heels',
      'Pushing off the trail toe instead of turning the lead hip back',
      'Standing up to rescue a steep downswing',
    ],
    check: 'Rehearse with your backside touching a chair. It should still touch at impact.',
    advice: 'Feel your lead hip move back, away from the ball, as you start down.',
  },
  {
    question: 'How do I stay in my posture?',
    isMainTopic: true,
    phrases:
      'lose posture, loss posture, stay posture, stand up, lift head, head down, head up, look up, head move, head still, stay down, spine angle, come out shot, dip, stay-behind, eye on ball',
    kind: 'fault',
    faultCodes: ['lossOfPosture'],
    summary:
      'When your forward bend changes mid-swing, your hands have to find the ball again. “Keep your head down” treats only the symptom.',
    points: [
      'Shoulders turning level instead of on their tilt',
      'Too much bend at address',
      'Lifting the arms in place of turning',
    ],
    check: 'Film a swing from behind your hands, and compare your spine at address and at impact.',
    advice:
      'Turn your lead shoulder down toward the ball going back, and your trail shoulder down coming through.',
  },
  {
    question: 'How do I stop swaying?',
    phrases: 'sway, sway backswing, slide, slide hip, move off ball, lateral',
    kind: 'fault',
    faultCodes: ['sway'],
    summary: 'A sway is the hips sliding sideways instead of turning. It moves the bottom of your swing.',
    points: [
      'Trying to shift your weight by moving your body',
      'Rolling onto the outside of the trail foot',
      'A stance too wide to turn in',
    ],
    check: 'Stand your bag just outside your trail hip. You shouldn’t bump it going back.',
    advice: 'Keep the pressure inside your trail foot and turn that pocket behind you.',
  },
  {
    question: 'What is a reverse spine angle?',
    phrases: 'reverse spine, reverse spine angle, reverse pivot, lean toward target',
    kind: 'fault',
    faultCodes: ['reverseSpineAngle'],
    summary: 'Your upper body leans toward the target at the top, so it tends to fall away on the way down.',
    points: [
      'Hips swaying away from the target',
      'Holding your head rigidly still',
      'Swinging back farther than you can turn',
    ],
    check: 'Face a mirror and stop at the top. Your chest should be over your belt buckle or behind it.',
    advice: 'Shorten the backswing and let your trail hip turn. Stay within a range that feels comfortable.',
  },
  {
    question: 'How do I shift my weight?',
    isMainTopic: true,
    phrases:
      'weight shift, weight transfer, hang back, fall back, fall backward, back foot, weight forward, lean back, front foot, lead side, weight back, back leg, weight left side, weight through, get through ball',
    kind: 'fault',
    faultCodes: ['hangingBack'],
    summary:
      'Your pressure should be moving to the lead foot before the backswing ends. Staying back gives fat, thin and weak shots.',
    points: [
      'Trying to lift the ball',
      'Starting down with the arms',
      'A sway that leaves too far to travel',
    ],
    check: 'Hold your finish and lift your trail foot. You should stay standing.',
    advice: 'Start with your feet together, swing back, step toward the target, then swing through.',
  },
  {
    question: 'How do I smooth out my tempo?',
    isMainTopic: true,
    phrases:
      'tempo, rhythm, timing, rush, rush downswing, too fast swing, too quick, too hard swing, slow down swing, kill ball, out my shoe, get quick, quick at-the-top, how hard swing, swing smooth, swing easy, swing slower, try smash, try crush, try murder',
    kind: 'fault',
    faultCodes: ['quickTempo'],
    summary:
      'Good swings take about three times as long going back as coming down. The damage is usually done at the change of direction.',
    points: [
      'Starting down before the turn is finished',
      'A tight grip and forearms',
      'Too little club, so you force it',
    ],
    check: 'Count “one, two, three” going back and “four” at impact. Notice where you cut it short.',
    advice: 'Hit five balls each at 50%, 70% and 85%. Keep the speed that finds the middle of the face.',
  },
  {
    question: 'How do I stop casting?',
    phrases:
      'cast, flip, scoop, early release, more lag, create lag, get lag, hold lag, lose lag, shaft lean, hand ahead, hand forward, handsy, wristy, flippy, hand active, wrist break down',
    kind: 'fault',
    faultCodes: ['hangingBack', 'fatShot'],
    summary:
      'Casting or flipping spends your wrist angle before the ball. It’s usually a reaction to something earlier.',
    points: ['An open face that you flip to square', 'Weight staying back', 'The body stopping its turn'],
    check: 'Hit a small shot and freeze at hip height. Your lead arm and the shaft should form one line.',
    advice: 'Don’t try to hold the angle. Get your weight forward, keep turning and hit low half shots.',
  },
  {
    question: 'How do I fix a chicken wing?',
    phrases:
      'chicken wing, arm bend, arm collapse, arm straight, elbow bend, fly elbow, arm extension, connected, all arm',
    kind: 'fault',
    faultCodes: ['thinShot', 'overTheTop'],
    summary: 'Arms fold or fly when the body stops turning and they have to finish the job alone.',
    points: [
      'A chest that stalls through impact',
      'A path that cuts across the ball',
      'Arms swinging on after the turn has ended',
    ],
    check: 'Hold a glove under your lead arm for half swings. It should stay there until after impact.',
    advice: 'Keep your arms long but soft, and let your chest carry them through.',
  },
  {
    question: 'How should I grip the club?',
    phrases: 'grip, hold club, interlock, overlap, grip pressure, grip tight, strong grip, weak grip',
    kind: 'skill',
    faultCodes: ['slice', 'hook'],
    summary:
      'Your grip controls the face. Overlap, interlock and ten fingers all work, so choose by comfort.',
    points: [
      'The handle runs through the fingers of your lead hand',
      'Two or three knuckles show at address',
      'Firm fingers, with soft wrists and forearms',
    ],
    check: 'The creases between thumb and forefinger should point toward your trail shoulder.',
    advice: 'If you slice, turn both hands slightly away from the target. If you hook, turn them toward it.',
  },
  {
    question: 'How should I stand to the ball?',
    phrases:
      'stance, setup, set up, posture, stand ball, how far stand ball, stand close, address position, feet wide, fundamental, knee bend, knee flex, bend over, wide feet',
    kind: 'skill',
    faultCodes: ['lossOfPosture', 'earlyExtension'],
    summary: 'A good set-up lets you turn in balance without any mid-swing repairs.',
    points: [
      'Tip from the hips, then soften the knees',
      'Arms hang under your shoulders',
      'Feet shoulder width, weight over your laces',
    ],
    check: 'With an iron, there should be about a hand’s width between the grip and your thighs.',
    advice: 'Build it in the same order every time: clubface, grip, feet, posture.',
  },
  {
    question: 'Where should the ball be in my stance?',
    phrases:
      'ball position, ball stance, ball forward, ball placement, where put ball, where place ball, where should ball be, ball position drive',
    kind: 'skill',
    faultCodes: ['fatShot', 'thinShot'],
    summary: 'Ball position decides where in the arc you make contact.',
    points: [
      'Wedges and short irons in the center',
      'Mid irons to woods one to three balls forward',
      'Driver inside the lead heel',
    ],
    check: 'Lay a club from the ball to between your feet. It often isn’t where it looks from above.',
    advice:
      'Start with your feet together at the ball. Step a little with the lead foot, and set the width with the other.',
  },
  {
    question: 'How do I aim properly?',
    phrases: 'aim, align, alignment, line up, aim right, aim left',
    kind: 'skill',
    faultCodes: ['push', 'pull'],
    summary:
      'The clubface aims at the target. Your body runs parallel to that line, like the near rail of a track.',
    points: [
      'Choose the line from behind the ball',
      'Pick a spot {2 ft} ahead on it',
      'Aim the face first, then set your feet',
    ],
    check: 'Set up, lay a club along your heels and step back. It should point just {left} of the target.',
    advice: 'Change targets every few balls at the range, so that you practice aiming too.',
  },
  {
    question: 'How do I start the takeaway?',
    phrases:
      'takeaway, take away, take club back, start swing, start backswing, wrist hinge, wrist cock, wrist set, wrist do, cup wrist, bow wrist',
    kind: 'skill',
    faultCodes: ['overTheTop', 'quickTempo'],
    summary: 'A quiet first move saves you from corrections later.',
    points: [
      'Chest, arms and club start together',
      'The clubhead stays outside your hands',
      'Wrists hinge gradually, with the lead wrist close to flat at the top',
    ],
    check:
      'Stop when the shaft is level. It should be parallel to your toes, with the face tilted like your spine.',
    advice: 'Put a second ball behind the clubhead and roll it slowly straight back.',
  },
  {
    question: 'Is my backswing too long?',
    phrases:
      'backswing, overswing, over swing, past parallel, at-the-top, across line, laid off, shorten swing',
    kind: 'skill',
    faultCodes: ['reverseSpineAngle', 'quickTempo'],
    summary: 'Your backswing is the correct length when your arms stop as your turn stops.',
    points: [
      'Turn your back toward the target, as far as is comfortable',
      'Keep your hands wide of your head',
      'Keep both hands closed on the grip',
    ],
    check: 'Film what feels like a three-quarter swing. It’s often a full one.',
    advice: 'Hit ten of those and compare the distance. Most golfers lose little and strike it better.',
  },
  {
    question: 'How do I start the downswing?',
    phrases:
      'downswing, start downswing, transition, sequence, hip turn, rotate, rotation, clear hip, use hip, open hip, fire hip, shoulder turn, lower body, use leg, hip do, body turn, use body, arm only',
    kind: 'skill',
    faultCodes: ['overTheTop', 'hangingBack'],
    summary: 'The downswing works from the ground up, like a throw: shift, turn, then arms.',
    points: [
      'Pressure moves to the lead foot first',
      'The lead hip turns back and out of the way',
      'Chest and arms follow, fastest at the ball',
    ],
    check: 'Freeze at impact in slow motion. Your belt buckle should point ahead of the ball.',
    advice: 'Pause for a second at the top, press into your lead foot, then swing through.',
  },
  {
    question: 'How do I finish in balance?',
    phrases:
      'balance, follow through, finish position, hold finish, fall over, fall forward, release club, off balance, stumble, footwork, feet dance, feet move, feet slip, spin out, heel lift',
    kind: 'skill',
    faultCodes: ['hangingBack', 'quickTempo'],
    summary: 'The finish can’t change the shot, but it shows what happened on the way there.',
    points: [
      'Nearly all your weight on the lead foot',
      'Chest facing the target, arms swung freely through',
      'Trail foot up on its toe',
    ],
    check: 'Hold it until the ball lands, and notice which way you tip.',
    advice: 'Hit easy shots with your feet together, then widen your stance and keep that feeling.',
  },
];
