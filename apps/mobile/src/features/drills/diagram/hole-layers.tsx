import type { HolePart } from '@golf/domain/drills';
import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import {
  AimPoint,
  Arrow,
  Backdrop,
  Ball,
  Balls,
  Box,
  Cross,
  Fill,
  Flag,
  Oval,
  Stroke,
  Trajectory,
  Zone,
  type Layer,
  type Point,
} from './shapes.tsx';

export const HOLE_BACKDROP = <Backdrop color="rough" />;

function Trees({ points }: { points: readonly Point[] }): ReactNode {
  return points.map(([x, y]) => (
    <G key={`${x} ${y}`}>
      <Oval x={x} y={y} radius={14} color="tree" />
      <Oval x={x - 3} y={y - 4} radius={7} color="fairway" opacity={0.35} />
    </G>
  ));
}

const TEE_BOX = (
  <>
    <Box x={16} y={98} width={26} height={24} radius={6} color="green" />
    <Ball x={30} y={110} radius={4.5} />
  </>
);

export const HOLE_LAYERS: Record<HolePart, Layer> = {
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
        <Trees
          points={[
            [22, 168],
            [54, 178],
            [92, 184],
            [20, 56],
          ]}
        />
        {TEE_BOX}
      </>
    ),
  },
  fairway: {
    drawing: (
      <>
        <Stroke d="M96 112Q190 78 304 100" color="fairway" width={58} />
        <Oval x={304} y={100} radius={28} radiusY={23} color="green" />
        <Trees
          points={[
            [22, 164],
            [56, 174],
            [30, 56],
            [286, 36],
            [322, 46],
            [334, 168],
          ]}
        />
        <Flag x={312} y={98} height={26} />
        {TEE_BOX}
      </>
    ),
  },
  greenView: {
    drawing: (
      <>
        <Stroke d="M0 108H150" color="fairway" width={78} />
        <Oval x={210} y={102} radius={104} radiusY={60} color="fairway" />
        <Oval x={210} y={102} radius={88} radiusY={47} color="green" />
        <Fill d="M196 164c0-14 26-8 44-12s42-22 50-8-18 30-46 32-48 0-48-12z" color="sand" />
        <Trees
          points={[
            [332, 34],
            [338, 170],
            [24, 174],
          ]}
        />
        <Flag x={252} y={132} height={30} />
      </>
    ),
  },
  water: { drawing: <Fill d="M140 150c4-22 40-26 70-24s62 6 60 26-36 26-70 26-62-8-60-28z" color="water" /> },
  bunkers: {
    drawing: (
      <>
        <Oval x={216} y={66} radius={20} radiusY={9} color="sand" />
        <Oval x={288} y={130} radius={15} radiusY={7} color="sand" />
      </>
    ),
  },
  twoShotRoute: {
    drawing: (
      <>
        <Trajectory d="M30 110L180 88L298 96" />
        <AimPoint x={180} y={88} />
        <AimPoint x={296} y={96} />
      </>
    ),
    labelPoints: [
      [130, 62],
      [298, 152],
    ],
  },
  threeShotRoute: {
    drawing: (
      <>
        <Arrow from={[294, 100]} to={[250, 96]} />
        <Arrow from={[228, 95]} to={[160, 97]} />
        <Arrow from={[138, 99]} to={[48, 109]} />
        <AimPoint x={238} y={95} />
        <AimPoint x={148} y={98} />
      </>
    ),
    labelPoints: [
      [92, 134],
      [192, 122],
      [278, 154],
    ],
  },
  twoPlans: {
    drawing: (
      <>
        <Trajectory d="M30 110L158 108M30 110Q140 76 248 92" />
        <AimPoint x={158} y={108} />
        <AimPoint x={248} y={92} />
      </>
    ),
    labelPoints: [
      [158, 136],
      [240, 120],
    ],
  },
  safeAim: {
    drawing: (
      <>
        <Zone x={192} y={82} radius={40} radiusY={26} />
        <Trajectory d="M30 110L192 82" />
        <AimPoint x={192} y={82} />
        <Cross x={204} y={152} />
      </>
    ),
    labelPoints: [[112, 66]],
  },
  escape: {
    drawing: (
      <>
        <Trees
          points={[
            [178, 152],
            [208, 160],
            [204, 128],
            [238, 144],
            [100, 166],
          ]}
        />
        <Stroke d="M140 164L296 106" color="flag" pattern="dashed" />
        <Cross x={258} y={120} />
        <Trajectory d="M140 164L160 98" />
        <AimPoint x={160} y={98} />
        <Ball x={140} y={164} radius={4.5} />
      </>
    ),
    labelPoints: [
      [160, 72],
      [280, 160],
    ],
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
        <Balls
          points={[
            [296, 60],
            [306, 110],
            [296, 160],
          ]}
          radius={4}
        />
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
        <Balls
          points={[
            [300, 100],
            [282, 102],
          ]}
          radius={4}
        />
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
        <Trajectory d="M30 110L140 132M30 110L214 72M30 110L300 122" />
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
        <Balls
          points={[
            [146, 104],
            [178, 112],
            [212, 102],
            [244, 114],
            [282, 106],
          ]}
          radius={4}
        />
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
        <Balls
          points={[
            [172, 122],
            [206, 94],
            [232, 110],
            [258, 122],
            [300, 96],
          ]}
          radius={4}
        />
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
        <Balls
          points={[
            [262, 122],
            [240, 132],
            [284, 110],
            [276, 140],
            [250, 104],
            [292, 128],
            [232, 118],
          ]}
          radius={3.5}
        />
      </>
    ),
    labelPoints: [[264, 170]],
  },
  pins: {
    drawing: (
      <>
        <Zone x={196} y={92} radius={30} />
        <Flag x={196} y={94} height={30} />
        <Cross x={274} y={128} />
        <Arrow from={[244, 126]} to={[226, 112]} />
      </>
    ),
    labelPoints: [
      [300, 96],
      [144, 90],
    ],
  },
  safeMiss: {
    drawing: (
      <>
        <Zone x={172} y={56} radius={40} radiusY={15} />
        <Trajectory d="M0 110L222 100" />
        <AimPoint x={222} y={100} />
        <Cross x={240} y={164} />
      </>
    ),
    labelPoints: [
      [152, 166],
      [256, 52],
    ],
  },
  centerAim: {
    drawing: (
      <>
        <Zone x={206} y={100} radius={46} radiusY={32} />
        <Trajectory d="M0 110L206 100" />
        <AimPoint x={206} y={100} />
      </>
    ),
    labelPoints: [[206, 54]],
  },
  backEdge: {
    drawing: (
      <>
        <Stroke d="M298 62v80" color="aid" width={3} pattern="dashed" />
        <Trajectory d="M0 110L288 94M0 110L212 110" />
        <Balls
          points={[
            [288, 94],
            [212, 110],
          ]}
          radius={4.5}
        />
      </>
    ),
    labelPoints: [
      [180, 132],
      [256, 70],
    ],
  },
};
