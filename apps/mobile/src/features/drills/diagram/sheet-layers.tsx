import type { SheetPart } from '@golf/domain/drills';
import { G } from 'react-native-svg';

import {
  AimPoints,
  Arrow,
  Backdrop,
  Box,
  Fill,
  Landscape,
  Oval,
  Stroke,
  type Layer,
  type Point,
} from './shapes.tsx';

export const SHEET_BACKDROP: Layer = {
  drawing: (
    <>
      <Landscape groundY={140} />
      <Box x={22} y={40} width={309} height={140} radius={16} color="paper" />
    </>
  ),
  thumbnail: <Backdrop color="sky" />,
};

const NOTEPAD = (
  <>
    <Landscape groundY={140} />
    <Box x={104} y={42} width={128} height={132} radius={14} color="paper" />
    <Fill d="M104 72V56q0-14 14-14H218q14 0 14 14V72z" color="rough" />
    <Stroke d="M120 94l6 6 11-12M120 122l6 6 11-12M120 150l6 6 11-12" width={5} />
    <Stroke d="M154 95h58M154 123h44M154 151h30" color="chrome" width={8} />
    <Stroke d="M262 78l-40 60" color="aid" width={15} />
    <Fill d="M214 136l14 9-18 12z" color="grip" />
  </>
);

/** A page of notes with a column centered at each of `positions`. Its labels are a header and two example rows. */
function createTable(positions: number[]): Layer {
  return {
    drawing: (
      <>
        <Fill d="M22 86V56q0-16 16-16H315q16 0 16 16V86z" color="rough" />
        <Stroke d="M36 133H317" color="rule" width={1} />
      </>
    ),
    thumbnail: NOTEPAD,
    labelPoints: [63, 110, 156].flatMap((y) => positions.map((x): Point => [x, y])),
  };
}

const FACE_LABEL_POINTS = [
  [112, 162],
  [168, 162],
  [224, 162],
] as const;

export const SHEET_LAYERS: Record<SheetPart, Layer> = {
  twoColumns: createTable([102, 251]),
  threeColumns: createTable([78, 176, 274]),
  ironFace: {
    drawing: (
      <>
        <Stroke d="M232 128l36-76" color="chrome" width={13} />
        <Fill d="M236 136q-64 14-126 4-26-8-24-46 2-34 30-32l112 40z" color="chrome" />
        <Stroke d="M112 84h48M112 95h78M112 106h100M112 117h100M112 128h100" color="steel" width={1.5} />
        <AimPoints points="126,113 166,115 204,117" />
      </>
    ),
    labelPoints: FACE_LABEL_POINTS,
  },
  driverFace: {
    drawing: (
      <>
        <Stroke d="M236 98l26-46" color="steel" width={10} />
        <Fill d="M88 92q8-34 78-34t78 40q-8 46-76 46T88 92z" color="steel" />
        <Fill d="M100 94q8-22 66-22t66 28q-10 34-64 34t-68-40z" color="chrome" />
        <Stroke d="M132 90h.1M200 114h.1M182 92h.1" color="steel" width={14} opacity={0.6} />
        <AimPoints points="164,100" />
      </>
    ),
    labelPoints: FACE_LABEL_POINTS,
  },
  windows: {
    drawing: [-1, 0, 1].flatMap((curve) =>
      [50, 84, 118].map((y) => {
        const x = 176 + curve * 84;
        return (
          <G key={`${x} ${y}`}>
            <Box x={x - 38} y={y} width={76} height={30} radius={8} color="farHill" />
            <Arrow
              from={[x - curve * 6, y + 25]}
              via={[x - curve * 8, y + 12]}
              to={[x + curve * 10, y + 6]}
            />
          </G>
        );
      }),
    ),
    labelPoints: [
      [92, 164],
      [176, 164],
      [260, 164],
    ],
  },
  beats: {
    drawing: (
      <>
        <Arrow from={[68, 82]} via={[130, 46]} to={[196, 82]} />
        <Arrow from={[216, 82]} via={[246, 56]} to={[268, 78]} color="aid" />
        {[72, 136, 200].map((x, index) => (
          <Oval key={x} x={x} y={112} radius={12 + index * 3} color="line" />
        ))}
        <Oval x={276} y={112} radius={24} color="aid" />
      </>
    ),
    labelPoints: [
      [136, 158],
      [276, 158],
    ],
  },
  breathWave: {
    drawing: (
      <>
        <Fill d="M44 140C90 140 100 60 148 60S240 140 310 140z" color="farHill" />
        <Stroke d="M44 140C90 140 100 60 148 60S240 140 310 140" width={3.5} />
        <Stroke d="M148 66v74" pattern="dashed" width={1} />
        <AimPoints points="148,60" />
      </>
    ),
    labelPoints: [
      [100, 160],
      [224, 160],
    ],
  },
  dial: {
    drawing: (
      <>
        <Stroke d="M100 160a76 76 0 0 1 18-49" color="chrome" width={14} />
        <Stroke d="M131 99a76 76 0 0 1 50-15" color="line" width={14} />
        <Stroke d="M199 88a76 76 0 0 1 53 72" color="flag" width={14} />
        <Stroke d="M176 158l-17-52" color="grip" width={4} />
        <Oval x={176} y={158} radius={8} color="grip" />
      </>
    ),
    labelPoints: [
      [60, 150],
      [144, 62],
      [290, 150],
    ],
  },
  carryBars: {
    drawing: [34, 46, 58, 70, 80, 94].map((height, index) => (
      <Box
        key={height}
        x={58 + index * 42}
        y={148 - height}
        width={28}
        height={height}
        radius={7}
        color="line"
        opacity={0.4 + index * 0.12}
      />
    )),
    labelPoints: [
      [72, 164],
      [282, 164],
    ],
  },
};
