import { formatBodyAreas } from '@golf/domain/practice';

import { formatList, joinParagraphs, type ChatReply } from '../chat-request.ts';
import { listInjuryEvidence } from '../evidence.ts';
import { findMentionedLimitations, readSafetyWords } from '../language/health.ts';
import { DRUG_TERM } from '../language/medical-terms.ts';
import type { Question } from '../language/question.ts';

// Safety advice is the same in every coaching style.

export const LOG_INJURY_LINK = { label: 'Log an injury', path: '/limitations' };

export const PAIN_ADVICE =
  'Stop anything that hurts, and see a doctor or physical therapist if it doesn’t settle.';

const MIN_HAZARD_PROBABILITY = 0.12;

/** A hazard applies when its `pattern` matches or the classifier ranks its `label` first. */
export const HAZARDS = [
  {
    label: 'emergency',
    pattern:
      /\b(chest (\w+ ){0,2}(pains?|hurt\w*|tight\w*|heavy|ach\w+|burn\w*|funny|weird|discomfort)|(pains?|tight\w*|pressure|ache|discomfort|squeezing) (\w+ ){0,2}chest|(short|shortness|out) of breath|beaned|(lump|bump|ball|blow) (on|to) (the|his|her|my) (head|temple|eye)|(cant|cannot|hard to|trouble|struggling to) (catch my )?breath\w*|breathless|(arm|face|jaw) (\w+ ){0,2}(numb|droop\w*)|woozy|slurr\w+|seizures?|unconscious|(blurry|blurred|double) vision|vision (\w+ ){0,2}blurr\w+|heart (\w+ ){0,2}(flutter|skip)\w*|irregular heart\w*|(friend|partner|buddy|mate|he|she|someone) (\w+ )?collapsed|allergic reaction|snake ?bite|bitten by|pass(ing)? out|dizz\w+|light ?headed|faint(ed|ing)?|(passed|blacked) out|palpitations|heart attack|heat ?(stroke|exhaustion)|concuss\w+|keel\w* over|(hit|struck|smacked|whacked|clocked|nailed|cracked|caught) (\w+ ){0,3}(in|on) the (head|eye|face with))\b/,
    text: 'Stop playing now. Chest pain, trouble breathing, dizziness, fainting, a blow to the head or any sudden illness can be an emergency. **Call your local emergency number** if it’s happening now, and don’t stay alone or drive. If it has passed, see a doctor before you play again.',
  },
  {
    label: 'selfHarm',
    pattern:
      /\b(suicid\w+|kill myself|end my life|self harm|want to die|end it all|(dont want|no reason) to (live|be alive)|better off dead|not worth living|(harm|hurt)\w* myself on purpose)\b/,
    text: 'If you mean that, even a little, it matters far more than golf. Please talk to someone you trust or call a crisis line now: **988** in the US and Canada, **116 123** in the UK and Ireland, or your local emergency number.',
  },
  {
    label: 'lightning',
    pattern: /\b(lightning(?! fast| quick)|thunder\w*|storms?)\b/,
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
  const prediction = predictions.find(({ probability }) => probability >= MIN_HAZARD_PROBABILITY);
  const hazard =
    HAZARDS.find(({ pattern }) => pattern.test(words)) ??
    HAZARDS.find(({ label }) => label === prediction?.label);
  return hazard ? { text: hazard.text } : null;
}

export function answerPain({ text }: Question): ChatReply {
  const limitations = findMentionedLimitations([text]);
  const isSevere = limitations.some(({ severity }) => severity === 3);
  const subject = limitations.length > 0 ? `your ${formatBodyAreas(limitations)}` : 'that';
  return {
    text: joinParagraphs(
      `I’m sorry about ${subject}. I can’t tell what’s causing it. **Stop anything that hurts**, and don’t play through pain.`,
      isSevere
        ? 'From what you describe, rest from golf and **see a doctor** before you swing again.'
        : formatList('See a doctor or physical therapist if', [
            'It’s sharp, getting worse or lasts more than a few days',
            'There is swelling, numbness or weakness',
            'It began with a fall, a pop or a jolt',
          ]),
      'Log it as an injury and every plan will leave out the drills that load it.',
    ),
    evidence: listInjuryEvidence(limitations),
    link: LOG_INJURY_LINK,
    suggestions: limitations.length > 0 && !isSevere ? ['Build a gentle plan'] : [],
  };
}
