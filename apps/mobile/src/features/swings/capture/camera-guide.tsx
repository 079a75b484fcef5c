import type { Handedness } from '@golf/domain/profile';
import type { SwingView } from '@golf/domain/swings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { COLORS, FONT_FAMILIES, RADIUS, useTheme } from '../../../ui/index.ts';

const WIDTH = 353;
const HEIGHT = 200;
const SKIN_COLOR = '#D9A273';
const { hero: INK_COLOR, onHero: WHITE, accent: ACCENT_COLOR } = COLORS.light;

/** Positions in the overhead drawing, for a right-hander. */
const LAYOUTS: Record<
  SwingView,
  {
    golfer: string;
    phone: string;
    sightCone: string;
    label: { x: number; y: number };
    targetLine: string;
    flag: string;
  }
> = {
  faceOn: {
    golfer: 'translate(48 122)',
    phone: 'translate(202 122) rotate(-90)',
    sightCone: 'M198 122L20 68v108z',
    label: { x: 146, y: 122 },
    targetLine: 'M92 110V46',
    flag: 'translate(92 38)',
  },
  downTheLine: {
    golfer: 'translate(98 84)',
    phone: 'translate(118 180)',
    sightCone: 'M118 176L56 56h124z',
    label: { x: 118, y: 138 },
    targetLine: 'M142 72V44',
    flag: 'translate(142 36)',
  },
};

function OverheadGolfer(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      <Path d="M-2-13h12M-2 13h12" stroke={INK_COLOR} strokeWidth={7} />
      <Path d="M20 0l22 6h5" stroke={INK_COLOR} strokeWidth={2.5} />
      <Path d="M2-13L21 0 2 13" stroke={SKIN_COLOR} strokeWidth={5} />
      <Path d="M-1-11v22" stroke={WHITE} strokeWidth={15} />
      <Ellipse cx={5} rx={9.5} ry={7.5} fill={sceneColors.flag} />
      <Circle cx={44} r={3} fill={WHITE} />
    </>
  );
}

/** A phone that shows the picture to aim for. */
function PhonePreview({ view }: { view: SwingView }): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G transform="translate(238 14)">
      <Rect width={100} height={172} rx={18} fill={sceneColors.ink} />
      <Rect x={5} y={5} width={90} height={162} rx={14} fill="#A9CFE6" />
      <Path d="M5 104h90v49a14 14 0 0 1-14 14H19a14 14 0 0 1-14-14z" fill="#7CC46C" />
      <Path d="M42 13h16" stroke={sceneColors.ink} strokeWidth={6} />
      {view === 'faceOn' ? (
        <>
          <Path d="M33 142h3l4-21 5-20M67 142h-3l-4-21-5-20" stroke={INK_COLOR} strokeWidth={8} />
          <Path d="M42 75l15-1-2 22H45z" fill={WHITE} stroke={WHITE} strokeWidth={9} />
          <Path d="M52 106l-3 44h-4" stroke={sceneColors.ink} strokeWidth={2} />
          <Path d="M39 78l4 15 9 13 7-14 1-15" stroke={SKIN_COLOR} strokeWidth={5} />
          <Circle cx={49} cy={61} r={7.5} fill={SKIN_COLOR} />
          <Path
            d="M41 60a8 8 0 0 1 16 0z"
            fill={sceneColors.flag}
            stroke={sceneColors.flag}
            strokeWidth={2}
          />
          <Circle cx={55} cy={149} r={2.8} fill={WHITE} />
        </>
      ) : (
        <>
          <Path d="M27 103l9 19-5 21h6" stroke={INK_COLOR} strokeWidth={9} />
          <Path d="M48 109l27 35h5" stroke={sceneColors.ink} strokeWidth={2} />
          <Path d="M28 98l13-20" stroke={WHITE} strokeWidth={14} />
          <Path d="M43 80l1 16 4 13" stroke={SKIN_COLOR} strokeWidth={5} />
          <Circle cx={50} cy={65} r={7.5} fill={SKIN_COLOR} />
          <Path
            d="M43 62a8 8 0 0 1 15 3l5 4z"
            fill={sceneColors.flag}
            stroke={sceneColors.flag}
            strokeWidth={2}
          />
          <Circle cx={81} cy={140} r={2.8} fill={WHITE} />
        </>
      )}
    </G>
  );
}

/** Shows from above where the phone goes, and beside it what the phone should see. */
export function CameraGuide({ view, handedness }: { view: SwingView; handedness: Handedness }): ReactNode {
  const { sceneColors } = useTheme();
  const layout = LAYOUTS[view];
  const isMirrored = handedness === 'left';
  const labelX = isMirrored ? WIDTH - layout.label.x : layout.label.x;
  return (
    <View
      aria-hidden
      style={{
        width: '100%',
        aspectRatio: WIDTH / HEIGHT,
        borderRadius: RADIUS.hero,
        overflow: 'hidden',
        backgroundColor: sceneColors.fairway,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d="M0 20h353M0 100h353M0 180h353"
          stroke={sceneColors.rough}
          strokeOpacity={0.3}
          strokeWidth={40}
        />
        <G
          transform={isMirrored ? `translate(${WIDTH} 0) scale(-1 1)` : undefined}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={layout.sightCone} fill={WHITE} fillOpacity={0.26} />
          <G transform={layout.flag}>
            <Ellipse rx={22} ry={8} fill={sceneColors.green} />
            <Path d="M0 0v-24" stroke={WHITE} strokeWidth={2} />
            <Path d="M1-25l15 6-15 6z" fill={sceneColors.flag} />
          </G>
          <Path d={layout.targetLine} stroke={WHITE} strokeWidth={2} strokeDasharray={[1, 6]} />
          <G transform={layout.golfer}>
            <OverheadGolfer />
          </G>
          <G transform={layout.phone}>
            <Rect
              x={-18}
              y={-5}
              width={36}
              height={10}
              rx={4}
              fill={sceneColors.ink}
              stroke={WHITE}
              strokeWidth={1.5}
            />
            <Circle cy={-5} r={4} fill={ACCENT_COLOR} stroke={sceneColors.ink} strokeWidth={1.5} />
          </G>
          <PhonePreview view={view} />
        </G>
        <Rect x={labelX - 31} y={layout.label.y - 11} width={62} height={22} rx={11} fill={sceneColors.ink} />
        <SvgText
          x={labelX}
          y={layout.label.y + 4}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.semibold}
          fontSize={11}
          fill={WHITE}
        >
          4 paces
        </SvgText>
      </Svg>
    </View>
  );
}
