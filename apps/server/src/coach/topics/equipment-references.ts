import type { Reference } from './topic.ts';

export const EQUIPMENT_REFERENCES: Reference[] = [
  {
    id: 'equipment',
    question: 'Do I need new clubs?',
    kind: 'reference',
    text: 'I can’t judge brands or fit you from here. Equipment helps most when the length, weight or loft is wrong for you, and it rarely cures a curve or a poor strike. Test anything new against your own club on a launch monitor. **Forgiving heads and more loft** suit most golfers, slower swings suit lighter and softer shafts, and a used set is a fine start.',
    link: { label: 'Open your bag', path: '/bag' },
  },
  {
    id: 'ballChoice',
    question: 'Which golf ball should I use?',
    kind: 'reference',
    text: 'While you lose more than a couple a round, play a cheap or used one. A premium ball mostly adds spin on short shots, which helps once your contact is steady. Distance differs little between them. **Stick to one model**, so that chips and putts react the same way.',
  },
  {
    id: 'bagMakeup',
    question: 'Which clubs should I carry?',
    kind: 'reference',
    text: 'You may carry **14 clubs**, and a beginner needs about half of that. Aim for even distance gaps. Start from the loft of your pitching wedge and add wedges 4 to 6 degrees apart. Swap any long iron that flies no farther than the next one for a hybrid or a lofted wood.',
    link: { label: 'Open your bag', path: '/bag' },
  },
  {
    id: 'clubCare',
    question: 'How do I look after my clubs?',
    kind: 'reference',
    text: 'Clean the grooves with a brush and soapy water, dry the clubs, and store them out of a hot car. **Replace grips when they turn shiny or hard**, about once a year if you play weekly, in a size that you can hold without squeezing. Replace a wedge when clean strikes stop spinning.',
  },
  {
    id: 'devices',
    question: 'Are gadgets and training aids worth it?',
    kind: 'reference',
    text: 'A laser gives the distance to the flag, and GPS gives the front and back of the green, which helps most golfers more. Both are allowed unless a local rule bans them, with slope turned off. For practice, **buy feedback**: alignment sticks, face spray, a putting mat or a net. I can’t judge brands.',
  },
  {
    id: 'launchNumbers',
    question: 'What do launch monitor numbers mean?',
    kind: 'reference',
    text: '**Face angle** mostly sets where the ball starts, and **face to path** tilts the spin axis so that it curves. An off-center strike with a wood adds curve too. **Attack angle** is how much you hit up or down, and **dynamic loft** is the loft at impact. **Smash factor** is ball speed over club speed, near 1.5 at best with a driver. Many golfers drive it best at 12 to 16 degrees of launch and 2,000 to 3,000 rpm.',
  },
  {
    id: 'clothing',
    question: 'What should I wear?',
    kind: 'reference',
    text: 'A collared shirt with pants, shorts or a skirt is accepted almost everywhere. Some clubs ban denim, so **ask about the dress code**. Sneakers are fine to start with, and golf shoes grip better on wet or hilly ground. A glove is optional. It goes on your lead hand and should fit snugly.',
  },
];
