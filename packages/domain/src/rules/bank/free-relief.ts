import type { QuestionContent } from '../question.ts';

export const FREE_RELIEF_QUESTIONS: QuestionContent[] = [
  {
    id: 'on-the-cart-path',
    title: 'On the cart path',
    scenario:
      'Your ball is on a paved path and you have found the nearest point of complete relief. How far from it may you drop?',
    choices: ['One club-length', 'Two club-lengths', 'Any distance straight back'],
    correctIndex: 0,
    explanation:
      'Free relief is within one club-length of that point, in the general area and no nearer the hole.',
    ruleNumber: '16.1b',
  },
  {
    id: 'bush-or-open-grass',
    title: 'Bush or open grass?',
    scenario:
      'Your nearest point of complete relief from a path is in a bush. The other side is open grass. Where is your free drop?',
    choices: ['On whichever side you choose', 'By the bush', 'On the open side'],
    correctIndex: 1,
    explanation:
      'The nearest point needn’t be a good one. Check it before you lift, because you may prefer to play from the path.',
    ruleNumber: '16.1b',
  },
  {
    id: 'standing-on-a-sprinkler',
    title: 'Standing on a sprinkler',
    scenario:
      'Your ball lies well in the fairway, but your normal stance puts one foot on a sprinkler head. Free relief?',
    choices: [
      'Only if your club could hit it',
      'No, the ball has to touch it',
      'Yes, it interferes with your stance',
    ],
    correctIndex: 2,
    explanation:
      'An immovable obstruction interferes when it affects your lie, your stance or your area of swing.',
    ruleNumber: '16.1a(1)',
  },
  {
    id: 'sprinkler-on-your-line',
    title: 'Sprinkler on your line',
    scenario:
      'You want to putt from the fairway, but a sprinkler head is a few paces ahead on your line. No Local Rule applies. Free relief?',
    choices: [
      'No, being on your line isn’t enough',
      'Yes, if you are using a putter',
      'Yes, if it is close to the green',
    ],
    correctIndex: 0,
    explanation:
      'Unless your ball is on the green, an obstruction that is only on your line gives no relief.',
    ruleNumber: '16.1a(1)',
  },
  {
    id: 'water-around-your-shoes',
    title: 'Water around your shoes',
    scenario:
      'In a soggy fairway, water rises around your shoes and stays visible as you stand normally at the ball. Free relief?',
    choices: [
      'Yes, that counts as temporary water',
      'No, the ball must be in water',
      'Only if the area is marked',
    ],
    correctIndex: 0,
    explanation:
      'Water that can be seen before or after you take your stance is temporary water. Merely soft or wet ground is not.',
    ruleNumber: '16.1a(1)',
  },
  {
    id: 'plugged-in-the-rough',
    title: 'Plugged in the rough',
    scenario: 'Your drive plugs in its own pitch mark in the rough. No Local Rule applies. What may you do?',
    choices: [
      'Clean it and place it beside the mark',
      'Only play it or take a penalty drop',
      'Drop for free just behind it',
    ],
    correctIndex: 2,
    explanation:
      'Embedded ball relief covers the whole general area. Drop within one club-length of the spot right behind the ball.',
    ruleNumber: '16.3b',
  },
  {
    id: 'good-lie-in-repair-ground',
    title: 'A good lie in repair ground',
    scenario:
      'Your ball sits nicely inside ground under repair that is not a no play zone. May you play it from there?',
    choices: ['No, you have to take relief', 'Yes, relief is optional', 'Only if you stand outside it'],
    correctIndex: 1,
    explanation: 'You may always decline free relief from ground under repair, unless it is a no play zone.',
    ruleNumber: '16.1b',
  },
  {
    id: 'lost-in-ground-under-repair',
    title: 'Lost in ground under repair',
    scenario:
      'You are virtually certain that your ball is in ground under repair, but you can’t find it. What may you do?',
    choices: [
      'Only replay it, under stroke and distance',
      'Drop where it went in, for one penalty stroke',
      'Take free relief, based on where the ball went in',
    ],
    correctIndex: 2,
    explanation:
      'Use the point where the ball last crossed the edge as its spot, and take free relief from there.',
    ruleNumber: '16.1e',
  },
  {
    id: 'heel-still-on-the-path',
    title: 'Heel still on the path',
    formOfPlay: 'strokePlay',
    scenario:
      'You take relief from a cart path, then play with your heel still on that path, using the stance you planned. Penalty?',
    choices: ['None, as the ball was clear', 'One stroke', 'Two strokes'],
    correctIndex: 2,
    explanation:
      'Relief has to be complete. If the path still interferes, you have played from a wrong place.',
    ruleNumber: '16.1b',
  },
  {
    id: 'against-the-boundary-fence',
    title: 'Against the boundary fence',
    scenario:
      'Your ball is in bounds, but the boundary fence blocks your backswing. What free relief do you get?',
    choices: ['None', 'The nearest spot with a full swing', 'One club-length from the fence'],
    correctIndex: 0,
    explanation:
      'A boundary fence is not an obstruction. Play the ball, or take unplayable ball relief for a stroke.',
    ruleNumber: '16.1',
  },
  {
    id: 'snake-by-your-ball',
    title: 'A snake by your ball',
    scenario: 'A venomous snake is coiled beside your ball in the rough. What do the Rules offer?',
    choices: [
      'A free replay of your last shot',
      'A drop for one penalty stroke',
      'A free drop away from the danger',
    ],
    correctIndex: 2,
    explanation: 'You get free relief when a dangerous animal near your ball could seriously hurt you.',
    ruleNumber: '16.2',
  },
  {
    id: 'thorns-and-nettles',
    title: 'Thorns and nettles',
    scenario: 'Your ball lies in a patch of stinging nettles. Do you get free relief for the danger?',
    choices: [
      'Only if your marker agrees',
      'Yes, as you could be hurt',
      'No, a harmful plant doesn’t qualify',
    ],
    correctIndex: 2,
    explanation: 'The danger rule covers animals only. Play the ball, or call it unplayable.',
    ruleNumber: '16.2a',
  },
  {
    id: 'rabbit-hole',
    title: 'A rabbit hole',
    scenario: 'Your ball stops on the loose soil dug out of a rabbit hole in the rough. Free relief?',
    choices: [
      'Yes, the dug-out soil is part of the hole',
      'No, the ball has to be in the hole',
      'No, that applies only on the fairway',
    ],
    correctIndex: 0,
    explanation:
      'An animal hole is an abnormal course condition, and it includes the material that the animal dug out.',
    ruleNumber: '16.1a(1)',
  },
  {
    id: 'very-wide-stance',
    title: 'A very wide stance',
    scenario:
      'Your lie in the rough is poor. With an absurdly wide stance, your foot would reach a cart path. Free relief?',
    choices: [
      'Yes, you may pick any stance',
      'No, that stance is unreasonable',
      'Yes, if you then play with that stance',
    ],
    correctIndex: 1,
    explanation:
      'There is no relief when interference comes only from a clearly unreasonable stance, club, swing or direction.',
    ruleNumber: '16.1a(3)',
  },
  {
    id: 'puddle-on-your-putt',
    title: 'A puddle on your putt',
    scenario:
      'Your ball is on the green, and a puddle lies between it and the hole. What may you do for free?',
    choices: [
      'Mop your line dry with a towel, then putt',
      'Place it at the nearest spot that avoids it',
      'Drop it within one club-length of the puddle',
    ],
    correctIndex: 1,
    explanation:
      'On the green, relief covers your line of play. The ball is placed at the nearest point of complete relief, even if that is off the green.',
    ruleNumber: '16.1d',
  },
  {
    id: 'protected-flower-bed',
    title: 'A protected flower bed',
    scenario:
      'Your ball is playable in a flower bed marked as ground under repair and a no play zone. What now?',
    choices: [
      'You must take relief, and it is free',
      'You must drop for one stroke',
      'You may play it or drop for free',
    ],
    correctIndex: 0,
    explanation:
      'You may never play from a no play zone. When it is an abnormal course condition, the relief is free.',
    ruleNumber: '16.1f',
  },
  {
    id: 'deep-in-a-bush-by-a-path',
    title: 'Deep in a bush by a path',
    scenario:
      'Your ball is so deep in a bush that no stroke is possible, but your feet would be on a cart path. Free relief?',
    choices: [
      'No, the bush is what stops you',
      'Yes, if you can reach the ball',
      'Yes, the path affects your stance',
    ],
    correctIndex: 0,
    explanation:
      'You get no free relief when something else, such as a bush, makes the shot clearly unreasonable.',
    ruleNumber: '16.1a(3)',
  },
  {
    id: 'sitting-down-in-the-grass',
    title: 'Sitting down in the grass',
    scenario:
      'Your ball has sunk to the bottom of thick rough, but no part of it is below ground level. Is it embedded?',
    choices: [
      'Yes, if it touches the soil',
      'No, so there is no free relief',
      'Yes, if you can’t see it at address',
    ],
    correctIndex: 1,
    explanation:
      'To be embedded, a ball must be in its own pitch mark and partly below the level of the ground.',
    ruleNumber: '16.3a(2)',
  },
];
