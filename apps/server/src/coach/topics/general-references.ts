import type { Reference } from './topic.ts';

export const GENERAL_REFERENCES: Reference[] = [
  {
    id: 'winter',
    question: 'How do I keep my game up over the winter?',
    kind: 'reference',
    text: 'Winter suits slow changes. Putt on a carpet for your start line, rehearse one movement in a mirror, and stay mobile. Two or three short sessions a week are plenty. Ask me for **“15 minutes indoors”** and I’ll build one.',
  },
  {
    id: 'fixNotWorking',
    question: 'What if a fix isn’t working?',
    kind: 'reference',
    text: 'Give a change two or three sessions at half speed before you judge it. If nothing has moved by then, the cause is probably a different one. **Film a swing** and I’ll measure what your body is really doing, or have a teaching professional take a look.',
    link: { label: 'Film a swing', path: '/swings/new' },
  },
  {
    id: 'teeChoice',
    question: 'Which tees should I play?',
    kind: 'reference',
    text: 'Choose tees from which a decent drive leaves you a mid iron or less on most par 4s. If you’re hitting woods into most greens, move up. It’s faster and more fun, and the course rating keeps your handicap fair.',
  },
  {
    id: 'heat',
    question: 'How do I play in the heat?',
    kind: 'reference',
    text: 'Play early, drink before you’re thirsty, eat something salty and wait in the shade. In extreme heat, ride or stay home. **Stop and cool down** if you get a headache, cramps or nausea, and call for emergency help if anyone becomes confused or faint.',
  },
  {
    id: 'nutrition',
    question: 'What should I eat and drink on the course?',
    kind: 'reference',
    text: 'Have a normal meal a couple of hours before you play. Then **sip water on every tee** and eat something small every four or five holes, such as fruit, nuts or half a sandwich. If you have a medical condition or a special diet, follow your doctor’s advice.',
  },
  {
    id: 'lessons',
    question: 'Should I take lessons?',
    kind: 'reference',
    text: 'A teaching professional sees things that I can’t, and is most useful when you’re starting out or one miss won’t go away. Bring your stats. Afterward, save the lesson notes here and I’ll build your practice around them.',
    link: { label: 'Add lesson notes', path: '/coaching-inputs?tab=lessonNote' },
  },
  {
    id: 'fitness',
    question: 'Does fitness help my golf?',
    kind: 'reference',
    text: 'Yes. Walking, general leg and trunk strength, and comfortable turning in the hips and upper back all help speed and stamina. Build up gradually and stop if anything hurts. A qualified trainer or physical therapist can fit a program to your body, which I can’t do from here.',
  },
  {
    id: 'olderGolfers',
    question: 'How do I adapt my game as I get older?',
    kind: 'reference',
    text: 'You can improve at any age. Warm up for longer, flare both feet and let your lead heel lift so that you turn without strain. Lighter clubs, more loft and a forward tee give distance back, and **the short game needs no speed**. Stop if anything hurts, and ask a doctor before you start hard training.',
  },
  {
    id: 'juniors',
    question: 'How do I get a child into golf?',
    kind: 'reference',
    text: '**Keep it short and fun**, and stop while they still want more. Start with putting games and a few light junior clubs, and go easy on technique. Teach them where to stand while someone swings. Group lessons add friends, which keeps children playing.',
  },
];
