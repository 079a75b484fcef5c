import { memo, useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, Ellipse, G, Path, Pattern, Rect } from 'react-native-svg';

import { useMapColors } from '../../hole-map/map-colors.ts';
import { buildSplinePath, ROW_HEIGHT, type PathLayout, type PathPoint } from './path-layout.ts';

const FAIRWAY_WIDTH = 70;
const STRIPE_WIDTH = 18;
const BUNKER_PATH = 'M-20-3c2-11 16-12 22-7s18-2 19 7-11 13-21 10-22 1-20-10z';
const POND_PATH = 'M-52 2c-3-20 22-27 44-21s54-8 60 12-20 30-46 26-55 3-58-17z';
/** Each tree is `[distance from the edge, vertical offset, radius]`. */
const GROVE_TREES = [
  [8, -14, 21],
  [40, 2, 17],
  [14, 20, 15],
  [70, -3, 11],
] as const;

function Tree({ x, y, radius }: PathPoint & { radius: number }): ReactNode {
  const colors = useMapColors();
  return (
    <>
      <Circle cx={x + 3} cy={y + 4} r={radius} fill={colors.treeShadow} />
      <Circle cx={x} cy={y} r={radius} fill={colors.treeCrown} />
      <Circle cx={x - radius / 4} cy={y - radius / 4} r={radius / 2} fill={colors.treeHighlight} />
    </>
  );
}

/** A group of trees at height `y`, against the left edge or the right edge of a hole that is `width` wide. */
function Grove({ y, width, isLeft }: { y: number; width: number; isLeft: boolean }): ReactNode {
  return GROVE_TREES.map(([inset, offset, radius]) => (
    <Tree key={inset} x={isLeft ? inset : width - inset} y={y + offset} radius={radius} />
  ));
}

function Bunker({ x, y, angle }: PathPoint & { angle: number }): ReactNode {
  const colors = useMapColors();
  return (
    <Path
      d={BUNKER_PATH}
      transform={`translate(${x} ${y}) rotate(${angle})`}
      fill={colors.sand}
      stroke={colors.sandLip}
      strokeWidth={2}
    />
  );
}

function PuttingGreen({ x, y }: PathPoint): ReactNode {
  const colors = useMapColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={76} ry={56} fill={colors.fringe} />
      <Ellipse rx={68} ry={49} fill={colors.green} />
      <Ellipse cx={-6} cy={-2} rx={42} ry={28} fill={colors.greenCrown} />
      <Bunker x={-88} y={30} angle={55} />
      <Bunker x={90} y={26} angle={-60} />
    </G>
  );
}

/** The golf hole behind a loop's steps. The ball's route is solid through the first `reachedPointCount` points after the tee. */
export const PathScenery = memo(function PathScenery({
  layout: { width, height, tee, stepPoints, green },
  reachedPointCount,
}: {
  layout: PathLayout;
  reachedPointCount: number;
}): ReactNode {
  const colors = useMapColors();
  const patternId = useId();
  const points = [tee, ...stepPoints, green];
  const route = buildSplinePath(points, 0, points.length - 1);
  const fairway = buildSplinePath(points, 1, points.length - 1);
  return (
    <Svg width={width} height={height}>
      <Defs>
        <Pattern id={patternId} width={width} height={2 * STRIPE_WIDTH} patternUnits="userSpaceOnUse">
          <Rect width={width} height={STRIPE_WIDTH} fill={colors.stripe} />
        </Pattern>
      </Defs>
      <Rect width={width} height={height} fill={colors.ground} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={route} stroke={colors.groundGlow} strokeOpacity={0.5} strokeWidth={FAIRWAY_WIDTH + 100} />
        <Path d={route} stroke={colors.rough} strokeWidth={FAIRWAY_WIDTH + 44} />
        <Path d={fairway} stroke={colors.firstCut} strokeWidth={FAIRWAY_WIDTH + 10} />
        <Path d={fairway} stroke={colors.fairway} strokeWidth={FAIRWAY_WIDTH} />
        <Path d={fairway} stroke={`url(#${patternId})`} strokeWidth={FAIRWAY_WIDTH} />
      </G>
      <Grove y={22} width={width} isLeft={false} />
      <Tree x={18} y={20} radius={20} />
      {stepPoints.map(({ x, y }, index) => {
        const isStepLeft = x < width / 2;
        const gapY = y + ROW_HEIGHT / 2;
        if (index % 3 === 0) return <Grove key={index} y={gapY} width={width} isLeft={!isStepLeft} />;
        if (index % 3 === 2) return <Grove key={index} y={gapY + 12} width={width} isLeft={isStepLeft} />;
        return (
          <G key={index}>
            <Path
              d={POND_PATH}
              transform={`translate(${isStepLeft ? width - 44 : 44} ${gapY})`}
              fill={colors.water}
              stroke={colors.shore}
              strokeWidth={3}
            />
            <Bunker x={x + (isStepLeft ? 76 : -76)} y={gapY} angle={isStepLeft ? 10 : 170} />
          </G>
        );
      })}
      <Rect x={tee.x - 26} y={tee.y - 14} width={52} height={28} rx={9} fill={colors.fringe} />
      <Circle cx={tee.x - 15} cy={tee.y} r={3} fill={colors.flag} />
      <Circle cx={tee.x + 15} cy={tee.y} r={3} fill={colors.flag} />
      <PuttingGreen {...green} />
      <Tree x={14} y={height - 18} radius={24} />
      <Tree x={width - 12} y={height - 14} radius={21} />
      <G fill="none" stroke={colors.line} strokeLinecap="round">
        <Path d={route} strokeWidth={3} strokeDasharray={[0.1, 9]} />
        <Path d={buildSplinePath(points, 0, reachedPointCount)} strokeWidth={4} />
      </G>
      <Circle cx={tee.x} cy={tee.y} r={5} fill={colors.line} />
      <G transform={`translate(${green.x} ${green.y})`}>
        <Ellipse rx={9} ry={5} fill={colors.treeShadow} />
        <Path d="M0 0v-52" stroke={colors.line} strokeWidth={3} strokeLinecap="round" />
        <Path d="M1.5-53l30 11-30 11z" fill={colors.flag} />
      </G>
    </Svg>
  );
});
