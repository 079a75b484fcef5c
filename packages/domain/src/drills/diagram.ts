/** A putting green from above. */
export type GreenPart =
  | 'aimTee'
  | 'backstop'
  | 'ballCircle'
  | 'breakingPutt'
  | 'carpet'
  | 'chip'
  | 'chipEdge'
  | 'cluster'
  | 'coin'
  | 'drawback'
  | 'eyeSpot'
  | 'eyeTarget'
  | 'fallLine'
  | 'footprints'
  | 'footsteps'
  | 'fourBalls'
  | 'fringe'
  | 'hole'
  | 'holeTour'
  | 'leapfrog'
  | 'mug'
  | 'outerRing'
  | 'paper'
  | 'pushArrow'
  | 'putt'
  | 'putter'
  | 'putterGate'
  | 'rails'
  | 'ring'
  | 'ruler'
  | 'shortAndLong'
  | 'slope'
  | 'spiral'
  | 'startGate'
  | 'stripes'
  | 'strokeArrow'
  | 'surrounds'
  | 'tally'
  | 'teeLadder'
  | 'threeBalls'
  | 'threeLines'
  | 'twoChips';

/** A ball flight from the side. */
export type FlightPart =
  | 'bag'
  | 'bar'
  | 'bareLie'
  | 'branch'
  | 'bucket'
  | 'club'
  | 'flag'
  | 'flagLadder'
  | 'knockdown'
  | 'lob'
  | 'mound'
  | 'rollingToss'
  | 'rough'
  | 'runner'
  | 'sand'
  | 'threeHeights'
  | 'threeRolls'
  | 'tosser'
  | 'towel'
  | 'towelLadder';

/** The club and the ground at impact, close up. */
export type ImpactPart =
  | 'ball'
  | 'ballLine'
  | 'brushMark'
  | 'buriedBall'
  | 'coin'
  | 'descendingArc'
  | 'divot'
  | 'driver'
  | 'entryLine'
  | 'iron'
  | 'lowTee'
  | 'openWedge'
  | 'risingArc'
  | 'sand'
  | 'shallowArc'
  | 'sleeve'
  | 'splash'
  | 'steepArc'
  | 'teeAhead'
  | 'teeMark'
  | 'teedBall'
  | 'towelBehind';

/** The feet, the ball and training aids from above. */
export type StationPart =
  | 'aimSpot'
  | 'ball'
  | 'ballRow'
  | 'closedFeet'
  | 'club'
  | 'decisionLine'
  | 'driverFeet'
  | 'exitCover'
  | 'farClub'
  | 'feet'
  | 'feetTogether'
  | 'insideCover'
  | 'insidePath'
  | 'neutralPath'
  | 'outsideCover'
  | 'positionStick'
  | 'posts'
  | 'sideStep'
  | 'targetLine'
  | 'toeBackFeet'
  | 'toeBox'
  | 'toeStick'
  | 'tracks'
  | 'walkStep';

/** A hole or a range from above. */
export type HolePart =
  | 'backEdge'
  | 'bunkers'
  | 'carrySpread'
  | 'carrySteps'
  | 'centerAim'
  | 'corridor'
  | 'dispersion'
  | 'escape'
  | 'fairway'
  | 'greenView'
  | 'pins'
  | 'range'
  | 'safeAim'
  | 'safeMiss'
  | 'stockShape'
  | 'threeGreens'
  | 'threeShapes'
  | 'threeShotRoute'
  | 'twoPlans'
  | 'twoShotRoute'
  | 'water';

/** A chart, a clubface or a page of notes. */
export type SheetPart =
  | 'beats'
  | 'breathWave'
  | 'carryBars'
  | 'dial'
  | 'driverFace'
  | 'ironFace'
  | 'threeColumns'
  | 'twoColumns'
  | 'windows';

/** The pictogram of one step in a routine. */
export type SequencePart =
  | 'breath'
  | 'check'
  | 'eye'
  | 'flag'
  | 'hand'
  | 'people'
  | 'sound'
  | 'speech'
  | 'storm'
  | 'swing'
  | 'target'
  | 'temperature'
  | 'timer'
  | 'trees'
  | 'walk';

export type GolferPose =
  | 'address'
  | 'armsBack'
  | 'armsThrough'
  | 'chipAddress'
  | 'chipFinish'
  | 'clubLow'
  | 'clubOut'
  | 'crossedAddress'
  | 'crossedBack'
  | 'crossedThrough'
  | 'finish'
  | 'halfBack'
  | 'halfThrough'
  | 'hipBack'
  | 'hipThrough'
  | 'impact'
  | 'keepUps'
  | 'oneHandBack'
  | 'oneHandThrough'
  | 'seated'
  | 'sideAddress'
  | 'sideCrossed'
  | 'sideCrossedTurn'
  | 'sideImpact'
  | 'sidePump'
  | 'sideTop'
  | 'standing'
  | 'tallAddress'
  | 'tilted'
  | 'top'
  | 'walking';

/** An aid that is drawn with each pose. */
export type GolferPart =
  | 'ankleCircles'
  | 'backWall'
  | 'centerLine'
  | 'chair'
  | 'chestClub'
  | 'chestTowel'
  | 'chestTurn'
  | 'cushion'
  | 'footWedge'
  | 'headTurn'
  | 'headWall'
  | 'longShaft'
  | 'shiftArrows'
  | 'shoulderCircles'
  | 'standBag'
  | 'trailLine'
  | 'trailStick'
  | 'whoosh'
  | 'wristCircles';

interface SceneDiagram<Scene, Part> {
  scene: Scene;
  /** Drawn in order, from back to front. */
  parts: readonly Part[];
  /** One for each label position that `parts` or `poses` define. They can contain distance placeholders. */
  labels: readonly string[];
  caption: string;
}

export type DrillDiagram =
  | SceneDiagram<'green', GreenPart>
  | SceneDiagram<'flight', FlightPart>
  | SceneDiagram<'impact', ImpactPart>
  | SceneDiagram<'station', StationPart>
  | SceneDiagram<'hole', HolePart>
  | SceneDiagram<'sheet', SheetPart>
  | SceneDiagram<'sequence', SequencePart>
  | (SceneDiagram<'golfer', GolferPart> & { poses: readonly GolferPose[] });
