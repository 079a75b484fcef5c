import type { HolePart } from '@golf/domain/drills';
import type { ReactNode } from 'react';

import { TEE_BOX, Trees } from './hole-shapes.tsx';
import { RANGE_LAYERS } from './range-layers.tsx';
import {
  AimPoints,
  Arrow,
  Backdrop,
  Ball,
  Balls,
  Cross,
  Fill,
  Flag,
  Oval,
  Stroke,
  Trajectory,
  Zone,
  type Layer,
  type PointListProps,
} from './shapes.tsx';

export const HOLE_BACKDROP = <Backdrop color="rough" />;

/** A trajectory from `from` through an aim point at each of `points`. */
function AimedShots({ from = '30,110', points }: PointListProps & { from?: string }): ReactNode {
  return (
    <>
      <Trajectory d={`M${from}L${points}`} />
      <AimPoints points={points} />
    </>
  );
}

export const HOLE_LAYERS: Record<HolePart, Layer> = {
  ...RANGE_LAYERS,
  fairway: {
    drawing: (
      <>
        <Stroke d="M96 112Q190 78 304 100" color="fairway" width={58} />
        <Oval x={304} y={100} radius={28} radiusY={23} color="green" />
        <Trees points="22,164 56,174 30,56 286,36 322,46 334,168" />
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
        <Trees points="332,34 338,170 24,174" />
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
    drawing: <AimedShots points="180,88 296,96" />,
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
        <AimPoints points="238,95 148,98" />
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
        <AimPoints points="158,108 248,92" />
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
        <AimedShots points="192,82" />
        <Cross x={204} y={152} />
      </>
    ),
    labelPoints: [[112, 66]],
  },
  escape: {
    drawing: (
      <>
        <Trees points="178,152 208,160 204,128 238,144 100,166" />
        <Stroke d="M140 164L296 106" color="flag" pattern="dashed" />
        <Cross x={258} y={120} />
        <AimedShots from="140,164" points="160,98" />
        <Ball x={140} y={164} radius={4.5} />
      </>
    ),
    labelPoints: [
      [160, 72],
      [280, 160],
    ],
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
        <AimedShots from="0,110" points="222,100" />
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
        <AimedShots from="0,110" points="206,100" />
      </>
    ),
    labelPoints: [[206, 54]],
  },
  backEdge: {
    drawing: (
      <>
        <Stroke d="M298 62v80" color="aid" width={3} pattern="dashed" />
        <Trajectory d="M0 110L288 94M0 110L212 110" />
        <Balls points="288,94 212,110" radius={4.5} />
      </>
    ),
    labelPoints: [
      [180, 132],
      [256, 70],
    ],
  },
};
