import type { Topic } from './topic.ts';

export const MENTAL_TOPICS: Topic[] = [
  {
    id: 'nerves',
    question: 'How do I handle first-tee nerves?',
    kind: 'fault',
    faultCodes: ['nerves'],
    summary:
      'Nerves mean you care, and you can hit good shots with them. They mostly make you quick and tight.',
    points: [
      'Thinking about who is watching',
      'Rushing to get it over with',
      'A club that you don’t trust yet',
    ],
    check: 'Rate your grip pressure from 1 to 10 over the ball. Above 6, step away and start again.',
    advice:
      'Take your most reliable club, breathe out for longer than you breathe in, and think only of holding your finish.',
  },
  {
    id: 'choking',
    question: 'Why do I choke when I’m playing well?',
    kind: 'fault',
    faultCodes: ['nerves', 'lostFocus'],
    summary: 'A good score slips when you stop playing shots and start protecting a number.',
    points: [
      'Adding up the card early',
      'Steering away from trouble instead of swinging to a target',
      'A routine that speeds up or slows down',
    ],
    check: 'Think back to the last time. On which hole did you first work out what you might shoot?',
    advice: 'Play in three-hole sets. Choose safe targets and make free swings at them.',
  },
  {
    id: 'anger',
    question: 'How do I get over a bad shot?',
    kind: 'fault',
    faultCodes: ['frustration'],
    summary: 'A bad shot costs one stroke. Carrying it to the next shot is what costs three.',
    points: [
      'Expecting your best shot every time',
      'Trying to win the stroke straight back',
      'Fixing your swing mid-round',
    ],
    check: 'Look at the hole after each double bogey on your last card. Was it worse than your usual?',
    advice: 'Be annoyed for ten steps. Then breathe out, look up, and choose the easiest next shot.',
  },
  {
    id: 'focus',
    question: 'How do I stay focused for a whole round?',
    kind: 'fault',
    faultCodes: ['lostFocus'],
    summary: 'Nobody concentrates for four hours. You need about 30 seconds per shot, and rest in between.',
    points: ['No clear start to each shot', 'A vague target', 'Thinking about golf the whole way around'],
    check: 'Put a dot on the card for each shot you hit without a specific target.',
    advice:
      'Use a cue such as fastening your glove to switch on, and switch off when the club goes back in the bag.',
  },
  {
    id: 'backNine',
    question: 'Why do I fall apart on the back nine?',
    kind: 'fault',
    faultCodes: ['lostFocus', 'nerves'],
    summary: 'A late slump is more often fuel and attention than technique.',
    points: [
      'Too little food and water',
      'Counting your score at the turn',
      'Tired legs, so the arms take over',
    ],
    check: 'Compare the first six and last six holes on your last three cards.',
    advice: 'Sip water on each tee, snack every few holes, and take one more club late in the round.',
  },
  {
    id: 'routine',
    question: 'How do I build a pre-shot routine?',
    kind: 'skill',
    faultCodes: ['lostFocus', 'nerves'],
    summary: 'A routine separates deciding from doing, so that you’re never doing both over the ball.',
    points: [
      'Behind the ball: choose the target and club',
      'One rehearsal and one breath',
      'Step in, aim, look once and go',
    ],
    check:
      'Time five shots from stepping in to impact. They should be within a couple of seconds of each other.',
    advice: 'Use it for the last ten balls of every practice, or it won’t be there on the course.',
  },
  {
    id: 'overthinking',
    question: 'How do I stop overthinking?',
    kind: 'fault',
    faultCodes: ['lostFocus', 'nerves'],
    summary: 'A downswing takes about a quarter of a second, which is too short for instructions.',
    points: [
      'Taking range thoughts onto the course',
      'A new fix after every miss',
      'Standing still for too long',
    ],
    check: 'Say your swing thought aloud. More than three words is too many.',
    advice:
      'Keep one cue for the whole round, about rhythm or the target, and hum through the swing if your mind gets busy.',
  },
  {
    id: 'confidence',
    question: 'How do I get my confidence back?',
    kind: 'fault',
    faultCodes: ['frustration', 'nerves'],
    summary:
      'Every golfer has bad stretches. Confidence comes back after a few small successes, not before them.',
    points: [
      'Remembering only the bad shots',
      'Changing something every week',
      'Judging each round against your best ever',
    ],
    check:
      'Write down your three best shots from your last round. If that’s hard, your memory is being unfair to you.',
    advice:
      'Play nine from the forward tees without a card, and keep practice to one easy goal for two weeks.',
  },
  {
    id: 'rangeToCourse',
    question: 'Why am I good on the range but bad on the course?',
    kind: 'fault',
    faultCodes: ['nerves', 'lostFocus'],
    summary:
      'The range gives you a flat lie, the same club and another try. The course gives you none of those.',
    points: ['Hitting one club over and over', 'No target and no consequence', 'Mats that hide fat shots'],
    check: 'Hit ten balls with a new club and target each time. That result is your real level.',
    advice: 'Spend the last third of each session playing your course in your head, one ball per shot.',
  },
  {
    id: 'water',
    question: 'How do I hit over water?',
    kind: 'fault',
    faultCodes: ['nerves', 'riskyTargets'],
    summary: 'Trouble takes over when it’s the clearest picture in your mind.',
    points: [
      'Thinking about where not to go',
      'Trying to lift the ball over it',
      'A club that clears only with a perfect strike',
    ],
    check: 'Would this club carry it eight times in ten on the range? If not, change the club or the route.',
    advice: 'Take one more club, and make your last look at a small target beyond the trouble.',
  },
  {
    id: 'slowPlay',
    question: 'How do I cope with slow play?',
    kind: 'skill',
    faultCodes: ['lostFocus', 'frustration'],
    summary: 'You can’t set the pace of the course, but you can keep the pace of your own routine.',
    points: [
      'When waiting, leave the club in the bag until it’s nearly your turn',
      'Make two loose swings after a long delay',
      'When pushed, walk faster and swing at the same speed',
    ],
    check: 'Notice whether your worst shots follow a wait or a rush.',
    advice: 'Be ready when it’s your turn, and let a faster group through.',
  },
  {
    id: 'warmUp',
    question: 'How should I warm up?',
    kind: 'skill',
    faultCodes: ['quickTempo', 'puttingPace'],
    summary: 'A warm-up finds today’s rhythm and green speed. It isn’t the time to fix anything.',
    points: [
      'Three minutes of brisk walking, gentle turns and easy swings',
      'A few balls from wedge up to your first tee shot',
      'Long putts for pace, then a few short ones',
    ],
    check: 'If your first three holes are usually your worst, you’re warming up on the course.',
    advice: 'With only ten minutes, skip the range: move, swing and putt.',
  },
  {
    id: 'practiceHabits',
    question: 'How often should I practice?',
    kind: 'skill',
    faultCodes: ['lostFocus'],
    summary:
      'Three focused half hours a week do more than one long session, and they’re kinder to your body.',
    points: [
      'One priority at a time',
      'Slow repetitions first, then changing targets',
      'A scored test to finish',
    ],
    check: 'If you can’t say what you scored last session, you can’t know whether it’s working.',
    advice: 'Stop when your strike or attention fades, and leave a rest day after lots of full swings.',
  },
  {
    id: 'beginner',
    question: 'I’m new to golf. Where do I start?',
    kind: 'skill',
    faultCodes: ['thinShot', 'puttingPace'],
    summary:
      'Whether you’re starting or coming back, work from the hole outward. Small swings teach the contact that big ones need.',
    points: [
      'Putts and chips first',
      'Then half swings with a short iron from a tee',
      'Then nine holes from the forward tees',
    ],
    check: 'When seven of ten half swings get airborne, you’re ready for a short course.',
    advice: 'Keep sessions short, and pick up whenever a hole stops being fun.',
  },
];
