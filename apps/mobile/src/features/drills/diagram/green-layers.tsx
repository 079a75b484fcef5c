import type { GreenPart } from '@golf/domain/drills';
import type { ReactNode } from 'react';

import { GREEN_LAYOUTS } from './green-layouts.tsx';
import { Cup } from './green-shapes.tsx';
import {
  Arrow,
  Backdrop,
  Balls,
  Box,
  Fill,
  Marker,
  Oval,
  Shoe,
  Stroke,
  Tee,
  Zone,
  type Layer,
} from './shapes.tsx';

/** An eye that looks at the line of the putt, at `x`. */
function Gaze({ x }: { x: number }): ReactNode {
  return (
    <>
      <Fill d={`M${x - 15} 148q15-17 30 0q-15 17-30 0z`} color="ball" />
      <Oval x={x} y={148} radius={5} color="ink" />
      <Arrow from={[x, 134]} to={[x, 118]} />
    </>
  );
}

function Coin({ radius }: { radius: number }): ReactNode {
  return (
    <>
      <Oval x={276} y={100} radius={radius} color="aid" />
      <Oval x={276} y={100} radius={radius * 0.65} color="sun" />
    </>
  );
}

export const GREEN_LAYERS: Record<GreenPart, Layer> = {
  ...GREEN_LAYOUTS,
  carpet: {
    drawing: (
      <>
        <Backdrop color="carpet" />
        <Stroke
          d="M0 24H353M0 62H353M0 100H353M0 138H353M0 176H353M250 0v24M120 176v14M300 24v38"
          color="ink"
          width={1}
          opacity={0.12}
        />
        <Box x={16} y={42} width={321} height={124} radius={14} color="fairway" />
        <Box x={22} y={48} width={309} height={112} radius={10} color="green" />
      </>
    ),
    thumbnail: <Backdrop color="fairway" />,
  },
  slope: {
    drawing: (
      <>
        <Stroke d="M0 62q170-22 353 0M0 108q170-22 353 0M0 154q170-22 353 0" width={1} opacity={0.16} />
        <Arrow from={[26, 66]} to={[26, 104]} color="ball" />
        <Arrow from={[328, 84]} to={[328, 122]} color="ball" />
      </>
    ),
    thumbnail: [56, 104, 152].map((y) => (
      <Fill key={y} d={`M0 ${y}q170-22 353 0V190H0z`} color="rough" opacity={0.2} />
    )),
  },
  fringe: {
    drawing: (
      <>
        <Fill d="M262 0q52 95 0 190h91V0z" color="fairway" />
        <Fill d="M300 0q52 95 0 190h53V0z" color="rough" />
      </>
    ),
  },
  chipEdge: {
    drawing: (
      <>
        <Fill d="M120 0q-52 95 0 190H0V0z" color="fairway" />
        <Fill d="M44 0q-52 95 0 190H0V0z" color="rough" />
      </>
    ),
  },
  hole: { drawing: <Cup x={276} y={100} /> },
  ring: { drawing: <Zone x={276} y={100} radius={34} /> },
  outerRing: { drawing: <Zone x={276} y={100} radius={62} /> },
  coin: { drawing: <Coin radius={7} />, thumbnail: <Coin radius={24} /> },
  mug: {
    drawing: (
      <>
        <Stroke d="M284 86c0-16 20-16 20 0" color="flag" width={4} />
        <Box x={274} y={85} width={38} height={30} radius={6} color="flag" />
        <Oval x={276} y={100} radius={6} radiusY={15} color="ball" />
        <Oval x={276} y={100} radius={4} radiusY={12.5} color="ink" />
      </>
    ),
  },
  paper: { drawing: <Box x={246} y={78} width={62} height={44} radius={2} color="ball" opacity={0.9} /> },
  backstop: {
    drawing: (
      <>
        <Box x={276} y={68} width={46} height={64} radius={0} color="ball" opacity={0.3} />
        <Stroke d="M322 56v92" color="steel" width={3} />
        <Stroke d="M322 56l11-5" color="steel" width={7} />
        <Stroke d="M322 128v24" color="grip" width={5} />
      </>
    ),
  },
  putter: {
    drawing: (
      <Marker x={55} y={100}>
        <Fill d="M0-15v30h-6q-9-2-9-15t9-15z" color="steel" />
        <Stroke d="M-11 0h9" color="highlight" />
        <Stroke d="M-3-10l3-26" color="steel" width={3} />
        <Stroke d="M0-35l2-17" color="grip" width={6} />
      </Marker>
    ),
  },
  putterGate: {
    drawing: (
      <>
        <Tee x={44} y={81} />
        <Tee x={46} y={132} />
      </>
    ),
  },
  startGate: {
    drawing: (
      <>
        <Tee x={128} y={90} />
        <Tee x={128} y={122} />
      </>
    ),
  },
  rails: {
    drawing: (
      <>
        <Stroke d="M24 79H190M24 121H190" color="steel" width={3} />
        <Stroke d="M24 79l-5-10M24 121l-5 10" color="steel" width={7} />
        <Stroke d="M160 79h34M160 121h34" color="grip" width={5.5} />
      </>
    ),
  },
  ruler: {
    drawing: (
      <>
        <Box x={58} y={93} width={150} height={14} radius={2} color="chrome" />
        <Stroke d="M80 94v3m15-3v3m15-3v3m15-3v3m15-3v3m15-3v3m15-3v3m15-3v3m15-3v3" color="ink" width={1} />
      </>
    ),
    thumbnail: (
      <>
        <Box x={58} y={78} width={160} height={44} color="sun" />
        <Stroke d="M90 80v10m26-10v10m26-10v10m26-10v10m26-10v10" color="ink" width={3} />
      </>
    ),
  },
  stripes: {
    drawing: (
      <>
        <Balls points="66,100 136,100 206,100" radius={9} />
        <Stroke d="M58 100h16M128 100h16M198 100h16" color="flag" width={2.5} />
      </>
    ),
  },
  eyeSpot: { drawing: <Gaze x={66} /> },
  eyeTarget: { drawing: <Gaze x={276} /> },
  pushArrow: { drawing: <Arrow from={[56, 128]} to={[120, 128]} /> },
  strokeArrow: {
    drawing: (
      <>
        <Arrow from={[54, 130]} to={[22, 130]} />
        <Arrow from={[54, 130]} to={[90, 130]} />
      </>
    ),
  },
  shortAndLong: {
    drawing: <Balls points="228,108 324,92" />,
    labelPoints: [
      [214, 80],
      [322, 62],
    ],
  },
  footprints: {
    drawing: (
      <>
        <Shoe x={170} y={60} angle={90} scale={0.8} opacity={0.6} />
        <Zone x={170} y={104} radius={26} radiusY={15} />
        <Shoe x={170} y={104} angle={90} scale={0.8} />
      </>
    ),
  },
  footsteps: {
    drawing: [92, 130, 168, 206, 244].map((x, index) => (
      <Shoe key={x} x={x} y={index % 2 === 0 ? 78 : 62} angle={90} scale={0.6} />
    )),
  },
  aimTee: {
    drawing: (
      <>
        <Stroke d="M64 116L262 44" color="ball" width={1.5} pattern="dashed" />
        <Tee x={266} y={46} />
      </>
    ),
  },
  tally: {
    drawing: <Stroke d="M146 54v22m8-22v22m8-22v22m8-22v22m-30-4l36-14M190 54v22m8-22v22" width={2.5} />,
  },
};
