import type { GameFormat } from '@golf/domain/rounds';
import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Hash from 'lucide-react-native/icons/hash';
import Medal from 'lucide-react-native/icons/medal';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Swords from 'lucide-react-native/icons/swords';
import Users from 'lucide-react-native/icons/users';

export const FORMAT_ICONS: Record<GameFormat, LucideIcon> = {
  strokePlay: Hash,
  matchPlay: Swords,
  skins: Coins,
  nassau: Columns3,
  stableford: Star,
  bestBall: Medal,
  scramble: Users,
  wolf: PawPrint,
  custom: Sparkles,
};
