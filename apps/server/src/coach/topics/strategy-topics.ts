import type { Topic } from './topic.ts';

export const STRATEGY_TOPICS: Topic[] = [
  {
    id: 'clubSelection',
    question: 'How do I choose the right club?',
    isMainTopic: true,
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
    id: 'blowUps',
    question: 'How do I avoid blow-up holes?',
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
    id: 'lostBalls',
    question: 'How do I stop losing balls?',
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
    id: 'layUp',
    question: 'Should I go for it or lay up?',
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
    id: 'targets',
    question: 'When should I aim at the flag?',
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
    id: 'break100',
    question: 'How do I break 100?',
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
    id: 'break90',
    question: 'How do I break 90?',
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
    id: 'break80',
    question: 'How do I break 80?',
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
