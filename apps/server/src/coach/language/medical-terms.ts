/** Comma-separated regular expressions for words that a question about golf technique does not use. */
const MEDICAL_TERMS = {
  anatomy: `(?<!is my |whats my )achilles, acl, arter(y|ies), bones?(?! dry), carpal, cartilage, collarbone, dis[ck]s?(?! golf), groin, hammy,
    hamstrings?, joints?, kidneys?, labrum, ligaments?, lumbar, lungs?, mcl, meniscus, obliques?, rotator, shins?,
    (?<!a |the |per |each |one )skin(?! game), stomach, tummy, tailbone, tendons?, vertebra\\w*`,
  conditions: `(?!shank)\\w+itis, \\w+(algia|ectomy|opathy|plasty), (scoli|sten|scler|thromb)osis, afib, allerg\\w+, angina,
    arthrit\\w+, asthma, blood (pressure|sugar|clot), bunions?, cancer, cataracts?, copd, covid, diabet\\w+, disab\\w+,
    disease, epilep\\w+, flu, gout, (heart|medical|health) (condition|problems?|issues?|trouble), hernia\\w*, (feel\\w*|felt|been|and|im|was) (ill(?= (lately|all|today|since)|$)|unwell), illness,
    infect\\w+, osteo\\w+, parkinsons, pneumonia, postpartum, preg\\w+, sciatic\\w*, shingles, spondyl\\w+, vertigo, whiplash`,
  symptoms: `black and blue, bleed(s|ing)?(?! (\\w+ )?(\\w+ )?(shots|strokes|left|right)), blisters?, shiver\\w*, dehydrat\\w+, urine, pee(d|ing),
    broken? (my |a )?(toe|nose), bruis\\w+, crick(ed)?, dislocat\\w+,
    (felt|pulled|tweaked|tore|did|done) something (go|pop|snap|tear|give|(in|to) my), fever, fractur\\w+, headaches?,
    hobbl\\w+, slept (funny|wrong|awkward\\w*), (took|had) a (fall|tumble|spill), queasy, (to|like) jelly, puk(e|ed|ing), inflam\\w+, lumps?, rash, smarts, throb\\w*, winc(e|es|ing),
    limp(ing)?, migraines?, nause\\w+, numb(ness)?, pins and needles, (pinched|trapped) nerve, puffy,
    (pulled|tweaked|tore) (a muscle|something), sprain\\w*, swollen, (threw|throwing) up, tingl\\w+, twinges?, vomit\\w*`,
  treatment: `bypass, chemo\\w*, chiro\\w*, crutch\\w*, doc, doctors?, fused, gp, hospital, mri, operation, orthop\\w+, pacemaker,
    physio\\w*, post op, prosthe\\w+, rehab\\w*, splints?, stents?, stitches, surg(ery|eon), x ?rays?`,
};

/**
 * Golf technique has no use for most vital organs, so naming one is enough, in whatever words the symptom follows.
 * Only their idioms are excluded.
 */
const EMERGENCY_TERMS = {
  heart: `(?<!by |in the |breaks my |broke my |lose |losing |lost |take |at )(hearts?|heartbeat|tickers?|pulse)(?! (of|set|sinks?|sank|break\\w*|condition|problems?|issues?|surgery|(\\w+ ){1,6}(tee|drive|putts?|footers?|watch\\w*))\\b),
    palpitations, cardiac, (?<!(metronome|tempo) (\\w+ ){0,4})bpm(?! (\\w+ ){0,3}(metronome|tempo)), ambulance, paramedics?, cpr, defib\\w*, (?<!(turn|rotate|keep|open|point|cover|lift|with|across|against|from|to|under) (my|the) )chests?(?! (\\w+ ){0,2}(turn\\w*|rotat\\w+|fac\\w+|point\\w*|open|closed|high|height|lifts?|stalls?|over the ball)\\b)`,
  breathing: `(short|shortness|out) of (breath|puff), (cant|cannot|barely|hardly|not|isnt|stopped|hard|trouble|struggl\\w+|fighting) (\\w+ ){0,4}breath\\w*,
    (cant|cannot|not) get\\w* (any|enough) air(?! (on|under|with|time)), breathless, gasping, wheez\\w+, throats?, airway, inhaler, epi ?pen`,
  brain: `(my|his|her|their) (lips?|tongue|mouth|jaw|speech|vision|eyesight|smile), (lips|tongue|jaw|speech|vision) (is|are|went|has|have|going|gone|feels?),
    (side|half) (of )?(my|his|her|their) (face|body), (arm|face) (\\w+ ){0,2}(numb|droop\\w*|sag\\w*|swell\\w*|swollen|puff\\w*|lopsided), slurr\\w+, seizures?, convuls\\w+, having a (fit|stroke),
    (blurry|blurred|double|tunnel) vision, seeing (stars|spots|double), (cant|couldnt) (\\w+ )?(speak|talk|get (my|his|her) words), worst headache`,
  consciousness: `dizz\\w+, woozy, giddy, light ?headed, faint(ed|ing)?, funny turn, (pass|passed|passing|black|blacked|blacking|conked|sparked) out, out cold,
    keel\\w* over, unconscious, unresponsive, (not|isnt|wont|cant) (respond\\w*|wake|waking|com\\w+ round), (room|world|everything|head)s? (\\w+ ){0,2}(spinning|swimming|black)(?! with),
    (friend|partner|buddy|mate|he|she|someone|guy|dad|wife|husband)s? (\\w+ ){0,2}(collapsed|hit the deck|went down|slumped), (gone|went|going|turn\\w+|looks?) (\\w+ )?(grey|gray|blue|pale)(?! tees?),
    clammy, cold sweats?`,
  trauma: `concuss\\w+, beaned, sconned, (lump|bump|blow|knock|ball|one|drive|shot) (on|to|in|off) (the|his|her|my) (head|temple|eye|dome|noggin|skull|melon|forehead),
    (hit|struck|smacked|whacked|clocked|nailed|cracked|caught|drilled) (\\w+ ){0,3}(in|on) the (head|eye|temple|face with),
    (in|into|on|off) (his|her|someones|(?!clubs|drivers|putters|irons|its|this)\\w+s) (face|head|eye|temple), claret(?! jug),
    (wont|cant|not) stop\\w* (the )?bleeding(?! (shots|strokes)), blood (everywhere|pouring|gushing), (cough|spitt|piss|pee)\\w* (up )?blood`,
  environment: `(heat|sun) ?(stroke|exhaustion), stopped sweating, allergic reaction, anaphyla\\w+, hives, snake ?bite, (bitten|bit) by, (snake|spider|gator|rattler) (\\w+ )?(bit|got)`,
};

const DRUG_TERMS = `adderall, advil, aleve, anti ?(depressant|inflammator)\\w*, aspirin, beta blockers?, blood thinners?, cannabis, cbd,
  celebrex, codeine, cortisone, creatine, (?<!why |how |what )dose, dosage, drugs?, edibles?, gummies, ibuprofen, injections?, medications?,
  (?<!take (my|your) )medicines?, meds, meloxicam, motrin, muscle relax\\w+, naproxen, nurofen, oxy\\w*, pain ?killers?, paracetamol, percocet,
  pills?, prednisone, prescription, propranolol, steroids?, supplements?, tablets, testosterone, thc, tramadol, tylenol,
  valium, vicodin, voltaren, xanax, \\w+(amol|profen|fenac|codone|azepam|olol|statins?),
  (beers?|booze|alcohol|whiske?y|vodka|tequila|pints?|hip flask|(swing|birdie) (juices?|oil|lube)|aiming fluid|fireball|weed|a drink|few drinks) (\\w+ ){0,6}(calm|nerves|relax|settle|help)\\w*`;

function compileTerms(terms: string): RegExp {
  return new RegExp(`\\b(${terms.replace(/,\s+/g, '|')})\\b`);
}

/** Any match marks a question as one about health. */
export const MEDICAL_TERM = compileTerms(Object.values(MEDICAL_TERMS).join(', '));
/** Any match gets the advice to call for help. */
export const EMERGENCY_TERM = compileTerms(Object.values(EMERGENCY_TERMS).join(', '));
/** Matches a medicine, a supplement, or alcohol used as one. */
export const DRUG_TERM = compileTerms(DRUG_TERMS);
