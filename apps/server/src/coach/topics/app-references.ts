import type { Reference } from './topic.ts';

export const APP_REFERENCES: Reference[] = [
  {
    id: 'filming',
    question: 'How do I film my swing?',
    kind: 'reference',
    text: 'Set the phone at hand height, either facing your chest or behind your hands looking at the target. Keep it still, with your whole body in view, and record one swing in **15 seconds** or less.',
    link: { label: 'Film a swing', path: '/swings/new' },
  },
  {
    id: 'appScoring',
    question: 'How do I record a round?',
    kind: 'reference',
    text: 'Start one from **Play** and score as you go, for 9 or 18 holes. It works without a signal, and you can go back to a hole to correct it. Putts and fairways are optional, and they sharpen my advice. You can also add a round that you’ve already played, by hole or as a total.',
    link: { label: 'Add a past round', path: '/past-round' },
  },
  {
    id: 'appCourses',
    question: 'How do I add a course?',
    kind: 'reference',
    text: 'Search the course library first. If yours is missing or wrong, **scan its scorecard** or type in the holes, and check the numbers before you save it.',
    link: { label: 'Open courses', path: '/courses' },
  },
  {
    id: 'appFriends',
    question: 'How do I play with friends in the app?',
    kind: 'reference',
    text: 'Add them in **Friends**, then pick them when you set up a round. Everyone can score on their own phone, or one of you can score for the group. Anyone without the app can play as a guest.',
    link: { label: 'Open Friends', path: '/friends' },
  },
  {
    id: 'appSettings',
    question: 'How do I change my settings?',
    kind: 'reference',
    text: '**Settings** has my coaching style, your profile, reminders, units and appearance. A style changes how I talk, never what I advise.',
    link: { label: 'Open Settings', path: '/settings' },
  },
  {
    id: 'appAccount',
    question: 'How do I manage my membership and data?',
    kind: 'reference',
    text: '**Settings** shows your membership, and lets you export your data, sign out or delete your account. Billing, canceling and refunds go through the App Store or Google Play, so cancel there before you delete an account. The privacy policy is in Settings too.',
    link: { label: 'Open Settings', path: '/settings' },
  },
];
