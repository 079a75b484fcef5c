import type { Category, PracticeLocation } from '@golf/domain/skills';
import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Fence from 'lucide-react-native/icons/fence';
import Flag from 'lucide-react-native/icons/flag';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Route from 'lucide-react-native/icons/route';
import Sofa from 'lucide-react-native/icons/sofa';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export const CATEGORY_COLORS: Record<Category, string> = {
  putting: '#1F9D63',
  shortGame: '#D98A12',
  approach: '#2B7FD9',
  teeShots: '#DB5540',
  mentalGame: '#8660D6',
  courseManagement: '#1499A3',
};

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  putting: CircleDot,
  shortGame: Spline,
  approach: Crosshair,
  teeShots: MoveUpRight,
  mentalGame: Brain,
  courseManagement: Route,
};

export const PRACTICE_LOCATION_ICONS: Record<PracticeLocation, LucideIcon> = {
  backyard: Fence,
  indoor: Sofa,
  range: LandPlot,
  puttingGreen: CircleDot,
  shortGameArea: Spline,
  course: Flag,
};

/** 16% opacity, appended to a hex color. */
const TILE_ALPHA = '29';

interface CategoryIconProps {
  category: Category;
  size?: number;
}

export function CategoryIcon({ category, size = 18 }: CategoryIconProps): ReactNode {
  const Glyph = CATEGORY_ICONS[category];
  return (
    <View aria-hidden>
      <Glyph size={size} color={CATEGORY_COLORS[category]} />
    </View>
  );
}

export function CategoryTile({ category, size = 44 }: CategoryIconProps): ReactNode {
  return (
    <View
      style={{
        padding: size / 4,
        borderRadius: size * 0.32,
        backgroundColor: CATEGORY_COLORS[category] + TILE_ALPHA,
        width: size,
        height: size,
      }}
    >
      <CategoryIcon category={category} size={size / 2} />
    </View>
  );
}
