import { formatStandingValue } from '@golf/domain/formats';
import type { CustomBase, CustomRules, GameFormat } from '@golf/domain/rounds';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import {
  BallTrack,
  Flagstick,
  Hills,
  OBJECT_COLORS,
  Picture,
  RADIUS,
  type PictureProps,
} from '../../ui/index.ts';
import { BLUE, Golfer, RED, Token } from './diagram-shapes.tsx';
import { PENALTY_COLOR } from './points-badge.tsx';

const { paper, lime, gold, forest, wood } = OBJECT_COLORS;
const THUMBNAIL_STYLE = { width: 112, height: 70, borderRadius: RADIUS.control };

function CoinStack({ x, coinCount }: { x: number; coinCount: number }): ReactNode {
  return range(coinCount).map((index) => (
    <Rect
      key={index}
      x={x - 13}
      y={70 - 7 * index}
      width={26}
      height={7}
      rx={3.5}
      fill={gold}
      stroke={wood}
    />
  ));
}

/** Up to five of `values`, in two staggered rows. */
function PointTokens({ values }: { values: number[] }): ReactNode {
  return values
    .slice(0, 5)
    .map((points, index, { length }) => (
      <Token
        key={index}
        x={80 + 10 * (2 * index + 1 - length)}
        y={index % 2 === 0 ? 38 : 65}
        width={30}
        text={formatStandingValue(points, 'signedPoints')}
        fill={points > 0 ? lime : PENALTY_COLOR}
      />
    ));
}

const DIAGRAMS: Record<GameFormat, ReactNode> = {
  strokePlay: (
    <>
      <Token x={56} y={50} width={72} text="4 + 5 + 3" />
      <Token x={119} y={50} width={42} text="= 12" fill={lime} />
    </>
  ),
  matchPlay: (
    <>
      <Golfer x={34} y={44} capColor={RED} />
      <Token x={80} y={42} width={46} text="2 up" fill={lime} />
      <Golfer x={124} y={44} capColor={BLUE} />
      {[RED, BLUE, paper, RED, RED].map((winnerColor, index) => (
        <Circle key={index} cx={48 + 16 * index} cy={69} r={5.5} fill={winnerColor} stroke={paper} />
      ))}
    </>
  ),
  skins: (
    <>
      {[1, 2, 3].map((coinCount) => (
        <CoinStack key={coinCount} x={40 * coinCount} coinCount={coinCount} />
      ))}
      <Token x={40} y={52} width={34} text="Tie" />
      <Token x={80} y={45} width={34} text="Tie" />
      <Token x={120} y={38} width={38} text="Win" fill={lime} />
    </>
  ),
  nassau: (
    <>
      <Token x={49} y={36} width={59} text="Front 9" />
      <Token x={111} y={36} width={59} text="Back 9" />
      <Token x={80} y={65} width={121} text="All 18" fill={lime} />
    </>
  ),
  stableford: (
    <>
      <Token x={53} y={65} width={60} text="Bogey 1" />
      <Token x={112} y={65} width={50} text="Par 2" />
      <Token x={80} y={36} width={64} text="Birdie 3" fill={lime} />
    </>
  ),
  bestBall: (
    <>
      <Token x={58} y={36} text="4" fill={lime} />
      <Golfer x={58} y={66} capColor={RED} />
      <Token x={102} y={36} text="6" />
      <Path d="M93 45l18-18" stroke={RED} strokeWidth={1.6} />
      <Golfer x={102} y={66} capColor={RED} />
    </>
  ),
  scramble: (
    <>
      <Flagstick x={138} y={60} />
      <Ellipse cx={114} cy={65} rx={14} ry={7} fill={lime} stroke={forest} />
      <BallTrack x={114} y={64} curve="q-34-72-70-12" color={RED} />
      <BallTrack x={84} y={74} curve="q-14-46-34-18" color={RED} />
      <Golfer x={26} y={66} capColor={RED} />
      <Golfer x={48} y={68} capColor={RED} />
    </>
  ),
  wolf: (
    <>
      <Path d="M21 28l12 10h14l12-10 2 26-15 18h-12l-15-18z" fill="#7C8A94" />
      <Path d="M19 54l13 1 8-8 8 8 13-1-15 18h-12z" fill={paper} />
      <Path d="M28 46l8 3-6 3zM52 46l-8 3 6 3zM35 62h10l-5 6z" fill={forest} />
      <Token x={78} y={52} text="vs" fill={lime} />
      <Golfer x={120} y={39} capColor={RED} />
      <Golfer x={107} y={63} capColor={BLUE} />
      <Golfer x={133} y={63} capColor={gold} />
    </>
  ),
  custom: <PointTokens values={[1, 2, -1]} />,
};

/** A diagram of how `format` is scored. */
export function FormatPicture({ format, style }: PictureProps & { format: GameFormat }): ReactNode {
  return (
    <Picture style={style}>
      <Hills />
      {DIAGRAMS[format]}
    </Picture>
  );
}

/** A thumbnail of the scoring `base` of a custom format. */
export function BasePicture({ base }: { base: CustomBase }): ReactNode {
  return <FormatPicture format={base === 'none' ? 'custom' : base} style={THUMBNAIL_STYLE} />;
}

export function RulesPicture({ rules }: { rules: CustomRules }): ReactNode {
  return (
    <Picture style={[THUMBNAIL_STYLE, { width: 88, margin: -4 }]}>
      <Hills />
      <PointTokens values={rules.items.map(({ points }) => points)} />
    </Picture>
  );
}
