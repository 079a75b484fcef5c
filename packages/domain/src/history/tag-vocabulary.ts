import type { Category, FaultCode } from '../skills/index.ts';

// Every pattern expects lower-case words without apostrophes, separated by single spaces.

export const CATEGORY_PATTERNS: Record<Category, RegExp> = {
  putting: /\b(putt\w*|puting|flat ?stick|on the greens|\w+ footers?)\b/,
  shortGame: /\b(short ?game|chip\w*|pitch(es|ed|ing)?(?! wedge)|wedges?|up and downs?|around the greens?)\b/,
  approach: /\b(irons?|approach\w*|ball ?striking|hybrids?|(hit|miss\w*) (\w+ ){0,3}greens)\b/,
  teeShots:
    /\b(drivers?|drives?|driving(?! range)|drove|tee (shots?|balls?)|off the tee|fairways|long game|big (stick|dog))\b/,
  mentalGame: /\b(mental\w*|mindset|attitude|confidence|head game)\b/,
  courseManagement: /\b(course management|strategy|decisions?|game ?plan)\b/,
};

/** Words that name a miss, and so are a complaint unless they are negated. */
export const MISS_PATTERNS: Partial<Record<FaultCode, RegExp>> = {
  earlyExtension: /\b(early exten\w+|extend\w* early|hips? (\w+ ){0,2}(towards?|into) the ball)\b/,
  lossOfPosture:
    /\b(los\w+ (of |my |your )?(posture|spine angle)|(stand\w*|stood) up|lift\w* (my |your |the )?head)\b/,
  sway: /\b(sway\w*|slid\w* off the ball)\b/,
  reverseSpineAngle: /\breverse (spine|pivot)\b/,
  hangingBack:
    /\b((hang\w*|hung|fall\w*|fell|lean\w*) back(wards?)?|on (my|the|your) (back|trail) foot|scoop\w*|flipp\w+|casting)\b/,
  quickTempo: /\b(rush\w*|(sw[iu]ng\w*|got|getting|transition) (\w+ )?(too (fast|hard|quick\w*)|quick))\b/,
  overTheTop: /\b(over the top|out(side)? to in(side)?|cut\w* across|too steep)\b/,
  slice:
    /\b(slic\w+|banana\w*|(curv|leak|peel)\w* (\w+ ){0,3}<open>|(drives?|driver|tee shots?) (\w+ ){0,3}<open>)/,
  hook: /\b(hook\w*|(curv|div)\w* (\w+ ){0,3}<closed>|(drives?|driver|tee shots?) (\w+ ){0,3}<closed>)/,
  skiedDrive: /\b(skied|sky(ing|ed)|sky (it|the|my|balls?)|pop\w* (\w+ ){0,2}ups?)\b/,
  shortDrives:
    /\b((no|lost|losing|lack of|lacking|need more) (distance(?! control)|power)|short (drives|off the tee))\b/,
  fatShot:
    /\b(fat(ted)?|chunk\w*|duff\w*|flu[bf]+ed|chil+i dip\w*|heavy(?! rain| rough| wind)|hit\w* behind (it|the ball))\b/,
  thinShot:
    /\b(thin(s|ned|ning)?|blad(ed?|ing)|s[kc]ull\w*|topp(ed|ing)|tops|top (it|the ball|my)|worm ?burners?)\b/,
  shank: /\b(shank\w*|hosel)\b/,
  pull: /\b((pull(s|ed|ing)?|yank\w*|tugg\w+)\b(?! (it |that )?(off|together|out)| a muscle| my (back|ham))|irons? (\w+ ){0,3}<closed>)/,
  push: /\b((push(es|ed|ing)?|block(s|ed|ing)?)\b(?! cart| through| off| myself)|irons? (\w+ ){0,3}<open>)/,
  approachDistance:
    /\b((c[ao]m\w+|end\w*) up (\w+ )?short|(left|leav\w+) (\w+ ){1,4}short|short of the green|airmail\w*|(ran|blew|raced) (\w+ ){1,4}(past|by))\b/,
  puttingPace: /\b(three|3|four|4) ?(putt|jack|whack)\w*/,
  bunkerPlay:
    /\b((left|leav\w+) (\w+ ){1,2}in (the|a) (bunker|sand|trap)|to get out of (the|a) (\w+ )?(bunker|sand|trap))/,
  shortPutts: /\b(yip\w*|lipp?\w* outs?)\b/,
  nerves: /\b(nerv\w+|anxi\w+|chok(ed?|ing)(?! down| up)|jitter\w*|scared|tense|tight(ened)? up)\b/,
  lostFocus:
    /\b(los\w+ (my )?(focus|concentration)|distracted|zoned out|mind wander\w*|overth\w+|careless)\b/,
  frustration: /\b(frustrat(ed|ion)|angry|anger|mad|furious|temper|tilt(ed)? after|lost my (cool|head))\b/,
  clubSelection: /\b(wrong club|(under|over|mis) ?club\w*|too (much|little) club)/,
  riskyTargets:
    /\b(hero shots?|too aggressive|greedy|short sided|should have laid up|penalt(y|ies)|out of bounds|ob|in(to)? the water)\b/,
};

/** Words that name a skill, and so are tagged only together with a complaint. */
export const SKILL_PATTERNS: Partial<Record<FaultCode, RegExp>> = {
  lossOfPosture: /\bposture\b/,
  hangingBack: /\bweight (shift|transfer|forward)\b/,
  quickTempo: /\b(tempo|rhythm|transition)\b/,
  overTheTop: /\b((swing|club) path|from the inside|shallow\w*)\b/,
  approachDistance: /\b(distance control|yardages)\b/,
  bunkerPlay: /\b(bunkers?|sand(?! wedge)|traps?)\b/,
  puttingPace:
    /\b(pace(?! of play)|lag putt\w*|long putts?|speed (control|on the greens)|(green|putting) speed)\b/,
  shortPutts:
    /\b(short (putts?|ones)|([2-6]|two|three|four|five|six) (footers?|foot putts?)|tap ins?|gimm\w+)\b/,
  greenReading: /\b(misread\w*|read\w* (\w+ ){0,2}(greens?|putts?|breaks?)|green reading|reads)\b/,
  lostFocus: /\b(focus(?! on)|concentrat\w+(?! on)|routine)\b/,
  clubSelection: /\bclub (selection|choices?)\b/,
  recoveryPlay: /\b(trees|the rough|(uneven|sidehill|downhill|uphill|awkward) lies?|recovery shots?)\b/,
};

/** A full-swing miss has another name when the shot is a chip, a bunker shot or a putt. */
export const FAULTS_BY_SHOT: Partial<Record<Category | 'bunker', Partial<Record<FaultCode, FaultCode>>>> = {
  shortGame: {
    fatShot: 'fatChip',
    thinShot: 'thinChip',
    approachDistance: 'chipDistance',
    shortPutts: 'fatChip',
  },
  bunker: { fatShot: 'bunkerPlay', thinShot: 'bunkerPlay', approachDistance: 'bunkerPlay' },
  putting: {
    pull: 'shortPutts',
    push: 'shortPutts',
    approachDistance: 'puttingPace',
    quickTempo: 'lostFocus',
  },
};

export const PRAISE =
  /\b(great|good|solid|well|fine|nice\w*|excellent|amazing|awesome|brilliant|perfect\w*|decent|sharp|best|better|improv(ed|ing)|ok|okay|on fire|dialed|pured?|striped|happy|holed|drained|sank)\b/;

export const COMPLAINT =
  /\b(bad\w*|poor\w*|awful|terribl\w+|horribl\w+|horrendous|dreadful|rubbish|garbage|trash|shocking|shaky|sloppy|ugly|weak|wild|wors[et]|mess|disaster|nightmare|struggl\w+|trouble|problems?|issues?|miss\w*|misread\w*|suck\w*|stunk|cost|kill\w+|let me down|inconsistent|all over|(was|were|is|way|bit|felt) off|cold|stuck|couldnt|cant|could not|needs? (\w+ )?(work|practice)|work on|too many)\b/;
