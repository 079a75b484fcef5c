import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useDiagramColors, type DiagramColor } from './diagram-colors.ts';

export const CANVAS_WIDTH = 353;
export const CANVAS_HEIGHT = 190;

export type Point = readonly [x: number, y: number];

/** One layer of a scene, drawn for a right-hander in canvas coordinates. */
export interface Layer {
  drawing: ReactNode;
  /** The centers of the labels that this layer takes. */
  labelPoints?: readonly Point[];
  icon?: { glyph: LucideIcon; point: Point; size: number };
  /** Replaces `drawing` in a thumbnail. */
  thumbnail?: ReactNode;
}

/** The factor by which balls, tees, flags and thin lines are enlarged, so that they show in a thumbnail. */
export const DetailScaleContext = createContext(1);

interface PaintProps {
  color: DiagramColor;
  opacity?: number;
}
interface PositionProps {
  x: number;
  y: number;
}

export function Fill({ d, color, opacity }: PaintProps & { d: string }): ReactNode {
  return <Path d={d} fill={useDiagramColors()[color]} opacity={opacity} />;
}

const DASH_ARRAYS = { solid: undefined, dotted: [0.1, 6], dashed: [5, 6] };

interface StrokeProps extends Partial<PaintProps> {
  d: string;
  width?: number;
  pattern?: keyof typeof DASH_ARRAYS;
}

export function Stroke({ d, color = 'line', width = 2, pattern = 'solid', opacity }: StrokeProps): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={useDiagramColors()[color]}
      strokeWidth={width}
      strokeDasharray={DASH_ARRAYS[pattern]}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

interface OvalProps extends PositionProps {
  radius: number;
  radiusY?: number;
}

export function Oval({ x, y, radius, radiusY = radius, color, opacity }: OvalProps & PaintProps): ReactNode {
  return (
    <Ellipse cx={x} cy={y} rx={radius} ry={radiusY} fill={useDiagramColors()[color]} opacity={opacity} />
  );
}

interface BoxProps extends PositionProps, PaintProps {
  width: number;
  height: number;
  radius?: number;
}

export function Box({ color, radius = 4, ...rectProps }: BoxProps): ReactNode {
  return <Rect {...rectProps} rx={radius} fill={useDiagramColors()[color]} />;
}

export function Backdrop({ color }: PaintProps): ReactNode {
  return <Box x={0} y={0} width={CANVAS_WIDTH} height={CANVAS_HEIGHT} radius={0} color={color} />;
}

/** Mown grass from above. `slant` is the horizontal offset of a stripe over the canvas height. */
export function StripedBackdrop({ color, slant = 0 }: PaintProps & { slant?: number }): ReactNode {
  return (
    <>
      <Backdrop color={color} />
      <Fill
        d={[22, 110, 198, 286].map((x) => `M${x} 0h44l${slant} 190h-44z`).join('')}
        color="ball"
        opacity={0.08}
      />
    </>
  );
}

/** Sky and a far hill above level ground at `groundY`. */
export function Landscape({ groundY }: { groundY: number }): ReactNode {
  return (
    <>
      <Backdrop color="sky" />
      <Fill d={`M0 ${groundY - 16}q70-22 170-9t183-9V190H0z`} color="farHill" />
      <Fill d={`M0 ${groundY}H353V190H0z`} color="fairway" />
    </>
  );
}

/** The path of a ball. */
export function Trajectory({ d }: { d: string }): ReactNode {
  return use(DetailScaleContext) > 1 ? (
    <Stroke d={d} width={3.6} opacity={0.8} />
  ) : (
    <Stroke d={d} width={2.6} pattern="dotted" />
  );
}

interface ArrowProps {
  from: Point;
  to: Point;
  /** The control point of a curved arrow. */
  via?: Point;
  color?: DiagramColor;
  pattern?: StrokeProps['pattern'];
}

export function Arrow({ from, to, via = from, color, pattern }: ArrowProps): ReactNode {
  const scale = use(DetailScaleContext);
  const angleDegrees = (Math.atan2(to[1] - via[1], to[0] - via[0]) * 180) / Math.PI;
  return (
    <>
      <Stroke
        d={`M${from.join(' ')}Q${via.join(' ')} ${to.join(' ')}`}
        color={color}
        width={2 * scale}
        pattern={scale > 1 ? 'solid' : pattern}
      />
      <G transform={`translate(${to.join(' ')}) rotate(${angleDegrees}) scale(${scale})`}>
        <Stroke d="M-6-5L0 0-6 5" color={color} />
      </G>
    </>
  );
}

/** A target area. */
export function Zone({ x, y, radius, radiusY = radius }: OvalProps): ReactNode {
  const colors = useDiagramColors();
  return (
    <Ellipse
      cx={x}
      cy={y}
      rx={radius}
      ry={radiusY}
      fill={colors.ball}
      fillOpacity={0.22}
      stroke={colors.ball}
      strokeWidth={1.5 * use(DetailScaleContext)}
      strokeDasharray={[4, 4]}
    />
  );
}

export function Ball({ x, y, radius = 5.5 }: PositionProps & { radius?: number }): ReactNode {
  const drawnRadius = radius + 4 * (use(DetailScaleContext) - 1);
  return (
    <>
      <Oval x={x + 0.6} y={y + 1} radius={drawnRadius + 0.7} color="ink" opacity={0.25} />
      <Oval x={x} y={y} radius={drawnRadius} color="ball" />
    </>
  );
}

export interface PointListProps {
  /** As in an SVG polyline: "x,y x,y". */
  points: string;
}

export function parsePoints(points: string): PositionProps[] {
  return points.split(' ').map((point) => {
    const [x, y] = point.split(',');
    return { x: Number(x), y: Number(y) };
  });
}

export function Balls({ points, radius }: PointListProps & { radius?: number }): ReactNode {
  return parsePoints(points).map((position, index) => <Ball key={index} {...position} radius={radius} />);
}

/** A straight trajectory between the point `from` and each of `points`. */
export function Trajectories({ from, points }: PointListProps & { from: string }): ReactNode {
  return (
    <Trajectory
      d={points
        .split(' ')
        .map((point) => `M${from}L${point}`)
        .join('')}
    />
  );
}

/** Draws `children` with their origin at `x`, `y`, at the detail scale. */
export function Marker({ x, y, children }: PositionProps & { children: ReactNode }): ReactNode {
  return <G transform={`translate(${x} ${y}) scale(${use(DetailScaleContext)})`}>{children}</G>;
}

export function Tee(position: PositionProps): ReactNode {
  return (
    <Marker {...position}>
      <Oval x={0} y={0} radius={3.5} radiusY={1.5} color="ink" opacity={0.25} />
      <Fill d="M-1 0l-.8-9-3.2-4h10l-3.2 4-.8 9z" color="aid" />
    </Marker>
  );
}

export function Flag({ height = 40, ...position }: PositionProps & { height?: number }): ReactNode {
  return (
    <Marker {...position}>
      <Oval x={0} y={0} radius={height / 7} radiusY={height / 18} color="ink" />
      <Stroke d={`M0 0v${-height}`} color="ball" />
      <Fill
        d={`M1 ${-height}l${height * 0.45} ${height * 0.17}l${-height * 0.45} ${height * 0.17}z`}
        color="flag"
      />
    </Marker>
  );
}

/** A shoe from above, with its toe up at an `angle` of 0 degrees. */
export function Shoe({
  x,
  y,
  angle = 0,
  scale = 1,
  opacity,
}: PositionProps & { angle?: number; scale?: number; opacity?: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`} opacity={opacity}>
      <Fill d="M0-21c8 0 10 11 9 19s-2 11-2 16-3 7-7 7-7-2-7-7-1-8-2-16 1-19 9-19z" color="ball" />
      <Oval x={0} y={11} radius={4.2} radiusY={7} color="ink" opacity={0.7} />
      <Stroke d="M-3-8h6M-3-4h6M-3 0h6" color="ink" width={1.2} opacity={0.6} />
    </G>
  );
}

export function Cross(position: PositionProps): ReactNode {
  return (
    <Marker {...position}>
      <Oval x={0} y={0} radius={9} color="flag" />
      <Stroke d="M-3.5-3.5l7 7m0-7l-7 7" color="ball" />
    </Marker>
  );
}

export function AimPoints({ points }: PointListProps): ReactNode {
  return parsePoints(points).map((position, index) => (
    <Marker key={index} {...position}>
      <Oval x={0} y={0} radius={8} color="ink" opacity={0.75} />
      <Oval x={0} y={0} radius={5.5} color="highlight" />
      <Oval x={0} y={0} radius={2} color="ink" />
    </Marker>
  ));
}
