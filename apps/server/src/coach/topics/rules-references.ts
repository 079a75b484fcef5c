import type { Reference } from './topic.ts';

const RULES_LINK = { label: 'Open Rules Range', path: '/rules' };

export const RULES_REFERENCES: Reference[] = [
  {
    id: 'outOfBounds',
    question: 'What is the rule for out of bounds?',
    kind: 'reference',
    text: 'For a ball that is out of bounds, or not found within three minutes, add **one penalty stroke** and play again from where you last hit. If you think that may happen, announce a provisional ball and play it first. Some courses have a local rule that lets you drop near the fairway for two strokes.',
    link: RULES_LINK,
  },
  {
    id: 'penaltyArea',
    question: 'Where do I drop from a penalty area?',
    kind: 'reference',
    text: 'You can play it as it lies, or take relief for **one penalty stroke**: replay the shot, or drop back on the line from the hole through the point where the ball last crossed the edge. Red stakes add a third choice, within two club-lengths of that point and no nearer the hole.',
    link: RULES_LINK,
  },
  {
    id: 'freeRelief',
    question: 'When do I get free relief?',
    kind: 'reference',
    text: 'Relief is free from paths, sprinklers, temporary water, animal holes and ground under repair, but not from a divot. Find the nearest point of complete relief and drop from knee height within **one club-length**, no nearer the hole. A ball embedded in the fairway or rough gets a free drop too. Preferred lies apply only when the course says so.',
    link: RULES_LINK,
  },
  {
    id: 'unplayable',
    question: 'What if my ball is unplayable?',
    kind: 'reference',
    text: 'Outside a penalty area you can call any ball unplayable for **one penalty stroke**. Replay the shot, drop within two club-lengths and no nearer the hole, or drop back on the line from the hole through the ball. In a bunker the last two must stay in the sand, unless you take two strokes to go back on the line outside it.',
    link: RULES_LINK,
  },
  {
    id: 'ballMoved',
    question: 'What if I move my ball by accident?',
    kind: 'reference',
    text: 'There’s no penalty on the tee before you hit, on the green, or while you search: put it back. Anywhere else, replace it and add **one stroke**. If wind moves it, play from the new spot, unless you had already lifted and replaced it on the green. If an animal or another person moves it, replace it for free. A swing that was meant to hit the ball counts even if it misses. An accidental double hit or deflection costs nothing extra.',
    link: RULES_LINK,
  },
  {
    id: 'wrongBall',
    question: 'What if I play the wrong ball?',
    kind: 'reference',
    text: 'It costs **two strokes**, or the hole in match play. In stroke play, go back and play your own ball before you start the next hole. If someone else hits yours, place a ball on the spot for free. You may mark and lift a ball to identify it, and change balls between holes, when taking relief, or when it’s cut or cracked.',
    link: RULES_LINK,
  },
  {
    id: 'greenRules',
    question: 'What am I allowed to do on the green?',
    kind: 'reference',
    text: '**Mark your ball** before you lift and clean it, then put it back on the same spot. You may brush away sand and repair pitch marks and shoe damage, but not anchor the putter to your body. A ball on the lip gets ten seconds to drop. In stroke play you must hole out, and a putt that hits another ball on the green costs two strokes.',
    link: RULES_LINK,
  },
  {
    id: 'bunkerRules',
    question: 'Can I ground my club in a bunker?',
    kind: 'reference',
    text: 'Not right behind or in front of the ball. You also can’t touch the sand in a practice swing, in your backswing or to test it. That costs **two strokes**, or the hole in match play. You may remove leaves and stones, as long as the ball doesn’t move.',
    link: RULES_LINK,
  },
  {
    id: 'flagstick',
    question: 'Should I leave the flagstick in?',
    kind: 'reference',
    text: 'Either is allowed, and there’s no penalty for hitting it. Leave it in on long or fast putts if it helps you judge the distance. Take it out when it leans or distracts you.',
  },
  {
    id: 'rules',
    question: 'Where can I learn the rules?',
    kind: 'reference',
    text: 'I can explain out of bounds, penalty areas, free relief and bunkers. For any other ruling I’d rather not guess: Rules Range has worked scenarios, and in a competition the committee decides.',
    link: RULES_LINK,
  },
  {
    id: 'etiquette',
    question: 'What etiquette should I know?',
    kind: 'reference',
    text: 'Keep up with the group ahead, stay still and quiet while others hit, and repair your divots, pitch marks and footprints in bunkers. Never hit while anyone is in range, and shout **“Fore!”** if a ball heads toward people. Ask the course about its dress code.',
  },
];
