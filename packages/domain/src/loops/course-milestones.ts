import type { Milestone } from './milestone.ts';

export const COURSE_MILESTONES: Milestone[] = [
  {
    id: 'etiquette',
    title: 'Course manners',
    summary: 'Nobody minds how you play. They notice whether you are safe and good company.',
    category: 'mentalGame',
    diagram: {
      scene: 'sequence',
      parts: ['eye', 'sound', 'people', 'hand'],
      labels: ['Look', 'Warn', 'Stay still', 'Repair'],
      caption: 'Four habits of a welcome golfer',
    },
    lesson: [
      {
        heading: 'Safety first',
        text: 'Swing only when nobody is near you or within range. If your ball heads toward anyone, shout [fore] at once.',
      },
      {
        heading: 'Give others quiet',
        text: 'Stand still, well to the side, while someone plays. On the [green], step around their [line].',
      },
      {
        heading: 'Leave it better',
        text: 'Replace or fill your [divot], rake the [bunker] and fix your [ball mark].',
      },
    ],
    location: 'indoor',
    warmUpId: 'long-exhale',
    drillIds: ['first-tee-rehearsal', 'ten-step-reset'],
    goal: {
      type: 'quiz',
      questions: [
        {
          prompt: 'Your ball is curving toward people on the next hole. What do you do?',
          choices: ['Wait to see where it lands', 'Shout “Fore!” right away', 'Wave your club at them'],
          correctIndex: 1,
          explanation: 'Shout early and loudly. A needless warning bothers nobody.',
        },
        {
          prompt: 'A friend is about to putt. Where do you stand?',
          choices: [
            'Off to the side, keeping still',
            'Right behind the hole, to watch',
            'Between the ball and the hole',
          ],
          correctIndex: 0,
          explanation: 'Keep yourself and your shadow out of their view and off their line.',
        },
        {
          prompt: 'Your ball lands on the green and leaves a dent. What now?',
          choices: [
            'Leave it for the course staff',
            'Fill it with sand',
            'Push the edges in and tap it flat',
          ],
          correctIndex: 2,
          explanation: 'A fresh mark heals quickly when you fix it right away.',
        },
      ],
    },
  },
  {
    id: 'pace',
    title: 'Keep up the pace',
    summary: 'You can take plenty of shots and still be quick. The time goes between them.',
    category: 'courseManagement',
    diagram: {
      scene: 'sequence',
      parts: ['walk', 'target', 'timer', 'flag'],
      labels: ['Plan ahead', 'Aim', '40 seconds', 'Move on'],
      caption: 'Be ready when it’s your turn',
    },
    lesson: [
      {
        heading: 'Be ready',
        text: 'Play [ready golf]. Choose your club while others hit, take one practice swing and go within 40 seconds.',
      },
      {
        heading: 'Follow the group ahead',
        text: 'Stay close behind them. Nine holes take a little over two hours. Write scores down at the next [tee].',
      },
      {
        heading: 'Know when to move on',
        text: 'You get three minutes to search the [rough]. While you learn, pick your ball up once you’ve taken twice [par].',
      },
    ],
    location: 'indoor',
    warmUpId: 'one-intention',
    drillIds: ['build-your-routine', 'see-the-shot'],
    goal: {
      type: 'quiz',
      questions: [
        {
          prompt: 'How long may you search for a ball?',
          choices: ['Three minutes', 'Five minutes', 'Until the next group arrives'],
          correctIndex: 0,
          explanation: 'After three minutes of searching, the ball is lost.',
        },
        {
          prompt: 'You’re ready and it’s safe. A friend farther away is still choosing a club. What now?',
          choices: [
            'Wait, because the farthest always plays first',
            'Walk on to the green',
            'Say so, and play your shot',
          ],
          correctIndex: 2,
          explanation: 'That’s ready golf, and it’s encouraged whenever you’re counting strokes.',
        },
        {
          prompt: 'The hole ahead is empty and the group behind keeps waiting. What do you do?',
          choices: ['Rush every swing', 'Wave them through', 'Carry on, since you were there first'],
          correctIndex: 1,
          explanation: 'Letting them pass takes a few minutes and takes the pressure off you.',
        },
      ],
    },
  },
  {
    id: 'scoring',
    title: 'Keep your score',
    summary: 'Three rules cover nearly everything that happens in a first round.',
    category: 'courseManagement',
    diagram: {
      scene: 'sheet',
      parts: ['threeColumns'],
      labels: ['Hole', 'Par', 'You', '1st', '4', '7', '2nd', '3', '5'],
      caption: 'Strokes plus penalties',
    },
    lesson: [
      {
        heading: 'Count every try',
        text: 'Each [stroke] counts, even a miss. Forget [par] for now: a [double bogey] is a fine hole.',
      },
      {
        heading: 'In the water',
        text: 'From a red [penalty area], add one stroke and [drop] within two club-lengths of where the ball went in, no nearer the hole.',
      },
      {
        heading: 'Lost or off the course',
        text: 'If the ball is lost or [out of bounds], add one stroke and replay the shot. A [provisional] saves the walk back.',
      },
    ],
    location: 'indoor',
    warmUpId: 'one-intention',
    drillIds: ['personal-par', 'escape-routes'],
    goal: {
      type: 'quiz',
      questions: [
        {
          prompt: 'You swing and miss once, then need five more to finish the hole. What’s your score?',
          choices: ['5', '6', '7'],
          correctIndex: 1,
          explanation: 'You meant to hit it, so the miss counts. There is no extra penalty.',
        },
        {
          prompt: 'Your tee shot goes in a pond and you drop beside it. Which stroke is next?',
          choices: ['Your second', 'Your fourth', 'Your third'],
          correctIndex: 2,
          explanation: 'One for the tee shot and one for the penalty, so the next is your third.',
        },
        {
          prompt: 'From what height do you drop a ball?',
          choices: ['Knee height', 'Waist height', 'Shoulder height'],
          correctIndex: 0,
          explanation: 'Hold it at knee height and let it fall straight down.',
        },
      ],
    },
  },
  {
    id: 'first-nine',
    title: 'Your first nine',
    summary: 'Nine holes with a score on each. Whatever the total, it’s your first one to beat.',
    category: 'courseManagement',
    diagram: {
      scene: 'hole',
      parts: ['fairway', 'bunkers', 'threeShotRoute'],
      labels: ['In play', 'Forward', 'Middle'],
      caption: 'Three easy shots beat two hard ones',
    },
    lesson: [
      {
        heading: 'Make it easy',
        text: 'Book a quiet [tee time] on a short course, and play from the most forward tees.',
      },
      {
        heading: 'Pack and arrive early',
        text: 'Bring a dozen balls, some [tees], a coin to mark your ball and water. Leave 20 minutes to roll a few [putts].',
      },
      {
        heading: 'Keep it moving forward',
        text: 'Hit the club you trust, away from trouble, and aim for the middle of every [green].',
      },
    ],
    location: 'indoor',
    warmUpId: 'long-exhale',
    drillIds: ['hole-walkthrough', 'if-then-plans'],
    goal: { type: 'round' },
  },
];
