import type { FlightPart } from '@golf/domain/drills';
import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { GolferFigure } from './golfer-figure.tsx';
import { TOSSING_POSE } from './golfer-poses.ts';
import {
  Ball,
  Balls,
  Box,
  Fill,
  Flag,
  Landscape,
  Oval,
  Stroke,
  Trajectory,
  Zone,
  type Layer,
} from './shapes.tsx';

export const FLIGHT_BACKDROP = <Landscape groundY={126} />;

const LABEL_Y = 174;
const LADDER_POSITIONS = [150, 222, 294];

/** A flight from the ball to the ground at `landingX`, peaking `height` above it. */
function Flight({ landingX, height }: { landingX: number; height: number }): ReactNode {
  return <Trajectory d={`M54 148Q${54 + (landingX - 54) * 0.55} ${148 - 2 * height} ${landingX} 148`} />;
}

function Towel({ x }: { x: number }): ReactNode {
  return <Fill d={`M${x - 19} 141h46l-8 17h-46z`} color="ball" />;
}

function Green({ x, radius = 56 }: { x: number; radius?: number }): ReactNode {
  return (
    <>
      <Oval x={x} y={149} radius={radius} radiusY={11} color="green" />
      <Flag x={x + 8} y={149} height={36} />
    </>
  );
}

function createLadder(drawTarget: (x: number) => ReactNode): Layer {
  return {
    drawing: LADDER_POSITIONS.map((x, index) => (
      <G key={x}>
        {drawTarget(x)}
        <Flight landingX={x} height={54 + index * 22} />
      </G>
    )),
    labelPoints: LADDER_POSITIONS.map((x) => [x, LABEL_Y]),
  };
}

const TOSSER = (
  <>
    <G transform="translate(58 164)">
      <GolferFigure pose={TOSSING_POSE} />
    </G>
    <Ball x={98} y={98} />
  </>
);

export const FLIGHT_LAYERS: Record<FlightPart, Layer> = {
  club: {
    drawing: (
      <>
        <Stroke d="M42 149L55 66" color="steel" width={3} />
        <Stroke d="M54 72l4-26" color="grip" width={6} />
        <Fill d="M44 154H26q0-12 10-12t8 6z" color="steel" />
        <Ball x={54} y={149} />
      </>
    ),
  },
  towelLadder: createLadder((x) => <Towel x={x} />),
  flagLadder: createLadder((x) => <Green x={x} radius={29} />),
  towel: {
    drawing: (
      <>
        <Towel x={250} />
        <Flight landingX={250} height={62} />
      </>
    ),
    labelPoints: [[250, LABEL_Y]],
  },
  tosser: {
    drawing: (
      <>
        <Towel x={264} />
        <Trajectory d="M98 98Q200 0 264 148M98 98Q190 70 264 148" />
        {TOSSER}
      </>
    ),
    labelPoints: [[264, LABEL_Y]],
  },
  rollingToss: {
    drawing: (
      <>
        <Towel x={296} />
        <Trajectory d="M98 98Q200-4 258 148M98 98Q170 54 216 148M98 98Q140 100 168 148H290" />
        {TOSSER}
      </>
    ),
    labelPoints: [[296, LABEL_Y]],
  },
  bucket: {
    drawing: (
      <>
        <Fill d="M232 122h44l-6 34q-16 5-32 0z" color="aid" />
        <Oval x={254} y={122} radius={22} radiusY={6} color="sun" />
        <Oval x={254} y={122} radius={18} radiusY={4} color="ink" opacity={0.6} />
        <Trajectory d="M54 148Q170-10 254 120" />
      </>
    ),
    labelPoints: [[254, LABEL_Y]],
  },
  flag: {
    drawing: (
      <>
        <Green x={270} />
        <Flight landingX={256} height={76} />
      </>
    ),
    labelPoints: [[270, LABEL_Y]],
  },
  lob: {
    drawing: (
      <>
        <Green x={244} />
        <Flight landingX={238} height={106} />
      </>
    ),
    labelPoints: [[244, LABEL_Y]],
  },
  runner: {
    drawing: (
      <>
        <Green x={276} radius={66} />
        <Trajectory d="M54 148Q116 116 176 148q14-12 28 0H272" />
      </>
    ),
    labelPoints: [[276, LABEL_Y]],
  },
  knockdown: {
    drawing: (
      <>
        <Green x={280} />
        <Stroke d="M54 148Q210-62 276 148" pattern="dashed" opacity={0.3} />
        <Flight landingX={276} height={50} />
      </>
    ),
    labelPoints: [[276, LABEL_Y]],
  },
  threeHeights: {
    drawing: (
      <>
        <Green x={270} radius={70} />
        <Flight landingX={214} height={30} />
        <Flight landingX={242} height={66} />
        <Flight landingX={268} height={104} />
      </>
    ),
    labelPoints: [[266, LABEL_Y]],
  },
  threeRolls: {
    drawing: (
      <>
        <Oval x={226} y={149} radius={116} radiusY={14} color="green" />
        <Zone x={140} y={149} radius={14} radiusY={6} />
        {[22, 40, 60].map((height) => (
          <Flight key={height} landingX={140} height={height} />
        ))}
        <Stroke d="M140 149H304" opacity={0.5} />
        <Balls points="188,148 242,148 304,148" />
      </>
    ),
    labelPoints: [
      [188, LABEL_Y],
      [242, LABEL_Y],
      [304, LABEL_Y],
    ],
  },
  sand: { drawing: <Fill d="M8 152c0-16 34-18 58-15s46 0 46 13-28 18-56 17S8 164 8 152z" color="sand" /> },
  bareLie: { drawing: <Oval x={52} y={153} radius={40} radiusY={9} color="sand" opacity={0.5} /> },
  rough: {
    drawing: (
      <Stroke
        d="M18 162l-4-16m10 17l1-15m8 16l-3-13m11 13l2-13m6 13l-2-12m9 12l2-13m5 12l3-20m3 20l6-17m1 17l8-19m0 19l7-12"
        color="tree"
        width={2.5}
      />
    ),
  },
  mound: { drawing: <Fill d="M0 178C40 162 84 134 122 138s70 52 140 52H0z" color="rough" /> },
  bar: {
    drawing: (
      <>
        <Stroke d="M102 160v-38M132 134v-32" color="steel" width={4} />
        <Stroke d="M96 125l42-28" color="aid" width={4} />
      </>
    ),
    labelPoints: [[112, LABEL_Y]],
  },
  bag: {
    drawing: (
      <>
        <Stroke d="M128 104l-3-14h-6M135 104V86h6M141 104l4-11h5" color="steel" width={3} />
        <Box x={122} y={102} width={25} height={54} radius={6} color="flag" />
        <Box x={127} y={124} width={15} height={22} color="ink" opacity={0.25} />
        <Stroke d="M124 110h21" color="ball" />
      </>
    ),
    labelPoints: [[134, LABEL_Y]],
  },
  branch: {
    drawing: (
      <>
        <Stroke d="M176 132V84m0 24l-42-12" color="steel" width={7} />
        <Oval x={178} y={68} radius={36} radiusY={28} color="rough" />
        <Oval x={136} y={86} radius={32} radiusY={18} color="rough" />
        <Oval x={208} y={84} radius={24} radiusY={17} color="rough" />
        <Oval x={168} y={60} radius={18} radiusY={12} color="fairway" />
      </>
    ),
  },
};
