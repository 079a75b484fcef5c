/** What golfers type for short, and its full form. */
export const ABBREVIATIONS = new Map(
  Object.entries({
    u: 'you',
    ur: 'your',
    r: 'are',
    y: 'why',
    wat: 'what',
    wut: 'what',
    wot: 'what',
    wats: 'whats',
    shud: 'should',
    b4: 'before',
    pls: 'please',
    plz: 'please',
    thx: 'thanks',
    ty: 'thanks',
    '1st': 'first',
    hcp: 'handicap',
    hdcp: 'handicap',
    hc: 'handicap',
    cap: 'handicap',
    yd: 'yard',
    yds: 'yards',
    metre: 'meter',
    metres: 'meters',
    tmrw: 'tomorrow',
    tmr: 'tomorrow',
    tomoz: 'tomorrow',
    wknd: 'weekend',
    grn: 'green',
    grns: 'greens',
    fwy: 'fairway',
    fw: 'fairway',
    drvr: 'driver',
    bnkr: 'bunker',
    rist: 'wrist',
    nee: 'knee',
    bak: 'back',
    ruff: 'rough',
    rite: 'right',
    thru: 'through',
    wen: 'when',
    rd: 'round',
    rnd: 'round',
    vid: 'video',
    comp: 'competition',
    tourney: 'tournament',
    sesh: 'session',
    practise: 'practice',
    prac: 'practice',
  }),
);

/** Words that select an answer outside the topic library. A misspelling is corrected to them. */
export const INTENT_WORDS = `
  practice session drill drills minutes hour hours shorter longer easier harder different instead indoors inside
  backyard garden garage office basement range course tomorrow yesterday today tonight weekend saturday sunday
  tournament competition prepare ready review round recap lesson notes video analysis handicap index vitality
  average stats statistics percentage regulation fairways greens penalties scrambling strokes gained improve improving
  progress better worse weakness weakest strongest strength priority biggest should putting chipping driver irons
  slicing hooking topping chunking shanking blading approach mental management thanks hello what work plan
  pain hurts hurting injury injured swollen shoulder elbow wrist ankle knee neck back dizzy lightning surgery
  replacement arthritis`;

/** Everyday words that resemble a golf word and must not be corrected to it. The library's own text adds more. */
export const COMMON_WORDS = `
  sure store short shirt sport shoot shout black clock drink drank think thing thank trip plant plane place planet
  price pitcher witch water waiter later letter butter bitter batter banker bumper chunk cheap cheat chips
  stack stick still stock storm story start state steak spend spent speak space spice slide slick slave snack
  grade great greet grown guess house horse honest heard heart hurry paint point power poker prove round sound
  would could world worth worst where while whole write wrong young weather whether winner winter dinner
  really ready rather random reason recipe right night might money month movie music maybe mate buddy buddies
  anything something nothing someone everyone always almost although another around because before being
  lately likely lovely little literally last lost list like line live life love long look took told sold
  sore stiff groin threw hotel these medal shave suck tense sank garbage shaky stunk were shared share project
  string status title flash stage draft skill staff competitive starter newer sheet glass though tick shut stripe
  differently slack contract basis practical property scope print alter among file seed reset reputation
  father mother brother sister daughter husband wife friend friends partner`;
