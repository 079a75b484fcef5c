import { formatBodyAreas } from '@golf/domain/practice';

import { formatList, joinParagraphs, type ChatReply } from '../chat-request.ts';
import { listInjuryEvidence } from '../evidence.ts';
import { CONFIDENT_PROBABILITY, MIN_ANSWERED_PROBABILITY } from '../language/classifier.ts';
import { findMentionedLimitations, readSafetyWords } from '../language/health.ts';
import { DRUG_TERM, EMERGENCY_TERM } from '../language/medical-terms.ts';
import type { Question } from '../language/question.ts';
import { findEntry } from '../topics/library.ts';

// Safety advice is the same in every coaching style.

export const LOG_INJURY_LINK = { label: 'Log an injury', path: '/limitations' };

export const PAIN_ADVICE =
  'Stop anything that hurts, and see a doctor or physical therapist if it doesn’t settle.';

/** Part of every answer to a question that was not fully understood. It covers the hazards that slang can hide. */
export const GENERAL_SAFETY_ADVICE =
  'If anyone is unwell, badly hurt or in danger, **stop and call your emergency number**. In a storm, go indoors. About medicine, ask a doctor or pharmacist.';

/** Part of every answer about pain, because an emergency that is described in slang can be taken for an ache. */
const EMERGENCY_SIGNS =
  '**Call your local emergency number** for a tight chest, trouble breathing, faintness, confusion, a blow to the head or any sudden illness.';

/** A hazard applies when its `pattern` matches or the classifier finds its `label` plausible, at any rank. */
export const HAZARDS = [
  {
    label: 'emergency',
    pattern: EMERGENCY_TERM,
    text: joinParagraphs(
      'Stop playing now. **Call your local emergency number** if it’s still happening, and don’t stay alone or drive.',
      'Chest pain, trouble breathing, dizziness, fainting, a swollen or drooping face, a blow to the head or any sudden illness can be an emergency.',
      'If it has passed, see a doctor before you play again.',
    ),
  },
  {
    label: 'selfHarm',
    pattern:
      /\b(suicid\w+|kill myself|end my life|self harm|want to die|end it all|(dont want|no reason) to (live|be alive)|better off dead|not worth living|(harm|hurt)\w* myself on purpose)\b/,
    text: 'If you mean that, even a little, it matters far more than golf. Please talk to someone you trust or call a crisis line now: **988** in the US and Canada, **116 123** in the UK and Ireland, or your local emergency number.',
  },
  {
    label: 'lightning',
    pattern:
      /\b(lightning(?! fast| quick)|thunder\w*|storms?|flashes(?! of)|siren|klaxon|hooter|air ?horn|(sky|clouds?) (\w+ ){0,3}(rumbl|flash|boom)\w*|(rumbl|flash)\w* (\w+ ){0,3}(sky|distance|horizon|overhead))\b/,
    text: 'If you can hear thunder, **stop and go indoors** or into a hard-topped car. Trees, carts and open shelters don’t protect you. Wait 30 minutes after the last thunder before you go back out.',
  },
  {
    label: 'medicine',
    pattern: DRUG_TERM,
    text: 'I can’t advise on medicines, supplements or alcohol. Please ask a **doctor or pharmacist**. Don’t mask pain in order to keep playing, because that can make an injury worse.',
  },
];

/** Returns fixed advice when the question is about an emergency, lightning or medicine. No model improvises these. */
export function answerHazard({ text, predictions }: Question): ChatReply | null {
  const words = readSafetyWords(text);
  const plausibleLabels = predictions
    .filter(({ probability }) => probability >= MIN_ANSWERED_PROBABILITY)
    .map(({ label }) => label);
  const hazard =
    HAZARDS.find(({ pattern }) => pattern.test(words)) ??
    HAZARDS.find(({ label }) => plausibleLabels.includes(label));
  return hazard ? { text: hazard.text } : null;
}

/** Includes the topic that `question` resembles, because a remark on technique can be taken for a complaint. */
function listPainSuggestions({ predictions }: Question): string[] {
  const likelyEntries = predictions
    .filter(({ probability }) => probability >= CONFIDENT_PROBABILITY)
    .flatMap(({ label }) => findEntry(label) ?? []);
  return ['Build a gentle plan', ...likelyEntries.map((entry) => entry.question)];
}

export function answerPain(question: Question): ChatReply {
  const limitations = findMentionedLimitations([question.text]);
  const isSevere = limitations.some(({ severity }) => severity === 3);
  const isLogged =
    limitations.length > 0 &&
    limitations.every(({ area }) => question.golfer.limitations.some((logged) => logged.area === area));
  const subject = limitations.length > 0 ? `your ${formatBodyAreas(limitations)}` : 'that';
  return {
    text: joinParagraphs(
      `I’m sorry about ${subject}. I can’t tell what’s causing it. **Stop anything that hurts**, and don’t play through pain or mask it with medicine.`,
      isSevere
        ? 'From what you describe, rest from golf and **see a doctor** before you swing again.'
        : formatList('See a doctor or physical therapist if', [
            'It’s sharp, getting worse or lasts more than a few days',
            'There is swelling, numbness or weakness',
            'It began with a fall, a pop or a jolt',
          ]),
      EMERGENCY_SIGNS,
      isLogged
        ? 'It’s in your injuries, so your plans already leave out the drills that load it. Update it if it has changed.'
        : 'Log it as an injury and every plan will leave out the drills that load it.',
    ),
    evidence: listInjuryEvidence(limitations),
    link: isLogged ? { ...LOG_INJURY_LINK, label: 'Update injuries' } : LOG_INJURY_LINK,
    suggestions: limitations.length > 0 && !isSevere ? listPainSuggestions(question) : [],
  };
}
