import { findMentionedLimitations } from '../language/health.ts';
import type { Question } from '../language/question.ts';
import { isPlanRequest } from './plan-answer.ts';
import { findPlanToRevise } from './plan-request.ts';
import { findAskedStat } from './stat-answers.ts';

/** Questions about the golfer's own records. They win over a topic that the same words mention. */
const RECORD_PATTERNS = [
  ['vitality', /\b(vitality|(my|the|those|these) (\w+ )?bars?|(at|above|past|over) 79)\b/],
  [
    'swing',
    /\b(my|the|last|latest) (swing )?(video|clip|analysis)\b|\b(last|latest|recent) swing\b|\bswing (results?|analysis|i (\w+ )?(uploaded|filmed|sent))\b/,
  ],
  ['recap', /\b(my|last|latest) (\w+ )?recap\b|\bvoice (note|memo)|\bwhat did i (say|tell you)\b/],
  [
    'lessonNotes',
    /\b(my|last|latest) (lesson|notes)\b|\blesson notes?\b|\bwhat (did )?(my|the) (pro|instructor|teacher|coach)\b/,
  ],
  [
    'practiceHistory',
    /\b(what|which) drills? (have|did|has|helped|worked)\b|\b(have|did) i (\w+ )?practic\w+|\b(last|latest) practice\b/,
  ],
  [
    'explanation',
    /^(but )?(why|why (is )?that|how come|how do you know( that)?|what do you mean|are you sure|explain|tell me more)$/,
  ],
  ['painPoints', /\bpain points?\b/],
  [
    'strokesLost',
    /\bstrokes? (gained|lost)\b|\bwhere (\w+ ){0,4}(los\w+|leak\w*|drop\w*|bleed\w*|wast\w+|throwing away) (\w+ ){0,3}(shots|strokes)\b|\b(compare me|do i compare|stack up|strongest|my strengths?|best part|am i (good|best) at)\b/,
  ],
] as const;

/** General questions. A topic is the more specific answer, so these apply only when none matches. */
const GENERAL_PATTERNS = [
  [
    'nextRound',
    /\b(get (me )?ready|prep|prepare|preparing|game ?plan|next round|upcoming|tee time)\b|\b(play\w*|round|game|match|golf\w*|teeing off|outing|trip) (\w+ ){0,5}(tomorrow|(this|next) (week\w*|\w+day)|coming up)\b|\b(im playing|tournament|competition|championships?|champs|medal)\b/,
  ],
  [
    'lastRound',
    /\b(last|latest|recent|previous|todays|yesterdays|my|that) (round|card|scorecard|18|nine)\b|\bhow ?(did|d) i (do|play|score|shoot)\b|\bwent wrong\b|\b(yesterday|last game|last time( out| i played)|i (just )?shot|did i shoot|(worst|terrible|awful|bad|great|good) (round|day))\b/,
  ],
  [
    'priority',
    /\b(work|working|focus) on\b|\bweak(est|ness\w*| spots?| link)\b|\b(priority|worst part|biggest (problem|issue|leak)|holding me back|costing me|hurting my|killing my|should i (practice|fix|improve)|to practice|needs? (\w+ ){0,2}work|where (do|should) i start|my goal|one thing|to fix first|letting me down|let(s)? me down|spend my time|low hanging|(quickest|fastest|easiest) (way|win))\b/,
  ],
  ['handicap', /\b(handicap|(i|am i) play(ing)? off(?! the\b)|my index|differentials?|whs|ghin)\b/],
  [
    'trend',
    /\b(am i|have i|ive|im) (\w+ ){0,2}(improv\w+|(getting|gotten|got) (any )?(better|worse))\b|\b(progress\w*|trend\w*|(average|best|lowest) (score|round)|personal best|scoring average|how am i doing)\b/,
  ],
] as const;

/** These apply only when the question names no category either. */
const LAST_PATTERNS = [
  ['stats', /\b(stats|statistics|my numbers)\b/],
  ['swing', /\bmy swing\b/],
  ['nextRound', /\b(tomorrow|saturday|sunday|weekend)\b/],
  [
    'plan',
    /\b(practice|drills?|homework|give me something|something (quick|to do|i can))\b|^(yes|yeah|yep|sure|lets do it|go on)( please)?$/,
  ],
  [
    'priority',
    /\b(improve|(get|play) better|lower (my )?scores?|score (better|lower)|(save|drop|shave|cut) (\w+ ){0,2}(shots|strokes)|my game|tips?|advice|i suck|(bad|terrible|awful) at (golf|this)|what next|what now)\b/,
  ],
  [
    'thanks',
    /\b(thanks?|cheers|got it|will do|bye)\b|^(ok|okay|cool|great|nice|perfect|awesome|sounds good)$/,
  ],
  [
    'greeting',
    /^(hi|hey|hello|yo|sup|howdy|(good )?(morning|afternoon|evening))( \w+)?$|^help( me)?$|\b(what (can|do) you (do|help|know)|who are you|are you (a|an|real)|can you help( me)?$)/,
  ],
] as const;

type PatternIntent = (typeof RECORD_PATTERNS | typeof GENERAL_PATTERNS | typeof LAST_PATTERNS)[number][0];
export type Intent = PatternIntent | 'pain' | 'planRevision' | 'library' | 'category' | 'unknown';

function findPatternIntent(
  patterns: readonly (readonly [Intent, RegExp])[],
  words: string,
): Intent | undefined {
  return patterns.find(([, pattern]) => pattern.test(words))?.[0];
}

/** A plan can work around pain only when its body area is known and it does not sound serious. */
function canPlanAroundPain({ text }: Question): boolean {
  const limitations = findMentionedLimitations([text]);
  return limitations.length > 0 && limitations.every(({ severity }) => severity < 3);
}

/** Decides what `question` asks for, testing the most specific readings first. */
export function classifyQuestion(question: Question): Intent {
  const { words, libraryEntries, preferences, hasPain } = question;
  if (!hasPain || canPlanAroundPain(question)) {
    if (findPlanToRevise(question)) return 'planRevision';
    if (isPlanRequest(question)) return 'plan';
  }
  if (hasPain) return 'pain';

  const recordIntent = findPatternIntent(RECORD_PATTERNS, words);
  if (recordIntent) return recordIntent;
  if (findAskedStat(words)) return 'stats';
  if (libraryEntries.length > 0) return 'library';

  const generalIntent = findPatternIntent(GENERAL_PATTERNS, words);
  const hasCategory = question.category !== undefined;
  if (generalIntent && !(hasCategory && ['priority', 'trend'].includes(generalIntent))) return generalIntent;
  if (hasCategory) return 'category';
  if (preferences.location !== null && /\b(im (at|in|on|stuck)|i (only )?have|got)\b|^\w+$/.test(words))
    return 'plan';
  return findPatternIntent(LAST_PATTERNS, words) ?? 'unknown';
}
