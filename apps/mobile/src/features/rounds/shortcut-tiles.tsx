import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import {
  Flagstick,
  Hills,
  Illustration,
  LocationPicture,
  OBJECT_COLORS,
  Picture,
  PictureTile,
  ROUND_LINE,
  Row,
  useTheme,
} from '../../ui/index.ts';

function BagSubject(): ReactNode {
  const { sceneColors, colors } = useTheme();
  return (
    <G>
      <Ellipse cx={176} cy={202} rx={52} ry={7} fill={OBJECT_COLORS.shadow} />
      <Path
        d="M164 104l-6-38-16 3M177 104V54M190 104l7-34 15 4"
        {...ROUND_LINE}
        stroke={colors.textMuted}
        strokeWidth={6}
      />
      <Ellipse cx={184} cy={52} rx={14} ry={9} fill={OBJECT_COLORS.gold} />
      <Path d="M200 114q40 26 0 62" {...ROUND_LINE} stroke={sceneColors.ink} strokeWidth={6} />
      <Rect x={138} y={148} width={30} height={46} rx={10} fill={OBJECT_COLORS.gold} />
      <Rect x={153} y={96} width={48} height={106} rx={11} fill={sceneColors.flag} />
      <Path d="M153 113h48M153 186h48" stroke={OBJECT_COLORS.paper} strokeWidth={7} />
    </G>
  );
}

function CalendarSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={176} cy={198} rx={74} ry={8} fill={OBJECT_COLORS.shadow} />
      <Rect x={110} y={70} width={132} height={126} rx={14} fill={OBJECT_COLORS.paper} />
      <Path d="M110 100V84a14 14 0 0 1 14-14h104a14 14 0 0 1 14 14v16z" fill={sceneColors.flag} />
      <Path
        d="M134 121h85M134 147h57M134 173h30"
        {...ROUND_LINE}
        stroke={OBJECT_COLORS.shadow}
        strokeWidth={13}
        strokeDasharray="0.1 28"
      />
      <Circle cx={212} cy={168} r={21} fill={OBJECT_COLORS.forest} />
      <Flagstick x={208} y={181} scale={0.72} />
    </G>
  );
}

type PictureName = 'course' | 'bag' | 'calendar' | 'scorecard' | 'friends' | 'trophy';

function ShortcutPicture({ name }: { name: PictureName }): ReactNode {
  if (name === 'course') return <LocationPicture location="course" />;
  if (name !== 'bag' && name !== 'calendar') return <Illustration name={name} style={{ height: '100%' }} />;
  return (
    <Picture>
      <Hills />
      <G transform="translate(-8 -12) scale(0.5)">{name === 'bag' ? <BagSubject /> : <CalendarSubject />}</G>
    </Picture>
  );
}

interface ShortcutTilesProps {
  shortcuts: readonly { title: string; pictureName: PictureName; path: string }[];
  onOpen(path: string): void;
}

export function ShortcutTiles({ shortcuts, onOpen }: ShortcutTilesProps): ReactNode {
  return (
    <Row canWrap gap={8} align="stretch">
      {shortcuts.map(({ title, pictureName, path }) => (
        <PictureTile
          key={path}
          role="button"
          columnCount={3}
          title={title}
          picture={<ShortcutPicture name={pictureName} />}
          onPress={() => onOpen(path)}
        />
      ))}
    </Row>
  );
}
