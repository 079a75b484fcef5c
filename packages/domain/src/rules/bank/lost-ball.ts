import type { QuestionContent } from '../question.ts';

export const LOST_BALL_QUESTIONS: QuestionContent[] = [
  {
    id: 'time-to-search',
    title: 'Time to search',
    scenario: 'You reach the long grass and start looking for your ball. How long until it is lost?',
    choices: ['Three minutes', 'Until the next group is waiting', 'Five minutes'],
    correctIndex: 0,
    explanation: 'You have three minutes, and the clock starts once you or your caddie start looking.',
    ruleNumber: '18.2a(1)',
  },
  {
    id: 'over-the-fence',
    title: 'Over the fence',
    scenario:
      'Your drive sails out of bounds. No Local Rule applies, so you tee up again. Which stroke is this?',
    choices: ['Your second', 'Your third', 'Your fourth'],
    correctIndex: 1,
    explanation:
      'Stroke and distance: count the drive, add one penalty stroke, and play from where you last played.',
    ruleNumber: '18.2b',
  },
  {
    id: 'on-the-white-line',
    title: 'On the white line',
    scenario:
      'Your ball rests on the painted boundary line, with a sliver overhanging the course side. Is it in bounds?',
    choices: [
      'Yes, because part of it is in',
      'No, because it touches the line',
      'No, because most of it is out',
    ],
    correctIndex: 0,
    explanation:
      'The line itself is out, but the whole ball has to be out before it is out of bounds. A sliver over the course saves it.',
    ruleNumber: '18.2a(2)',
  },
  {
    id: 'standing-out-of-bounds',
    title: 'Standing out of bounds',
    scenario:
      'Your ball is just in bounds, but you would have to stand beyond the white stakes to hit it. May you?',
    choices: [
      'No, you must take a drop',
      'Yes, for one penalty stroke',
      'Yes, and there is no penalty for it',
    ],
    correctIndex: 2,
    explanation: 'The boundary applies to your ball, not to you. Stand wherever you need to.',
    ruleNumber: '18.2a(2)',
  },
  {
    id: 'ill-hit-another',
    title: 'I’ll hit another',
    scenario:
      'Your drive heads for the trees. You say only “I’ll hit another” and do. Then you find the first ball. Which is in play?',
    choices: ['The second, lying three', 'The first, lying one', 'Whichever one you choose'],
    correctIndex: 0,
    explanation:
      'You must make clear beforehand that a ball is provisional. Otherwise it replaces the first ball, and your drive and a penalty stroke both count.',
    ruleNumber: '18.3b',
  },
  {
    id: 'found-in-a-bush',
    title: 'Found in a bush',
    scenario:
      'Your provisional is perfect. Then your first ball turns up within a minute, deep in a bush. May you play the provisional?',
    choices: [
      'Yes, by declaring the first one lost',
      'No, you must abandon it',
      'Yes, by calling the first unplayable',
    ],
    correctIndex: 1,
    explanation:
      'Once the original is found in bounds and in time, the provisional is finished. Play the original or take relief for it.',
    ruleNumber: '18.3c(3)',
  },
  {
    id: 'playing-on-with-a-provisional',
    title: 'Playing on with a provisional',
    scenario:
      'Your provisional stops well short of where your first ball probably is. You hit it again. What is its status?',
    choices: [
      'It is now your ball in play',
      'It has become a wrong ball',
      'It is still only a provisional ball',
    ],
    correctIndex: 2,
    explanation:
      'You may keep playing a provisional until you play it from nearer the hole than where the original is estimated to be.',
    ruleNumber: '18.3c(1)',
  },
  {
    id: 'past-the-first-ball',
    title: 'Past the first ball',
    scenario:
      'You hit your provisional from nearer the hole than your first ball should be. Then someone spots the first. Which counts?',
    choices: [
      'The first, if found within three minutes',
      'The first, with a two-stroke penalty',
      'The provisional, with a penalty stroke',
    ],
    correctIndex: 2,
    explanation:
      'Playing the provisional from beyond the original’s estimated spot makes it your ball in play, under stroke and distance.',
    ruleNumber: '18.3c(2)',
  },
  {
    id: 'kicked-while-searching',
    title: 'Kicked while searching',
    scenario: 'Looking for your ball in thick rough, you accidentally kick it. What now?',
    choices: [
      'Put it back on its spot, with no penalty',
      'Replace it and add one stroke',
      'Drop it nearby with no penalty',
    ],
    correctIndex: 0,
    explanation:
      'Moving a ball by accident while trying to find it is free. Put it back on its spot, estimated if need be, and back under any grass that covered it.',
    ruleNumber: '7.4',
  },
  {
    id: 'is-that-one-mine',
    title: 'Is that one mine?',
    formOfPlay: 'strokePlay',
    scenario:
      'You lift a ball in the rough to see if it’s yours, without marking it first. It is yours. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 1,
    explanation:
      'You may lift a ball to identify it, but you must mark its spot first and clean it no more than identification needs.',
    ruleNumber: '7.3',
  },
  {
    id: 'wrong-ball',
    title: 'The wrong ball',
    formOfPlay: 'strokePlay',
    scenario:
      'You hit a ball from the rough twice before you notice that it isn’t yours. What goes on your score for that?',
    choices: ['Four penalty strokes', 'Two penalty strokes only', 'Two penalty strokes plus both shots'],
    correctIndex: 1,
    explanation:
      'Strokes with a wrong ball don’t count. Add two, then go back and play your own ball before starting the next hole.',
    ruleNumber: '6.3c(1)',
  },
  {
    id: 'swapped-balls-in-a-match',
    title: 'Swapped balls in a match',
    formOfPlay: 'matchPlay',
    scenario:
      'Your opponent plays your ball from the fairway by mistake. Then you play theirs. What is the result?',
    choices: [
      'The hole is tied, as you both erred',
      'Your opponent erred first and loses the hole',
      'You both replay with no penalty',
    ],
    correctIndex: 1,
    explanation: 'When players hit each other’s ball, whoever did it first loses the hole.',
    ruleNumber: '6.3c(1)',
  },
  {
    id: 'four-minutes-later',
    title: 'Four minutes later',
    scenario:
      'After four minutes of searching, you find your ball in the rough. You hit no provisional. What must you do?',
    choices: [
      'Go back and replay, adding one stroke',
      'Play it as it lies, adding one stroke',
      'Play it as it lies if nobody is waiting',
    ],
    correctIndex: 0,
    explanation:
      'The ball was lost when three minutes ran out. Unless a Local Rule offers a drop, stroke and distance is the only way on.',
    ruleNumber: '18.2a(1)',
  },
  {
    id: 'provisional-for-a-pond',
    title: 'Provisional for a pond',
    scenario:
      'Your tee shot can only be in the pond, a penalty area. You announce a provisional and hit it. What is that ball?',
    choices: [
      'A provisional until you reach the pond',
      'A wrong ball that you must abandon',
      'Your ball in play, and you are lying three',
    ],
    correctIndex: 2,
    explanation:
      'There is no provisional when you know the ball can be lost only in a penalty area. The second ball is in play under stroke and distance.',
    ruleNumber: '18.3a',
  },
  {
    id: 'replay-by-choice',
    title: 'A replay by choice',
    scenario:
      'Your downhill putt races off the green into a deep bunker. May you putt again from the same spot instead?',
    choices: [
      'Yes, if you add one penalty stroke',
      'Yes, for two penalty strokes',
      'Only if the ball can’t be found',
    ],
    correctIndex: 0,
    explanation:
      'You can replay any shot by counting it and adding a penalty stroke. This is called stroke and distance.',
    ruleNumber: '18.1',
  },
  {
    id: 'giving-up-on-a-ball',
    title: 'Giving up on a ball',
    scenario:
      'You announce “that one’s lost” and turn back to the tee. Seconds later a friend finds your ball in bounds. Is it lost?',
    choices: [
      'Yes, because you stopped searching',
      'Yes, because you declared it lost',
      'No, it is still your ball in play',
    ],
    correctIndex: 2,
    explanation:
      'Words can’t make a ball lost. It stays in play until the search time ends or you put another ball in play.',
    ruleNumber: '18.2a(1)',
  },
  {
    id: 'thorough-wipe',
    title: 'A thorough wipe',
    formOfPlay: 'strokePlay',
    scenario:
      'You mark and lift a muddy ball in the rough to identify it. After you see your mark, you wipe off the rest of the mud. Penalty?',
    choices: ['No penalty', 'One stroke', 'Two strokes'],
    correctIndex: 1,
    explanation: 'You may clean only as much as it takes to tell that the ball is yours.',
    ruleNumber: '7.3',
  },
];
