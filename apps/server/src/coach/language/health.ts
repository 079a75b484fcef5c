import type { ActiveLimitation } from '@golf/domain/drills';
import { normalizeWords } from '@golf/domain/history';
import { BODY_AREAS, type BodyArea } from '@golf/domain/skills';

import { correctSpelling } from './spelling.ts';

const AREA_WORDS: Record<BodyArea, string> = {
  neck: 'neck',
  shoulder: 'shoulders?|rotator cuff',
  elbow: 'elbows?|forearms?|arms?',
  wrist: 'wrists?|hands?|thumbs?|fingers?',
  back: '(?<!come |coming |came |get |getting |go |hang |hanging |fall |falling |bounce )back(?! ?(nine|9|swing|foot|leg|knee|spin|yard|garden|of|from|to golf)\\b)|backache|spine(?! angle)|sciatica|disc|ribs?',
  hip: 'hips?|groin|hamstrings?|glutes?',
  knee: 'knees?|legs?|acl|meniscus',
  ankle: 'ankles?|(?<!\\d )(foot|feet)|achilles|calf',
};
const ANY_AREA = `(${Object.values(AREA_WORDS).join('|')})\\b(?! (turn|rotation|action|hinge|position|path|slide|sway|tilt|work)\\b)`;
const SIDE = '((left|right|lower|upper|lead|trail|front) )?';

const PAIN_WORD =
  /\b(hurt\w*(?! (my |the )?(scor\w+|game|handicap|card|round))|pain(s|ful)?(?! point)|\w*aches?(?<!reaches|teaches|coaches|approaches|beaches)|aching|achy|sore(ness)?|injur\w+|s[pt]rain\w*|tender|niggl\w+|brace|stiffness|discomfort|stings?|burning|twinges?|spasms?|throb\w*|blisters?|cramp\w*|\w+itis|sciatica)\b/;
const SEVERE_WORD =
  /\b(severe|sharp|agony|excruciating|shooting|stabbing) (\w+ )?pain|\b(agony|numb(ness)?|tingl\w+|swollen|swelling|torn|tore|fractur\w+|herniated|bulging|slipped disc|surgery|(knee|hip|shoulder) (replac\w+|op)|new (knee|hip)|fusion|(heard|felt) a (pop|snap|crack)|(cant|can barely) (walk|move my))\b/;
/** Words such as "bad" and "tight" mean an injury only directly beside a body part. */
const AREA_COMPLAINT = new RegExp(
  `\\b(bad|stiff|dodgy|tight|bum|broken|frozen|golfers|tennis|(tweaked|pulled|twisted|rolled|broke|cracked|bruised|jarred|jammed|threw|threw out) (my|a)) ${SIDE}${ANY_AREA}` +
    `|\\b${ANY_AREA} ((is|are|feels?|gets?|keeps?|has|been|a bit|really|still|so) )*(killing|playing up|acting up|bothering|on fire|grumpy|cranky|dodgy|angry|barking|not right|bugging|nagging|seiz\\w+|lock\\w* up|flar\\w+|giv\\w+ (out|way|me)|gave (out|way)|went out|messed up|wrecked|stiff|tight|bad|issues?|problems?|clicks)\\b`,
);
/** These need no body part. A needless caution costs less than a missed one. */
const GENERAL_COMPLAINT =
  /\b(hurt(s|ing)?(?! (my |the )?(scor\w+|game|handicap|card|round|most)| me\b| to (try|watch|ask))|pain(?! point| in the)|sore(?! loser)|ach(es?|ing)|injur\w+|surg(ery|eon)|operation|physio\w*|rehab\w*|chiro\w*|doctor|pregnan\w+|blisters?|crick\w*|(heart|medical|health) (condition|problems?|issues?)|blood pressure|pacemaker|diabet\w+|asthma|osteo\w+|hernia|(pulled|tweaked) (a muscle|something)|\w+itis)\b/;
const RECOVERY =
  /\b((no|without|zero) (more )?(\w+ )?pain|pain free|(doesnt|dont|no longer|stopped) hurt\w*|(is|are|feels?) (fine|healed|ok|okay|better|good) (now|again))\b/g;

/** Returns `text` both as typed and corrected, so that neither a typo nor a wrong correction hides a symptom. */
export function readSafetyWords(text: string): string {
  return `${normalizeWords(text)} | ${correctSpelling(text)}`;
}

export function findBodyAreas(words: string): BodyArea[] {
  return BODY_AREAS.filter((area) => new RegExp(`\\b(${AREA_WORDS[area]})\\b`).test(words));
}

/** `words` is a result of `readSafetyWords`. */
export function hasPainMention(words: string): boolean {
  const remainingWords = words.replace(RECOVERY, '');
  const hasPainWord = PAIN_WORD.test(remainingWords) || SEVERE_WORD.test(remainingWords);
  return (
    (hasPainWord && findBodyAreas(remainingWords).length > 0) ||
    AREA_COMPLAINT.test(remainingWords) ||
    GENERAL_COMPLAINT.test(remainingWords)
  );
}

function estimateSeverity(words: string): number {
  if (SEVERE_WORD.test(words) || /\b((broke|cracked) (my|a)|broken)\b/.test(words)) return 3;
  return /\b(hurt\w*|pain\w*|killing|injur\w+|s[pt]rain\w*|tweaked|pulled|twisted|threw)\b/.test(words)
    ? 2
    : 1;
}

/** Returns the injuries that `messages`, oldest first, report and do not later call healed. */
export function findMentionedLimitations(messages: readonly string[]): ActiveLimitation[] {
  const severitiesByArea = new Map<BodyArea, number>();
  for (const words of messages.map(readSafetyWords)) {
    for (const area of findBodyAreas(words)) {
      if (hasPainMention(words))
        severitiesByArea.set(area, Math.max(estimateSeverity(words), severitiesByArea.get(area) ?? 0));
      else if (words.match(RECOVERY)) severitiesByArea.delete(area);
    }
  }
  return [...severitiesByArea].map(([area, severity]) => ({ area, severity }));
}
