import type { SequencePart } from '@golf/domain/drills';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Spline from 'lucide-react-native/icons/spline';
import Target from 'lucide-react-native/icons/target';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wind from 'lucide-react-native/icons/wind';

import { Arrow, CANVAS_WIDTH, Landscape, Oval, type Layer } from './shapes.tsx';

export const SEQUENCE_BACKDROP = <Landscape groundY={128} />;

const ICONS: Record<SequencePart, LucideIcon> = {
  breath: Wind,
  check: Check,
  eye: Eye,
  flag: Flag,
  hand: Hand,
  people: Users,
  sound: Volume2,
  speech: MessageCircle,
  storm: CloudLightning,
  swing: Spline,
  target: Target,
  temperature: Thermometer,
  timer: Timer,
  trees: Trees,
  walk: Footprints,
};

const STEP_Y = 96;
const STEP_RADIUS = 28;

/** Lays `parts` out from left to right, with an arrow between each two. */
export function createSequenceLayers(parts: readonly SequencePart[]): Layer[] {
  const spacing = (CANVAS_WIDTH - 12) / parts.length;
  return parts.map((part, index) => {
    const x = 6 + spacing * (index + 0.5);
    return {
      drawing: (
        <>
          {index > 0 && (
            <Arrow from={[x - spacing + STEP_RADIUS + 7, STEP_Y]} to={[x - STEP_RADIUS - 7, STEP_Y]} />
          )}
          <Oval x={x} y={STEP_Y + 2} radius={STEP_RADIUS + 1} color="ink" opacity={0.12} />
          <Oval x={x} y={STEP_Y} radius={STEP_RADIUS} color="paper" />
        </>
      ),
      icon: { glyph: ICONS[part], point: [x, STEP_Y], size: 26 },
      labelPoints: [[x, 150]],
    };
  });
}

/** The first two of `parts`, enlarged. */
export function createSequenceThumbnailLayers(parts: readonly SequencePart[]): Layer[] {
  return parts.slice(0, 2).map((part, index) => {
    const x = 122 + 108 * index;
    return {
      drawing: <Oval x={x} y={STEP_Y} radius={48} color="paper" />,
      icon: { glyph: ICONS[part], point: [x, STEP_Y], size: 56 },
    };
  });
}
