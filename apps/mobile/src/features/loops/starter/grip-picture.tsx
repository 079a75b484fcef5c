import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useDiagramColors } from '../../drills/diagram/diagram-colors.ts';
import { DiagramFrame, DiagramLabel } from '../../drills/diagram/diagram-frame.tsx';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../../drills/diagram/shapes.tsx';
import { useProfile } from '../../profile/use-profile.ts';

const LABELS = ['Two knuckles', 'Hide thumb', 'Face square'];

/** A left hand from above, closed around a handle that runs up the y axis. */
function Hand({ fill, stroke }: { fill: string; stroke: string }): ReactNode {
  return (
    <G fill={fill} stroke={stroke} strokeWidth={1.4} strokeLinejoin="round" strokeLinecap="round">
      <Path d="M-44 120L-23 36C-33 22-35 2-30-12C-27-22-15-32-7-32C-1-32 1-26-2-21L2 0C13 8 14 26 6 40L-6 120Z" />
      <Path d="M-17-11L-6-22M-28-6L-20-24" fill="none" />
      <Path d="M-9 12C-5 2-6-10-5-21C-4-30 8-30 8-20C8-8 14 6 11 24" />
    </G>
  );
}

function Handle(): ReactNode {
  const colors = useDiagramColors();
  return (
    <>
      <Rect x={-2.5} y={0} width={5} height={40} fill={colors.steel} />
      <Path d="M-5 24h10l2.5 112h-15z" fill={colors.ink} />
    </>
  );
}

/** The grip in three steps, as the golfer sees it. Mirrored for a left-hander. */
export function GripPicture(): ReactNode {
  const colors = useDiagramColors();
  const direction = useProfile().handedness === 'left' ? -1 : 1;
  const getPanelTransform = (index: number): string =>
    `translate(${((index + 0.5) * CANVAS_WIDTH) / LABELS.length} 0) scale(${direction} 1)`;
  const leadHand = (
    <G transform="translate(0 96)">
      <Hand fill={colors.ball} stroke={colors.steel} />
      <Circle cx={-17} cy={-6} r={4} fill={colors.aid} />
      <Circle cx={-26} cy={2} r={4} fill={colors.aid} />
    </G>
  );
  return (
    <DiagramFrame label={`The grip from above: ${LABELS.join(', ')}`}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={colors.green} />
        <Rect x={CANVAS_WIDTH / 3} width={CANVAS_WIDTH / 3} height={CANVAS_HEIGHT} fill={colors.fairway} />
        <G transform={getPanelTransform(0)}>
          <Handle />
          {leadHand}
        </G>
        <G transform={getPanelTransform(1)}>
          <Handle />
          {leadHand}
          <G transform="translate(0 68) scale(-1 1.05)">
            <Hand fill={colors.skin} stroke={colors.ink} />
          </G>
        </G>
        <G transform={getPanelTransform(2)}>
          <Path d="M4 14V126" stroke={colors.aid} strokeWidth={2} strokeDasharray={[4, 5]} />
          <Path d="M8 96L0 190" stroke={colors.steel} strokeWidth={5} />
          <Path
            d="M5 100V44C5 30 30 30 30 46C30 62 16 82 11 100Z"
            fill={colors.chrome}
            stroke={colors.steel}
            strokeWidth={1.4}
          />
          <Path d="M10 48V80M15 48V74M20 48V66" stroke={colors.steel} />
          <Circle cx={-10} cy={62} r={10} fill={colors.ball} />
          <Path
            d="M-26 62h-22m7-6l-7 6 7 6"
            fill="none"
            stroke={colors.line}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
      </Svg>
      {LABELS.map((label, index) => (
        <DiagramLabel key={label} x={((index + 0.5) * CANVAS_WIDTH) / LABELS.length} y={172}>
          {label}
        </DiagramLabel>
      ))}
    </DiagramFrame>
  );
}
