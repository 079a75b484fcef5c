import type { Topic } from './topic.ts';

export const COURSE_TOPICS: Topic[] = [
  {
    question: 'How do I play uneven lies?',
    phrases:
      'uneven, sidehill, side hill, slope lie, awkward lie, hilly, on slope, on hill, slope fairway, slope stance, never flat lie, mountain course, hanging lie, funny lie, weird lie, sloping lie',
    kind: 'skill',
    faultCodes: ['recoveryPlay'],
    summary: 'On a slope, the ball tends to fly the way that water would run off it.',
    points: [
      'Ball above your feet: grip down and aim {right}',
      'Ball below your feet: bend more and aim {left}',
      'Uphill or downhill: tilt your shoulders to match the ground',
    ],
    check: 'Make a practice swing on the same slope, and play the ball where the club brushes the grass.',
    advice: 'Swing at three-quarters. Balance matters more than distance here.',
  },
  {
    question: 'How do I play a ball above my feet?',
    phrases: 'above feet, ball above feet',
    kind: 'skill',
    faultCodes: ['recoveryPlay'],
    summary: 'With the ball above your feet, the loft points {left}, and more so with a wedge.',
    points: ['Grip down and stand taller', 'Aim {right} of the target', 'Let the swing be flatter'],
    check: 'If your practice swing digs in, grip down farther.',
    advice: 'Keep your weight toward your toes and swing smoothly.',
  },
  {
    question: 'How do I play a ball below my feet?',
    phrases: 'below feet, ball below feet',
    kind: 'skill',
    faultCodes: ['recoveryPlay', 'lossOfPosture'],
    summary: 'With the ball below your feet, the usual miss is thin and {right}.',
    points: ['Widen your stance and bend more', 'Hold the club at full length', 'Aim a little {left}'],
    check: 'Your practice swing has to brush the grass without tipping you forward.',
    advice: 'Take one more club, and keep your height until the ball has gone.',
  },
  {
    question: 'How do I play uphill and downhill lies?',
    phrases: 'uphill, downhill, uphill lie, downhill lie, upslope, downslope, elevated green, elevation',
    kind: 'skill',
    faultCodes: ['recoveryPlay', 'clubSelection'],
    summary: 'An upslope adds loft and a downslope takes it away.',
    points: [
      'Set your shoulders parallel to the slope',
      'Uphill, or to a raised green: take more club',
      'Downhill: take more loft and expect run',
    ],
    check: 'Rehearse beside the ball to find where the club meets the ground.',
    advice: 'Swing along the slope, and never try to lift it from a downhill lie.',
  },
  {
    question: 'How do I hit out of the rough?',
    phrases: 'the-rough, out the-rough, from rough, thick rough, deep rough, flyer, flier, fescue, cabbage',
    kind: 'skill',
    faultCodes: ['recoveryPlay'],
    summary: 'In the rough, the lie chooses the club and the distance comes second.',
    points: [
      'Most of the ball showing: swing normally and expect run',
      'Half showing: a hybrid or mid iron, slightly back in your stance',
      'Only the top showing: wedge it to the fairway',
    ],
    check: 'Rehearse in similar grass. If it twists the club, take more loft.',
    advice: 'Hold on a little firmer and swing more steeply, not harder.',
  },
  {
    question: 'What should I do when I’m in the trees?',
    isMainTopic: true,
    phrases: 'tree, in wood, recovery shot, in trouble, out trouble, hero shot, pine straw, root',
    kind: 'skill',
    faultCodes: ['recoveryPlay', 'riskyTargets'],
    summary: 'From trouble, bogey is a good score. The big number comes from the second mistake.',
    points: [
      'Take the widest gap, even if it’s sideways',
      'Use little loft and a short swing',
      'Plan where the ball stops',
    ],
    check: 'Would you make this shot nine times in ten? If not, find an easier one.',
    advice:
      'Get back to grass in one. If a root or trunk is in the way of the club, take an unplayable instead of risking your wrists.',
  },
  {
    question: 'How do I play in the wind?',
    phrases: 'wind, into wind, headwind, crosswind, downwind, link golf, link course',
    kind: 'skill',
    faultCodes: ['clubSelection', 'approachDistance'],
    summary: 'A headwind costs about twice what a tailwind gives, and it magnifies any curve.',
    points: [
      'Into it: one more club for a steady breeze, two or three for a strong wind',
      'Downwind: land it short and allow for run',
      'Across: aim off and let it drift',
    ],
    check: 'Read the treetops and clouds. The flag may be sheltered.',
    advice: 'Swing easier with more club. A hard swing adds spin and the ball climbs.',
  },
  {
    question: 'How do I play in rain or cold?',
    phrases:
      'rain, rainy, wet, cold, winter golf, mud, muddy, soggy, bad weather, soft ground, winter play, freezing out',
    kind: 'skill',
    faultCodes: ['clubSelection', 'fatShot'],
    summary:
      'In the wet or cold the ball flies shorter and barely rolls, and soft ground punishes a heavy strike.',
    points: [
      'Keep your grips and hands dry',
      'Take one more club and grip down',
      'Hit putts firmer, with less break',
    ],
    check: 'Watch where your first three approaches finish, and adjust for the day.',
    advice: 'Warm up for longer and expect a few more shots. If you hear thunder, go indoors at once.',
  },
  {
    question: 'How do I play a firm, dry course?',
    phrases: 'firm course, baked, dry course, firm fairway, firm green, rock hard, burnt out course',
    kind: 'skill',
    faultCodes: ['clubSelection', 'chipDistance'],
    summary: 'On firm ground, where the ball lands matters less than where it stops rolling.',
    points: [
      'Club down from the tee where the fairway runs out',
      'Land approaches on the front edge or short of it',
      'Keep chips low, or putt them',
    ],
    check: 'Pace off the roll on your first two approaches, and use that figure all day.',
    advice: 'Play to the side that leaves an open route in, with no bunker to carry.',
  },
  {
    question: 'How do I play a course I don’t know?',
    phrases:
      'new course, course dont know, never seen course, unfamiliar, never play course before, away course, blind shot',
    kind: 'skill',
    faultCodes: ['riskyTargets', 'clubSelection'],
    summary: 'On a new course, most extra shots come from trouble that you couldn’t see.',
    points: [
      'Look over the card and a map beforehand',
      'Hit to grass that you can see',
      'Spend ten minutes learning the pace of the greens',
    ],
    check: 'On each tee, can you name the side with the penalty? If not, take less club.',
    advice: 'Aim at the middle of every green, and allow yourself a few more shots than usual.',
  },
  {
    question: 'How do I play out of a divot?',
    phrases: 'out divot, from divot, ball in divot, bad lie',
    kind: 'skill',
    faultCodes: ['recoveryPlay', 'fatShot'],
    summary: 'From a divot or any scruffy lie, you have to reach the ball before the ground.',
    points: ['Ball slightly back', 'Weight and hands forward', 'An earlier wrist hinge and a short finish'],
    check: 'Look at what’s in front of the green. This shot comes out low and runs.',
    advice: 'Choose a short or mid iron and aim for the open side.',
  },
  {
    question: 'How do I choose the right club?',
    isMainTopic: true,
    phrases:
      'choose club, choose right club, pick club, pick right club, which club, what club, club selection, between club, wrong club, club up',
    kind: 'skill',
    faultCodes: ['clubSelection', 'approachDistance'],
    summary: 'The best club is the one whose ordinary strike finishes somewhere safe.',
    points: [
      'Start from your usual carry',
      'Adjust for lie, wind and slope',
      'Ask whether short or long is the worse miss',
    ],
    check:
      'Count how many approaches finish past the flag in a round. Fewer than four means you need more club.',
    advice: 'Between clubs, take the longer and grip down, unless the trouble is behind the green.',
  },
  {
    question: 'How do I avoid blow-up holes?',
    phrases:
      'blow up, blowup, big number, double bogey avoid, double bogey many, double bogey stop, double, triple, snowman, disaster hole, wreck card, ruin card, ruin score, ruin round, quad, couple bad hole, few bad hole, card wrecker, two bad hole, limit damage, damage control, compound',
    kind: 'fault',
    faultCodes: ['riskyTargets', 'frustration'],
    summary: 'A big number is usually one bad swing followed by one bad decision.',
    points: [
      'A tee shot that brings a penalty into play',
      'A recovery that tries for too much',
      'A delicate chip that misses the green',
    ],
    check: 'Replay your last three worst holes and find the first shot where a safer choice existed.',
    advice: 'After any mistake, play for bogey: back in play, onto the green, two putts.',
  },
  {
    question: 'How do I stop losing balls?',
    phrases:
      'lose ball, lose many ball, stop lose ball, keep lose ball, many penalty, fewer penalty, avoid penalty, cut penalty, keep out-of-bounds, keep ball play, narrow, tight course, tight hole, drive or fairway-wood, drive or iron, leave drive bag, hit out-of-bounds time, drive out-of-bounds, sleeve, dozen ball, fairway-wood instead drive, iron instead drive, short par 4, club down drive, stop hit drive',
    kind: 'fault',
    faultCodes: ['riskyTargets', 'clubSelection'],
    summary: 'A lost ball costs two shots, and the rough costs a fraction of one. Aim with that in mind.',
    points: [
      'Aiming at the fairway’s center when the trouble is on one side',
      'Planning for a straight ball',
      'Driver where the hole is narrowest',
    ],
    check: 'With less than about {60 yd} between penalties, most golfers’ drives don’t fit.',
    advice:
      'Hit driver where there’s room, aimed well away from the trouble. Elsewhere, take the club that stays short of it.',
  },
  {
    question: 'Should I go for it or lay up?',
    phrases: 'lay up, layup, go for it, go for green, par-five, in two, risk reward, aggressive, play safe',
    kind: 'skill',
    faultCodes: ['riskyTargets'],
    summary: 'Closer is usually better, as long as getting there brings no penalty into play.',
    points: [
      'Go when the lie is good and a normal strike clears the trouble',
      'Lay up when it takes your best strike',
      'Lay up well short of the hazard, not beside it',
    ],
    check: 'Picture ten tries. If two or more cost a penalty, lay up.',
    advice: 'Advance it as far as you safely can, toward the side that opens up the green.',
  },
  {
    question: 'When should I aim at the flag?',
    phrases:
      'aim flag, aim pin, at pin, tuck pin, sucker pin, middle green, center green, par-three, course management, strategy, play smarter, decision, where aim, dogleg',
    kind: 'skill',
    faultCodes: ['riskyTargets', 'clubSelection'],
    summary:
      'You aim a spread of shots, not one shot. Good strategy puts as much of that spread as possible on safe ground.',
    points: [
      'Find the one place you can’t miss, and shift away from it',
      'Aim at the flag only with a wedge and room on both sides',
      'Otherwise play to the middle, on par 3s too',
    ],
    check:
      'Count the times you miss on the flag’s side with little green to use. More than two a round is too bold.',
    advice: 'Choose a cautious target, then make a committed swing at it.',
  },
  {
    question: 'How do I break 100?',
    phrases: 'break 100, under 100, break 110, break 120, break hundred, shoot 90s, stuck 100s',
    kind: 'skill',
    faultCodes: ['riskyTargets', 'puttingPace'],
    summary: 'On a par 72, nine bogeys and nine doubles make 99. You don’t need a single par.',
    points: [
      'Tee off with a club that stays in play',
      'Get every chip onto the green first time',
      'Roll long putts close enough for two',
    ],
    check:
      'Count penalties, second chips and three-putts on your last card. That total is usually the whole gap.',
    advice: 'Add two to each par and hit only shots that you trust.',
  },
  {
    question: 'How do I break 90?',
    phrases:
      'break 90, under 90, break 95, break ninety, bogey golf, shoot 80s, into 80s, stuck 90s, get 80s',
    kind: 'skill',
    faultCodes: ['riskyTargets', 'chipDistance'],
    summary: 'On a par 72, seventeen bogeys and one par make 89. It’s about fewer doubles, not more birdies.',
    points: [
      'At most one penalty a round',
      'On or near the green in regulation, then on for certain',
      'At most two three-putts',
    ],
    check: 'Count your doubles or worse, and note the shot that began each one.',
    advice: 'Treat bogey as par, and let the real pars arrive by themselves.',
  },
  {
    question: 'How do I break 80?',
    phrases:
      'break 80, under 80, break 85, break eighty, shoot 70s, into 70s, stuck 80s, single digit, single figure, get scratch, break par, break 70, more birdie, 70s',
    kind: 'skill',
    faultCodes: ['approachDistance', 'shortPutts'],
    summary:
      'On a par 72, eleven pars and seven bogeys make 79. Approach play is what usually gets you there.',
    points: [
      'Seven or eight greens in regulation',
      'Up and down about four times in ten',
      'No penalties and at most one three-putt',
    ],
    check: 'Compare your last five rounds with those three marks, and find the widest gap.',
    advice: 'Aim at the middle of greens, sharpen your wedge distances and own the putts inside {6 ft}.',
  },
];
