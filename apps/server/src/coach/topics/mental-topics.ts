import type { Topic } from './topic.ts';

export const MENTAL_TOPICS: Topic[] = [
  {
    question: 'How do I handle first-tee nerves?',
    phrases:
      'nerves, first-tee, first-tee nerves, people watch, someone watch, anyone watch, everyone watch, stranger, embarrass, better player, with boss, intimidate, look stupid, look idiot, fool myself, in front people, tense up, heart race, in law',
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
    question: 'Why do I choke when I’m playing well?',
    phrases:
      'choke, pressure, close out, bottle, good round going, last few hole, final hole, think score, protect score, finish round, down stretch, 17 18, last hole, closing hole, money on the line, in competition, in tournament, when it count, when it matter, card in hand, for money, steer, guide it, blow lead',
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
    question: 'How do I get over a bad shot?',
    phrases:
      'anger, anger bad shot, over bad shot, after bad shot, after bad hole, one bad hole, one bad shot, bounce back, throw club, lose head, lose cool, stay calm, spiral, meltdown, let go, dwell, anger after, get anger, move on after, reset after, lose my mind, snap club, break club, chill out, calm down',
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
    question: 'How do I stay focused for a whole round?',
    phrases:
      'stay focus, lose focus, keep focus, cant focus, concentrate, concentration, distract, mind wander, zone out, careless, switch off, focus drift, focus go, mentally check out, bored, lazy shot, stay present',
    kind: 'fault',
    faultCodes: ['lostFocus'],
    summary: 'Nobody concentrates for four hours. You need about 30 seconds per shot, and rest in between.',
    points: ['No clear start to each shot', 'A vague target', 'Thinking about golf the whole way around'],
    check: 'Put a dot on the card for each shot you hit without a specific target.',
    advice:
      'Use a cue such as fastening your glove to switch on, and switch off when the club goes back in the bag.',
  },
  {
    question: 'Why do I fall apart on the back nine?',
    phrases:
      'back-nine, fall apart, fall apart back-nine, tired, fatigue, out steam, out gas, energy, late round, fade late, eat, snack, stamina, knackered, exhausted, gassed, wheel fall off, wheel come off, collapse',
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
    question: 'How do I build a pre-shot routine?',
    phrases:
      'pre shot, preshot, pre shot routine, routine before shot, shot routine, practice swing should, visualize',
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
    question: 'How do I stop overthinking?',
    phrases:
      'overthink, over think, swing thought, too many thought, think too much, in own head, in my head, freeze over ball, pull trigger, clear mind, too technical, what think about, youtube, too many tip, paralysis, brain off, mind race, second guess',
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
    question: 'How do I get my confidence back?',
    phrases:
      'confidence, slump, quit, give up, hate golf, hate game, plateau, not fun, enjoy, hopeless, lost swing, doubt, commit, sell club, fed up, swing feel off, forgot how, swing disappear, demoralized, discouraged, motivation, motivated, cant hit anything, depressing',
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
    question: 'Why am I good on the range but bad on the course?',
    phrases:
      'range course, range but, range swing, range game, practice swing but, mat grass, simulator course, range then, range hero, range only, range translate, range transfer, great range, fine range, practice swing perfect, real round range',
    kind: 'fault',
    faultCodes: ['nerves', 'lostFocus'],
    summary:
      'The range gives you a flat lie, the same club and another try. The course gives you none of those.',
    points: ['Hitting one club over and over', 'No target and no consequence', 'Mats that hide fat shots'],
    check: 'Hit ten balls with a new club and target each time. That result is your real level.',
    advice: 'Spend the last third of each session playing your course in your head, one ball per shot.',
  },
  {
    question: 'How do I hit over water?',
    phrases:
      'over water, nerves water, carry water, forced carry, always water, into water keep, water hole, see water, water front, nemesis hole, same hole, in water, pond, lake, creek, in the drink, island green',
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
    question: 'How do I cope with slow play?',
    phrases: 'slow play, slow group, wait, slow round, group behind, feel rush, pace of play, play faster',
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
    question: 'How should I warm up?',
    phrases:
      'warm-up, warm-up before round, stretch, loosen, slow start, bad start, start badly, first few hole, first hole, opening hole, before tee, before round do, arrive late, running late, car first-tee, start double, start triple, take hole get going',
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
    question: 'How often should I practice?',
    phrases:
      'often practice, how much practice, how long practice, many ball, time week, day week, practice effective, practice smarter, practice properly, structure practice, best way practice, split practice, practice every day, no time practice, much time practice, busy, practice but not better, ball a day, 50 ball, 100 ball, bucket ball use, weekly schedule, week schedule, range session structure, beat ball',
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
    question: 'I’m new to golf. Where do I start?',
    phrases:
      'new golf, beginner, just start, never play, first time golf, first time course, first ever round, learn golf, took up golf, long break, year off, havent play, rusty, pick up golf, start golf, start play, get into golf, first month, month play, first season, brand new, come back golf',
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
