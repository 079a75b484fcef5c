import { Cup, ShotsToCenter } from './green-shapes.tsx';
import {
  Arrow,
  Backdrop,
  Ball,
  Balls,
  Cross,
  Fill,
  Oval,
  Stroke,
  Tee,
  Trajectories,
  Trajectory,
  Zone,
  type Layer,
} from './shapes.tsx';

function createBallRow(positions: number[]): Layer {
  return {
    drawing: (
      <>
        <Trajectory d="M64 100H276" />
        <Balls points={positions.map((x) => `${x},100`).join(' ')} />
      </>
    ),
    labelPoints: positions.map((x) => [x, 128]),
  };
}

/** Where the balls lie and roll. A single putt runs from 64, 100 to a target at 276, 100. */
export const GREEN_LAYOUTS = {
  putt: { ...createBallRow([64]), labelPoints: [[170, 146]] },
  threeBalls: createBallRow([64, 120, 176]),
  fourBalls: createBallRow([46, 96, 146, 196]),
  drawback: {
    drawing: (
      <>
        <Trajectory d="M50 100L250 112" />
        <Zone x={250} y={112} radius={6} />
        <Arrow from={[242, 118]} to={[218, 132]} />
        <Balls points="50,100 208,138" />
      </>
    ),
    labelPoints: [
      [140, 82],
      [208, 164],
    ],
  },
  cluster: {
    drawing: (
      <>
        <Zone x={266} y={100} radius={36} />
        <Trajectory d="M64 100H266" />
        <Balls points="64,100 266,100 252,84 282,116" />
      </>
    ),
    labelPoints: [[160, 128]],
  },
  teeLadder: {
    drawing: (
      <>
        {[156, 226, 296].map((x) => (
          <Zone key={x} x={x} y={100} radius={25} />
        ))}
        <Trajectory d="M64 100H296" />
        {[156, 226, 296].map((x) => (
          <Tee key={x} x={x} y={93} />
        ))}
        <Balls points="64,100 150,104 232,105 298,104" />
      </>
    ),
    labelPoints: [
      [156, 144],
      [226, 144],
      [296, 144],
    ],
  },
  leapfrog: {
    drawing: (
      <>
        <Fill d="M160 58h150v84H160z" color="ball" opacity={0.2} />
        <Stroke d="M160 58v84M310 58v84" color="aid" width={3} pattern="dashed" />
        <Trajectories from="64,100" points="176,84 202,116 230,92 262,108" />
        <Balls points="64,100 176,84 202,116 230,92 262,108" />
      </>
    ),
    labelPoints: [
      [160, 160],
      [310, 160],
    ],
  },
  breakingPutt: {
    drawing: (
      <>
        <Trajectory d="M64 116Q190 52 266 94" />
        <Ball x={64} y={116} />
      </>
    ),
    labelPoints: [[64, 142]],
  },
  threeLines: {
    drawing: (
      <>
        <Trajectory d="M64 124Q220 14 272 88M64 124Q196 58 265 94M64 124Q176 96 263 100" />
        <Ball x={64} y={124} />
      </>
    ),
    labelPoints: [
      [278, 52],
      [206, 120],
    ],
  },
  fallLine: {
    drawing: (
      <>
        <Zone x={190} y={106} radius={60} />
        <Stroke d="M130 106q30-20 50-5M250 106q-30-20-50-5" pattern="dotted" opacity={0.6} />
        <ShotsToCenter points="190,166" />
        <Tee x={205} y={170} />
      </>
    ),
    labelPoints: [[274, 166]],
  },
  ballCircle: {
    drawing: (
      <>
        <Zone x={190} y={106} radius={64} />
        <ShotsToCenter points="254,106 222,161 158,161 126,106 158,51 222,51" />
      </>
    ),
    labelPoints: [[292, 106]],
  },
  spiral: {
    drawing: <ShotsToCenter points="154,106 166,68 222,56 264,100 244,168 106,168" />,
    labelPoints: [
      [118, 106],
      [70, 166],
    ],
  },
  holeTour: {
    drawing: (
      <>
        <Trajectory d="M40 70Q150 40 290 62M300 84Q296 130 236 156M210 158Q140 150 88 116" />
        <Cup x={290} y={62} radius={8} />
        <Cup x={236} y={156} radius={8} />
        <Cup x={88} y={116} radius={8} />
        <Balls points="40,70 300,84 210,158" radius={4.5} />
      </>
    ),
    labelPoints: [[190, 102]],
  },
  surrounds: {
    drawing: (
      <>
        <Backdrop color="rough" />
        <Oval x={190} y={106} radius={124} radiusY={68} color="fairway" />
        <Oval x={190} y={106} radius={92} radiusY={48} color="green" />
        <ShotsToCenter points="44,110 92,62 176,46 262,40 300,92 318,148 232,162 156,178 100,146" />
      </>
    ),
    labelPoints: [[84, 172]],
  },
  chip: {
    drawing: (
      <>
        <Trajectory d="M44 112Q96 50 146 104" />
        <Stroke d="M146 104L254 106" opacity={0.5} />
        <Balls points="44,112 256,106" />
      </>
    ),
    labelPoints: [[146, 134]],
  },
  twoChips: {
    drawing: (
      <>
        <Zone x={214} y={138} radius={16} />
        <Trajectory d="M44 112Q130 60 252 86M44 112Q130 100 214 138" />
        <Balls points="44,112 252,86 214,138" />
        <Cross x={252} y={66} />
      </>
    ),
    labelPoints: [[214, 170]],
  },
} satisfies Record<string, Layer>;
