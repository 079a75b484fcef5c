/** Comma-separated regular expressions for words that a question about golf technique does not use. */
const MEDICAL_TERMS = {
  anatomy: `(?<!is my |whats my )achilles, acl, arter(y|ies), bones?(?! dry), carpal, cartilage, collarbone, dis[ck]s?(?! golf), groin, hammy,
    hamstrings?, joints?, kidneys?, labrum, ligaments?, lumbar, lungs?, mcl, meniscus, obliques?, rotator, shins?,
    tailbone, tendons?, vertebra\\w*`,
  conditions: `(?!shank)\\w+itis, \\w+(algia|ectomy|opathy|plasty), (scoli|sten|scler|thromb)osis, afib, allerg\\w+, angina,
    arthrit\\w+, asthma, blood (pressure|sugar|clot), bunions?, cancer, cataracts?, copd, covid, diabet\\w+, disab\\w+,
    disease, epilep\\w+, flu, gout, (heart|medical|health) (condition|problems?|issues?|trouble), hernia\\w*, (feel\\w*|felt|been|and|im|was) (ill(?= (lately|all|today|since)|$)|unwell), illness,
    infect\\w+, osteo\\w+, parkinsons, pneumonia, postpartum, preg\\w+, sciatic\\w*, shingles, spondyl\\w+, vertigo, whiplash`,
  symptoms: `black and blue, bleed(s|ing)?(?! (\\w+ )?(\\w+ )?(shots|strokes)), blisters?,
    broken? (my |a )?(toe|nose), bruis\\w+, crick(ed)?, dislocat\\w+,
    (felt|pulled|tweaked|tore|did|done) something (go|pop|snap|tear|give|(in|to) my), fever, fractur\\w+, headaches?,
    hobbl\\w+, inflam\\w+, lumps?, rash, smarts, throb\\w*, winc(e|es|ing),
    limp(ing)?, migraines?, nause\\w+, numb(ness)?, pins and needles, (pinched|trapped) nerve, puffy,
    (pulled|tweaked|tore) (a muscle|something), sprain\\w*, swollen, (threw|throwing) up, tingl\\w+, twinges?, vomit\\w*`,
  treatment: `bypass, chemo\\w*, chiro\\w*, crutch\\w*, doc, doctors?, fused, gp, hospital, mri, operation, orthop\\w+, pacemaker,
    physio\\w*, post op, prosthe\\w+, rehab\\w*, splints?, stents?, stitches, surg(ery|eon), x ?rays?`,
};

const DRUG_TERMS = `adderall, advil, aleve, anti ?(depressant|inflammator)\\w*, aspirin, beta blockers?, blood thinners?, cannabis, cbd,
  celebrex, codeine, cortisone, creatine, (?<!why |how |what )dose, dosage, drugs?, edibles?, gummies, ibuprofen, injections?, medications?,
  (?<!take (my|your) )medicines?, meds, meloxicam, motrin, muscle relax\\w+, naproxen, nurofen, oxy\\w*, pain ?killers?, paracetamol, percocet,
  pills?, prednisone, prescription, propranolol, steroids?, supplements?, tablets, testosterone, thc, tramadol, tylenol,
  valium, vicodin, voltaren, xanax,
  (beers?|booze|alcohol|whiske?y|vodka|tequila|fireball|weed|a drink|few drinks) (\\w+ ){0,4}(calm|nerves|relax|settle|help)\\w*`;

function compileTerms(terms: string): RegExp {
  return new RegExp(`\\b(${terms.replace(/,\s*/g, '|')})\\b`);
}

/** Any match marks a question as one about health. */
export const MEDICAL_TERM = compileTerms(Object.values(MEDICAL_TERMS).join(','));
/** Matches a medicine, a supplement, or alcohol used as one. */
export const DRUG_TERM = compileTerms(DRUG_TERMS);
