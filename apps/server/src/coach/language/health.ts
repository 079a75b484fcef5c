import type { ActiveLimitation } from '@golf/domain/drills';
import { normalizeWords } from '@golf/domain/history';
import type { BodyArea } from '@golf/domain/skills';
import { sumBy } from 'es-toolkit';

import { MOVEMENT_TOPICS } from '../topics/movement-topics.ts';
import { ANY_AREA, findBodyAreas, hasOwnBodyPart, hasUnknownBodyPredicate, SIDE } from './body-mentions.ts';
import { classifyWords, CONFIDENT_PROBABILITY } from './classifier.ts';
import { MEDICAL_TERM } from './medical-terms.ts';
import { correctSpelling } from './spelling.ts';

/** The classifier's `pain` label counts from this probability, even when another label ranks higher. */
const MIN_PAIN_PROBABILITY = 0.3;
/** The labels of questions that can name a joint without reporting a problem with it. */
const BODY_TECHNIQUE_LABELS = [...MOVEMENT_TOPICS.map((topic) => topic.id), 'overTheTop', 'puttingSetup'];
const MIN_TECHNIQUE_PROBABILITY = 0.7;

const VERSION_SEPARATOR = ' | ';

const PAIN_WORD =
  /\b(hurt\w*(?! (my |the )?(scor\w+|game|handicap|card|round))|pain(s|ful)?(?! point)|\w*aches?(?<!reaches|teaches|coaches|approaches|beaches)|aching|achy|sore(ness)?|injur\w+|s[pt]rain\w*|tender|niggl\w+|brace|stiffness|discomfort|stings?|burning|twinges?|spasms?|throb\w*|blisters?|cramp\w*|\w+itis|sciatica)\b/;
const SEVERE_WORD =
  /\b(severe|sharp|agony|excruciating|shooting|stabbing) (\w+ )?pain|\b(agony|numb(ness)?|tingl\w+|swollen|swelling|torn|tore|fractur\w+|herniated|bulging|slipped disc|surgery|(knee|hip|shoulder) (replac\w+|op)|new (knee|hip)|fusion|(heard|felt) a (pop|snap|crack)|(cant|can barely) (walk|move my))\b/;
/** Words such as "bad" and "tight" mean an injury only directly beside a body part. */
const AREA_COMPLAINT = new RegExp(
  `\\b(bad|stiff|dodgy|tight|bum|broken|frozen|golfers|tennis|(tweaked|pulled|twisted|rolled|broke|cracked|bruised|jarred|jammed|threw|threw out|cut|banged|wrenched|landed on|fell on|cant feel) (my|a)) ${SIDE}${ANY_AREA}` +
    `|\\b${ANY_AREA} ((is|are|was|feels?|felt|gets?|got|goes|keeps?|starts?|started|has|have|been|a bit|kinda|all|very|really|still|so) )*(killing|playing up|acting up|bothering|on fire|grumpy|cranky|dodgy|angry|barking|not right|bugging|nagging|seiz\\w+|lock\\w* up|flar\\w+|giv\\w+ (out|way|me)|gave (out|way)|went out|messed up|wrecked|shot|iffy|knackered|buggered|raw|dead|in bits|stiff\\w*|tight\\w*|bad|issues?|problems?|click\\w*|grumbl\\w+|complain\\w*|scream\\w+|pinch\\w*|grind\\w*|popp\\w+|swell\\w*|bruised|weak|funny|weird|uncomfortable|inflamed|trouble)\\b`,
);
const JOINT = `${SIDE}(necks?|backs?|shoulder|elbow|wrist|hip|knees?|ankles?|ribs?)\\b(?! (nine|9|swing|foot|leg|yard|garden|spin|of|to|in my|tees?|turn|rotation|hinge|mobility|high|height|deep|knockers?|or)\\b)`;
const JOINT_MENTION = new RegExp(
  `(^|\\b((?<!over )my|lower|upper|(left|right|me|the|this|a)(?! back)) )${JOINT}`,
);
/** "My hip is …" counts as a complaint unless a word of swing technique follows. */
const JOINT_STATE = new RegExp(
  `(^|\\bmy )${JOINT} (is|feels|felt|has been|was|isnt|doesnt|hates|wont)\\b` +
    `(?! (\\w+ ){0,3}(open|closed|bent|straight|cupped|bowed|flat|high|low|rounded|supposed|(mov|slid|fly|dipp?|turn|bend|collaps|hing|break|stick|rotat|sway|flipp?)(e|ing)?)\\b)`,
);
/** An everyday movement that has become hard. */
const LOST_MOVEMENT =
  /\b(cant|cannot|couldnt|barely|hardly|struggl\w+ to|hard to|unable to) (even |really )?((turn|move) my head|(lift|raise|straighten|bend|close) (my|the) (\w+ )?(arm|hand|leg|finger|thumb)s?|bend (over|down)|stand( up)?(?= \||$| straight| after)|walk|crouch|kneel|sit down|tie my|put (my socks|weight on)|get out of (bed|the car|the chair)|sleep on|make a fist)\b/;
/** These need no body part. A needless caution costs less than a missed one. */
const GENERAL_COMPLAINT =
  /\b(hurt(s|ing)?(?! (my |the )?(scor\w+|game|handicap|card|round|most)| me\b| to (try|watch|ask))|pain(?! point| in the)|sore(?! loser)|ach(es?|ing)|injur\w+)\b/;
const COMPLAINTS = [AREA_COMPLAINT, MEDICAL_TERM, JOINT_STATE, LOST_MOVEMENT, GENERAL_COMPLAINT];
const RECOVERY =
  /\b((no|without|zero) (more )?(\w+ )?pain|pain free|(doesnt|dont|no longer|stopped) hurt\w*|(is|are|feels?) (fine|healed|ok|okay|better|good) (now|again))\b/g;

/** Returns `text` both as typed and corrected, so that neither a typo nor a wrong correction hides a symptom. */
export function readSafetyWords(text: string): string {
  return [normalizeWords(text), correctSpelling(text)].join(VERSION_SEPARATOR);
}

/** A mention of the golfer's own body is presumed to be a complaint, unless the question is clearly about golf. */
function isClassifiedAsPain(words: string): boolean {
  const correctedWords = words.split(VERSION_SEPARATOR).at(-1) ?? '';
  if (hasUnknownBodyPredicate(correctedWords)) return true;
  const predictions = classifyWords(correctedWords);
  const sumProbabilities = (labels: string[]): number =>
    sumBy(predictions, ({ label, probability }) => (labels.includes(label) ? probability : 0));
  if (sumProbabilities(['pain']) >= MIN_PAIN_PROBABILITY) return true;
  if (sumProbabilities(BODY_TECHNIQUE_LABELS) >= MIN_TECHNIQUE_PROBABILITY) return false;
  const isUnderstood = predictions.some(
    ({ label, probability }) => label !== 'offTopic' && probability >= CONFIDENT_PROBABILITY,
  );
  return JOINT_MENTION.test(words) || (hasOwnBodyPart(correctedWords) && !isUnderstood);
}

/** True when a pattern or the classifier finds a health problem. `words` is a result of `readSafetyWords`. */
export function hasPainMention(words: string): boolean {
  const remainingWords = words.replace(RECOVERY, '');
  const hasPainWord = PAIN_WORD.test(remainingWords) || SEVERE_WORD.test(remainingWords);
  return (
    (hasPainWord && findBodyAreas(remainingWords).length > 0) ||
    COMPLAINTS.some((pattern) => pattern.test(remainingWords)) ||
    (!words.match(RECOVERY) && isClassifiedAsPain(words))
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
