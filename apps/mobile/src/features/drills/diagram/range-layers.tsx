import { TEE_BOX, Trees } from './hole-shapes.tsx';
import {
  Ball,
  Balls,
  Fill,
  Flag,
  Oval,
  Stroke,
  Trajectories,
  Trajectory,
  Zone,
  type Layer,
} from './shapes.tsx';

export const RANGE_LAYERS = {
  range: {
    drawing: (
      <>
        <Fill d="M0 84L353 18V190H250L0 138z" color="fairway" />
        <Stroke
          d="M100 68q14 44 0 88M180 54q20 58 0 118M260 38q26 74 0 150"
          color="ball"
          width={1}
          opacity={0.25}
        />
        <Trees points="22,168 54,178 92,184 20,56" />
        {TEE_BOX}
      </>
    ),
  },
  corridor: {
    drawing: (
      <>
        <Fill d="M190 72H340v76H190z" color="ball" opacity={0.2} />
        <Stroke d="M190 72H340M190 148H340" color="ball" pattern="dashed" />
        <Flag x={300} y={72} height={26} />
        <Flag x={300} y={148} height={26} />
        <Trajectory d="M30 110Q170 92 272 106" />
        <Ball x={272} y={106} radius={4} />
      </>
    ),
    labelPoints: [[244, 168]],
  },
  threeShapes: {
    drawing: (
      <>
        <Trajectory d="M30 110Q220 116 296 60M30 110H306M30 110Q220 104 296 160" />
        <Flag x={322} y={112} height={26} />
        <Balls points="296,60 306,110 296,160" radius={4} />
      </>
    ),
    labelPoints: [
      [226, 60],
      [226, 162],
    ],
  },
  stockShape: {
    drawing: (
      <>
        <Stroke d="M30 110H316" color="ball" pattern="dashed" />
        <Trajectory d="M30 110Q210 40 300 100M30 110Q200 62 282 102" />
        <Flag x={318} y={111} height={26} />
        <Balls points="300,100 282,102" radius={4} />
      </>
    ),
    labelPoints: [[210, 132]],
  },
  threeGreens: {
    drawing: (
      <>
        <Oval x={140} y={132} radius={24} radiusY={17} color="green" />
        <Oval x={214} y={72} radius={24} radiusY={17} color="green" />
        <Oval x={300} y={122} radius={24} radiusY={17} color="green" />
        <Trajectories from="30,110" points="140,132 214,72 300,122" />
        <Flag x={140} y={132} height={24} />
        <Flag x={214} y={72} height={24} />
        <Flag x={300} y={122} height={24} />
      </>
    ),
    labelPoints: [
      [140, 164],
      [272, 70],
      [300, 154],
    ],
  },
  carrySteps: {
    drawing: (
      <>
        <Stroke d="M130 66v86M316 44v108" color="aid" width={3} pattern="dashed" />
        <Trajectory d="M30 110L146 104q16-22 32 8q16-32 34-10q16-20 32 12q18-32 38-8" />
        <Balls points="146,104 178,112 212,102 244,114 282,106" radius={4} />
      </>
    ),
    labelPoints: [
      [130, 168],
      [314, 168],
    ],
  },
  carrySpread: {
    drawing: (
      <>
        <Zone x={232} y={110} radius={15} />
        <Trajectory d="M30 110H232" />
        <Balls points="172,122 206,94 232,110 258,122 300,96" radius={4} />
      </>
    ),
    labelPoints: [
      [228, 146],
      [298, 72],
    ],
  },
  dispersion: {
    drawing: (
      <>
        <Zone x={264} y={122} radius={44} radiusY={32} />
        <Stroke d="M30 110L268 84" color="ball" pattern="dashed" />
        <Flag x={270} y={84} height={26} />
        <Trajectory d="M30 110Q180 92 262 122" />
        <Balls points="262,122 240,132 284,110 276,140 250,104 292,128 232,118" radius={3.5} />
      </>
    ),
    labelPoints: [[264, 170]],
  },
} satisfies Record<string, Layer>;
