import type { StationPart } from '@golf/domain/drills';
import type { ReactNode } from 'react';

import {
  AimPoints,
  Arrow,
  Ball,
  Balls,
  Box,
  Fill,
  Oval,
  Shoe,
  StripedBackdrop,
  Stroke,
  Tee,
  Zone,
  type Layer,
} from './shapes.tsx';

/** The golfer's own view: the ball is at 190, 80 and the target is to the left. */
export const STATION_BACKDROP = <StripedBackdrop color="fairway" />;

function Club({ headY }: { headY: number }): ReactNode {
  return (
    <>
      <Stroke d={`M201 ${headY + 8}L190 128`} color="steel" width={3} />
      <Stroke d="M193 117l-4 16" color="grip" width={5.5} />
      <Fill d={`M199 ${headY + 11}v-21q10-3 10 5l-6 16z`} color="grip" />
    </>
  );
}

function Headcover({ x, y }: { x: number; y: number }): ReactNode {
  return (
    <>
      <Box x={x} y={y - 6} width={32} height={12} color="flag" />
      <Oval x={x} y={y} radius={15} radiusY={11} color="flag" />
      <Stroke d={`M${x + 19} ${y - 5}v10m6-10v10`} color="ball" />
    </>
  );
}

function Stick({ d }: { d: string }): ReactNode {
  return (
    <>
      <Stroke d={d} color="ink" width={5.5} opacity={0.25} />
      <Stroke d={d} color="aid" width={4} />
    </>
  );
}

const LEAD_SHOE = <Shoe x={164} y={152} angle={-14} />;

export const STATION_LAYERS: Record<StationPart, Layer> = {
  targetLine: { drawing: <Arrow from={[336, 80]} to={[18, 80]} color="ball" pattern="dashed" /> },
  ball: { drawing: <Ball x={190} y={80} radius={6} /> },
  club: { drawing: <Club headY={80} /> },
  farClub: {
    drawing: (
      <>
        <Zone x={190} y={80} radius={12} />
        <Club headY={56} />
        <Ball x={190} y={56} radius={6} />
      </>
    ),
    labelPoints: [[274, 54]],
  },
  feet: {
    drawing: (
      <>
        {LEAD_SHOE}
        <Shoe x={218} y={152} angle={6} />
      </>
    ),
  },
  driverFeet: {
    drawing: (
      <>
        <Shoe x={174} y={152} angle={-14} />
        <Shoe x={244} y={152} angle={6} />
      </>
    ),
  },
  feetTogether: {
    drawing: (
      <>
        <Shoe x={180} y={156} angle={-8} />
        <Shoe x={200} y={156} angle={8} />
      </>
    ),
    labelPoints: [[274, 160]],
  },
  toeBackFeet: {
    drawing: (
      <>
        <Zone x={176} y={148} radius={19} radiusY={29} />
        <Shoe x={176} y={148} angle={-10} />
        <Shoe x={210} y={170} scale={0.75} opacity={0.6} />
      </>
    ),
    labelPoints: [[276, 168]],
  },
  closedFeet: {
    drawing: (
      <>
        <Shoe x={160} y={138} angle={-6} />
        <Shoe x={220} y={165} angle={14} />
        <Arrow from={[244, 132]} to={[244, 164]} />
      </>
    ),
    labelPoints: [[298, 158]],
  },
  sideStep: {
    drawing: (
      <>
        <Shoe x={156} y={152} angle={-14} opacity={0.45} />
        <Shoe x={210} y={152} />
        <Shoe x={231} y={152} angle={6} />
        <Arrow from={[196, 160]} to={[172, 160]} />
      </>
    ),
    labelPoints: [[80, 156]],
  },
  walkStep: {
    drawing: (
      <>
        <Shoe x={104} y={126} angle={-75} opacity={0.55} />
        <Arrow from={[212, 126]} via={[172, 102]} to={[130, 120]} />
      </>
    ),
    labelPoints: [[88, 160]],
  },
  toeBox: {
    drawing: (
      <>
        <Box x={160} y={42} width={84} height={21} radius={3} color="aid" />
        <Stroke d="M162 52h80" color="sun" width={3} />
      </>
    ),
    labelPoints: [[286, 104]],
  },
  ballRow: {
    drawing: (
      <>
        <Balls points="190,44 190,62" radius={6} />
        {[50, 68, 86].map((y) => (
          <Tee key={y} x={176} y={y} />
        ))}
      </>
    ),
    labelPoints: [[274, 52]],
  },
  outsideCover: { drawing: <Headcover x={250} y={60} />, labelPoints: [[288, 36]] },
  insideCover: { drawing: <Headcover x={268} y={116} />, labelPoints: [[290, 146]] },
  exitCover: { drawing: <Headcover x={96} y={60} />, labelPoints: [[196, 50]] },
  insidePath: { drawing: <Arrow from={[306, 126]} via={[216, 74]} to={[96, 66]} /> },
  neutralPath: { drawing: <Arrow from={[312, 98]} via={[186, 56]} to={[76, 114]} /> },
  tracks: { drawing: <Stick d="M100 58H280M100 124H280" />, labelPoints: [[286, 102]] },
  toeStick: { drawing: <Stick d="M116 126H284" /> },
  positionStick: { drawing: <Stick d="M190 94v84" />, labelPoints: [[94, 160]] },
  aimSpot: { drawing: <AimPoints points="108,80" />, labelPoints: [[108, 54]] },
  posts: {
    drawing: (
      <>
        <Oval x={64} y={58} radius={8} color="aid" />
        <Oval x={64} y={102} radius={8} color="aid" />
        <Stroke d="M64 58h.1M64 102h.1" color="ink" width={5} />
      </>
    ),
    labelPoints: [[64, 128]],
  },
  decisionLine: {
    drawing: (
      <>
        <Stick d="M276 44V146" />
        <Shoe x={314} y={68} angle={-90} opacity={0.6} />
        <Shoe x={314} y={92} angle={-90} opacity={0.6} />
        <Arrow from={[308, 110]} via={[292, 138]} to={[240, 140]} />
      </>
    ),
    labelPoints: [[300, 166]],
  },
};
