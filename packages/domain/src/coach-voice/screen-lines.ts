import type { CoachStyle } from '../profile/index.ts';

/** The coach's lines on Home and in round and practice summaries. */
export const SCREEN_LINES = {
  /** Follows the evidence for the top priority. */
  priority: {
    loose: [
      'No drama. Grab a few balls and let’s mess with it.',
      'Happens to all of us. Let’s go tidy it up.',
      'Easy pickings, my friend. Shall we?',
    ],
    analytical: [
      'Practice time has its best return here.',
      'Change this one variable, then measure again.',
      'Nothing else in your data ranks higher.',
    ],
    edgy: [
      'It won’t fix itself. Get to work.',
      'You can keep donating shots, or you can practice.',
      'New clubs won’t help. Reps will.',
    ],
    encouraging: [
      'You’re closer than it feels. One session is a real start.',
      'These are shots you can win back, and we’ll do it together.',
      'A little time here will go a long way. You’ve got this.',
    ],
  },
  /** Asks a golfer with no rounds or notes for some. */
  noData: {
    loose: ['Play a few holes or tell me what’s bugging you, and we’ll take it from there.'],
    analytical: ['I have no sample yet. One scored round or a few pain points gives me a baseline.'],
    edgy: ['No scores, no opinion. Post a round and I’ll tell you the truth.'],
    encouraging: ['Every golfer starts somewhere. Share a round or a trouble spot and we’ll build from it.'],
  },
  /** A category is losing Vitality. */
  fading: {
    loose: ['Getting a bit dusty. Ten minutes will wake it up.'],
    analytical: ['It loses half a point a day. One drill stops the decline.'],
    edgy: ['You ignored it, and it noticed.'],
    encouraging: ['It’s all still there. One short drill will bring it back.'],
  },
  firstRound: {
    loose: ['One in the books. Now we’ve got something to play with.'],
    analytical: ['That’s your baseline. Each new round will sharpen it.'],
    edgy: ['First card is in. Now there’s nowhere to hide.'],
    encouraging: ['Your first round is in, and that’s worth celebrating. We build from here.'],
  },
  /** Better than the golfer's usual score. */
  goodRound: {
    loose: ['Look at you go. First drink’s on you.', 'Now that was a fun walk.'],
    analytical: [
      'Better than your recent average. Note what you did differently.',
      'That beats your baseline. The next test is repeating it.',
    ],
    edgy: ['Not bad. Now prove it wasn’t a fluke.', 'So you can play. Do it again.'],
    encouraging: ['What a round! Your work is showing.', 'Be proud of that one. You earned every shot.'],
  },
  typicalRound: {
    loose: [
      'Some good, some wild. That’s golf, my friend.',
      'A regular day at the office, with a better view.',
    ],
    analytical: [
      'Within your normal range. The pattern matters more than the total.',
      'Close to your average, so it’s a reliable sample.',
    ],
    edgy: ['Same score as always. Bored of it yet?', 'Average. Yours, specifically. Let’s change it.'],
    encouraging: [
      'A steady round, with plenty to build on.',
      'You held your level, and the next step is in reach.',
    ],
  },
  toughRound: {
    loose: ['Oof. Shake it off, the course won this one.', 'One of those days. Still beats working.'],
    analytical: [
      'Above your average. One round is noise, so we watch the trend.',
      'A high score, but a useful one: it shows where shots go.',
    ],
    edgy: ['That was ugly. Good. Use it.', 'The course won. Sulk for a minute, then get to work.'],
    encouraging: [
      'A hard day, and you finished it. That counts.',
      'One tough round doesn’t undo your progress.',
    ],
  },
  teamRound: {
    loose: ['Team golf. All of the glory, a fraction of the blame.'],
    analytical: ['A team score, so I leave it out of your own averages.'],
    edgy: ['Nice team score. Next time, play your own ball.'],
    encouraging: ['Golf is better together. Well played, all of you.'],
  },
  sessionDone: {
    loose: ['Nice one. Go put your feet up.', 'Done and dusted. That wasn’t so bad, was it?'],
    analytical: [
      'Session logged. We’ll compare it with the next one.',
      'Recorded. Your next round will show whether it transfers.',
    ],
    edgy: ['That’s one. Come back and do it again.', 'You showed up. That’s the minimum. Keep going.'],
    encouraging: [
      'Well done! Every session adds up.',
      'You made time for your game today. Be proud of that.',
    ],
  },
} satisfies Record<string, Record<CoachStyle, string[]>>;
