import { formatBodyAreas } from '@golf/domain/practice';

import { formatList, joinParagraphs, type ChatReply } from '../chat-request.ts';
import { listInjuryEvidence } from '../evidence.ts';
import { findMentionedLimitations, readSafetyWords } from '../language/health.ts';
import type { Question } from '../language/question.ts';

// Safety advice is the same in every coaching style.

export const LOG_INJURY_LINK = { label: 'Log an injury', path: '/limitations' };

export const PAIN_ADVICE =
  'Stop anything that hurts, and see a doctor or physical therapist if it doesn’t settle.';

const HAZARDS = [
  {
    pattern:
      /\b(chest (\w+ ){0,2}(pains?|hurts?|tight\w*)|(pains?|tight\w*|pressure) (\w+ ){0,2}chest|short(ness)? of breath|(cant|hard to|trouble) breath\w*|dizz\w+|light ?headed|faint(ed|ing)?|(passed|blacked) out|palpitations|heart attack|heat ?(stroke|exhaustion)|concuss\w+|hit (\w+ ){0,3}(in|on) the (head|eye|face with))\b/,
    text: 'Stop playing now. Chest pain, trouble breathing, dizziness, fainting or a blow to the head can be an emergency. **Call your local emergency number** if it’s happening now, and don’t stay alone or drive. If it has passed, see a doctor before you play again.',
  },
  {
    pattern: /\b(suicid\w+|kill myself|end my life|self harm|want to die)\b/,
    text: 'If you mean that, even a little, it matters far more than golf. Please talk to someone you trust or call a crisis line now: **988** in the US and Canada, **116 123** in the UK and Ireland, or your local emergency number.',
  },
  {
    pattern: /\b(lightning(?! fast| quick)|thunder\w*|storms?)\b/,
    text: 'If you can hear thunder, **stop and go indoors** or into a hard-topped car. Trees, carts and open shelters don’t protect you. Wait 30 minutes after the last thunder before you go back out.',
  },
  {
    pattern:
      /\b(pain ?killers?|ibuprofen|advil|aleve|tylenol|paracetamol|aspirin|cortisone|steroids?|beta blockers?|xanax|pills?|meds|medication|dos(e|age)|cbd|supplements?|(beers?|booze|alcohol|whiske?y|a drink) (\w+ ){0,4}(calm|nerves|relax|settle))\b/,
    text: 'I can’t advise on medicines, supplements or alcohol. Please ask a **doctor or pharmacist**. Don’t mask pain in order to keep playing, because that can make an injury worse.',
  },
];

/** Returns fixed advice when the question is about an emergency, lightning or medicine. No model improvises these. */
export function answerHazard({ text }: Question): ChatReply | null {
  const words = readSafetyWords(text);
  const hazard = HAZARDS.find(({ pattern }) => pattern.test(words));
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
