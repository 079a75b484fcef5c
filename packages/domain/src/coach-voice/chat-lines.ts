import type { CoachStyle } from '../profile/index.ts';

/** The lines that open and close the rule-based coach's answers. */
export const CHAT_LINES = {
  greeting: {
    loose: ['Hey, good to see you. What’s the game up to?'],
    analytical: ['Hello. I have your rounds, notes and practice in front of me.'],
    edgy: ['You’re here. Good. What’s broken?'],
    encouraging: ['Hi! I’m glad you’re here. What shall we work on together?'],
  },
  thanks: {
    loose: ['Any time. Go have some fun out there.'],
    analytical: ['Good. Log the result and we’ll compare.'],
    edgy: ['Thank me with a lower score.'],
    encouraging: ['You’re so welcome. I’m in your corner.'],
  },
  /** Opens an answer about something that goes wrong. */
  faultOpening: {
    loose: ['Ah, that old thing. We’ve all been there.', 'No panic, it’s a classic.', 'Yep, golf does that.'],
    analytical: [
      'Let’s isolate the cause.',
      'This has a short list of causes.',
      'Cause first, then the fix.',
    ],
    edgy: ['It isn’t the club.', 'That’s not bad luck. That’s you.', 'Hoping hasn’t worked, so listen.'],
    encouraging: [
      'This is very fixable, and spotting it is half the work.',
      'Lots of good golfers have beaten this, and you can too.',
      'I’m glad you brought this up.',
    ],
  },
  /** Opens an answer about how to do something. */
  lessonOpening: {
    loose: ['Easier than it looks, honestly.', 'Sure thing, here’s the short version.'],
    analytical: ['Here is what matters, in order.', 'A few variables decide this.'],
    edgy: ['Most golfers get this wrong. Don’t be most golfers.', 'Pay attention. I’m saying it once.'],
    encouraging: ['Great question. You’ll pick this up quickly.', 'I love that you’re asking this.'],
  },
  lessonClosing: {
    loose: ['Give it a whirl and don’t overthink it.', 'Have a play and see what sticks.'],
    analytical: [
      'Change one thing at a time, and record the result.',
      'Judge it over a few sessions, not one.',
    ],
    edgy: ['Reading it doesn’t count. Go do it.', 'Now you know. No more excuses.'],
    encouraging: ['Take it one step at a time. You’ve got this.', 'Be kind to yourself while it settles in.'],
  },
  planOpening: {
    loose: ['You got it. Nothing too serious.', 'Cool, let’s keep it simple.'],
    analytical: ['This is the best use of that time.', 'Here is the session, ordered by effect.'],
    edgy: ['Here’s your homework. No skipping.', 'Fine. Do all of it, not just the fun part.'],
    encouraging: ['Love it. Let’s make some progress.', 'Good for you for making the time.'],
  },
  planChanged: {
    loose: ['No problem, easy swap.'],
    analytical: ['Recalculated.'],
    edgy: ['Changed. Now stop negotiating.'],
    encouraging: ['Of course. Let’s make it fit your day.'],
  },
  roundPreparation: {
    loose: ['Game on. Let’s keep it light.'],
    analytical: ['You can’t rebuild a swing before a round, so we plan around the one you have.'],
    edgy: ['Too late for a new swing. Play smart with the one you’ve got.'],
    encouraging: ['How exciting! You already have the game for a good day.'],
  },
  notUnderstood: {
    loose: ['You lost me there, friend. I didn’t understand that one.'],
    analytical: ['I didn’t understand that, and I won’t guess.'],
    edgy: ['I didn’t understand that. Say it straight.'],
    encouraging: ['Sorry, I didn’t understand that, but I’d love to help.'],
  },
} satisfies Record<string, Record<CoachStyle, string[]>>;
