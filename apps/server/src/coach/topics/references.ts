import type { Reference } from './topic.ts';

const RULES_LINK = { label: 'Open Rules Range', path: '/rules' };
const ROUND_LINK = { label: 'Set up a round', path: '/rounds/new' };

const ENTRIES: Omit<Reference, 'kind'>[] = [
  {
    question: 'What is the rule for out of bounds?',
    phrases:
      'out-of-bounds, rule out-of-bounds, penalty out-of-bounds, rule lose ball, penalty lose ball, happen lose ball, cant find ball, provisional, white stake, long look ball, long search',
    text: 'For a ball that is out of bounds, or not found within three minutes, add **one penalty stroke** and play again from where you last hit. If you think that may happen, announce a provisional ball and play it first. Some courses have a local rule that lets you drop near the fairway for two strokes.',
    link: RULES_LINK,
  },
  {
    question: 'Where do I drop from a penalty area?',
    phrases:
      'penalty area, drop water, rule water, penalty water, red stake, yellow stake, water hazard, lateral hazard',
    text: 'You can play it as it lies, or take relief for **one penalty stroke**: replay the shot, or drop back on the line from the hole through the point where the ball last crossed the edge. Red stakes add a third choice, within two club-lengths of that point and no nearer the hole.',
    link: RULES_LINK,
  },
  {
    question: 'When do I get free relief?',
    phrases:
      'relief, free drop, cart path, sprinkler, casual water, puddle, ground under repair, unplayable, how drop, can move ball, allowed move ball, can move ball divot',
    text: 'Relief is free from paths, sprinklers, temporary water and ground under repair, but not from a divot. Find the nearest point of complete relief and drop from knee height within **one club-length**, no nearer the hole. Outside a penalty area you can also call any ball unplayable for one stroke.',
    link: RULES_LINK,
  },
  {
    question: 'Can I ground my club in a bunker?',
    phrases: 'ground club bunker, touch bunker, rule bunker, practice swing bunker',
    text: 'Not right behind or in front of the ball. You also can’t touch the sand in a practice swing, in your backswing or to test it. That costs **two strokes**, or the hole in match play. You may remove leaves and stones, as long as the ball doesn’t move.',
    link: RULES_LINK,
  },
  {
    question: 'Should I leave the flagstick in?',
    phrases:
      'flagstick, take flag out, leave flag in, take pin out, leave pin in, flag in or out, pin in or out',
    text: 'Either is allowed, and there’s no penalty for hitting it. Leave it in on long or fast putts if it helps you judge the distance. Take it out when it leans or distracts you.',
  },
  {
    question: 'How do I keep my game up over the winter?',
    phrases: 'winter, off season, offseason, snow',
    text: 'Winter suits slow changes. Putt on a carpet for your start line, rehearse one movement in a mirror, and stay mobile. Two or three short sessions a week are plenty. Ask me for **“15 minutes indoors”** and I’ll build one.',
  },
  {
    question: 'What if a fix isn’t working?',
    phrases:
      'didnt work, isnt work, doesnt work, didnt help, not helping, still happen, made it worse, tried that',
    text: 'Give a change two or three sessions at half speed before you judge it. If nothing has moved by then, the cause is probably a different one. **Film a swing** and I’ll measure what your body is really doing, or have a teaching professional take a look.',
    link: { label: 'Film a swing', path: '/swings/new' },
  },
  {
    question: 'Where can I learn the rules?',
    phrases: 'rule, ruling, legal, illegal, allowed, is it penalty, is that penalty, is there penalty',
    text: 'I can explain out of bounds, penalty areas, free relief and bunkers. For any other ruling I’d rather not guess: Rules Range has worked scenarios, and in a competition the committee decides.',
    link: RULES_LINK,
  },
  {
    question: 'What etiquette should I know?',
    phrases: 'etiquette, manner, dress code, wear, shout fore, whose turn, who go first',
    text: 'Keep up with the group ahead, stay still and quiet while others hit, and repair your divots, pitch marks and footprints in bunkers. Never hit while anyone is in range, and shout **“Fore!”** if a ball heads toward people. Ask the course about its dress code.',
  },
  {
    question: 'What do birdie and bogey mean?',
    phrases:
      'birdie mean, bogey mean, par mean, what is birdie, what is bogey, what is eagle, albatross, mulligan',
    text: '**Par** is the score that an expert expects on a hole. A **birdie** is one under it and an **eagle** two under. A **bogey** is one over and a **double bogey** two over. A mulligan is a friendly do-over that the rules don’t allow.',
  },
  {
    question: 'How does Stableford work?',
    phrases: 'stableford',
    text: 'Stableford gives points for your net score on each hole: **1** for bogey, **2** for par, **3** for birdie and **4** for eagle. Double bogey or worse scores nothing, so pick up and move on. About 36 points is playing to your handicap.',
    link: ROUND_LINK,
  },
  {
    question: 'How does match play work?',
    phrases: 'match play, matchplay, nassau, skin, dormie, wolf',
    text: 'In **match play** you win, lose or tie each hole, so one disaster costs only one hole. A **Nassau** is three matches: front, back and overall. In **Skins**, a tied hole carries over. In **Wolf**, players take turns choosing a partner or going alone. In all of them, keep the ball in play and expect your opponent to hole the putt.',
    link: ROUND_LINK,
  },
  {
    question: 'How does a scramble work?',
    phrases: 'a-scramble, best ball format, best ball work, fourball, four ball, better ball format',
    text: 'In a **scramble** everyone hits, the team picks the best shot, and all play from there. Let the steadiest player go first so the others can swing freely. In **best ball** you each play your own ball and the lowest score counts.',
    link: ROUND_LINK,
  },
  {
    question: 'What are course rating and slope?',
    phrases: 'course rating, slope rating, what slope mean, stroke index, net gross, net score',
    text: '**Course rating** is what a scratch golfer should score from those tees. **Slope** says how much harder they play for a bogey golfer, with 113 as standard. **Stroke index** ranks the holes where you receive handicap strokes, and your **net** score is your gross score minus those strokes.',
    link: { label: 'See your handicap', path: '/handicap' },
  },
  {
    question: 'Do I need new clubs?',
    phrases:
      'new club, new drive, new iron, new putt, buy, buy club, what club buy, fitted, fitting, shaft, flex, equipment, what ball use, which ball, what ball play, upgrade, cavity, many club, what wedge carry, what loft, pro v1, pro v1s, expensive ball, cheap ball, premium ball, golf ball best, rangefinder, titleist, callaway, taylormade',
    text: 'I can’t judge brands or fit you from here. Equipment helps most when the length, weight or loft is wrong for you, and it rarely cures a curve or a poor strike. Test anything new against your own club on a launch monitor, and stick to one model of ball. You may carry **14 clubs**, and a beginner needs about half of that.',
    link: { label: 'Open your bag', path: '/bag' },
  },
  {
    question: 'Which tees should I play?',
    phrases: 'which tee play, what tee play, move up tee, forward tee, back tee, tee box play',
    text: 'Choose tees from which a decent drive leaves you a mid iron or less on most par 4s. If you’re hitting woods into most greens, move up. It’s faster and more fun, and the course rating keeps your handicap fair.',
  },
  {
    question: 'How do I play in the heat?',
    phrases:
      'heat, heatwave, hot out, hot weather, hot day, humid, degree out, dehydrated, hydration, sweaty',
    text: 'Play early, drink before you’re thirsty, eat something salty and wait in the shade. In extreme heat, ride or stay home. **Stop and cool down** if you get a headache, cramps or nausea, and call for emergency help if anyone becomes confused or faint.',
  },
  {
    question: 'Should I take lessons?',
    phrases: 'take lesson, get lesson, need lesson, lesson worth, find pro, find instructor',
    text: 'A teaching professional sees things that I can’t, and is most useful when you’re starting out or one miss won’t go away. Bring your stats. Afterward, save the lesson notes here and I’ll build your practice around them.',
    link: { label: 'Add lesson notes', path: '/coaching-inputs?tab=lessonNote' },
  },
  {
    question: 'Does fitness help my golf?',
    phrases:
      'fitness, gym, flexibility, flexible, mobility, strength training, lift weight, yoga, pilates, core, exercise',
    text: 'Yes. Walking, general leg and trunk strength, and comfortable turning in the hips and upper back all help speed and stamina. Build up gradually and stop if anything hurts. A qualified trainer or physical therapist can fit a program to your body, which I can’t do from here.',
  },
  {
    question: 'How do I film my swing?',
    phrases: 'film, record swing, upload, camera, send video',
    text: 'Set the phone at hand height, either facing your chest or behind your hands looking at the target. Keep it still, with your whole body in view, and record one swing in **15 seconds** or less.',
    link: { label: 'Film a swing', path: '/swings/new' },
  },
];

export const REFERENCES: Reference[] = ENTRIES.map((entry) => ({ ...entry, kind: 'reference' }));
