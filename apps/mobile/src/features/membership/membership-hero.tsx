import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import Target from 'lucide-react-native/icons/target';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';

import {
  Card,
  CoachAvatar,
  Column,
  HeroLandscape,
  IconTile,
  MAX_TEXT_SCALE,
  Row,
  Text,
  useIsShortWindow,
} from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

/** From the top of the sun. With less free height, the landscape's foreground is cropped. */
const LANDSCAPE_HEIGHT = 145;
const MIN_LANDSCAPE_HEIGHT = 95;

const BENEFITS: { icon: LucideIcon; title: string; detail: string }[] = [
  { icon: Target, title: 'A plan after every round', detail: 'Drills that fit your time and body' },
  { icon: Video, title: 'Swing analysis and AI coach', detail: 'Film a swing, or just ask' },
  { icon: Route, title: 'A game plan for each hole', detail: 'Built on your clubs and misses' },
  { icon: Flag, title: 'Scoring, stats and games', detail: 'Nine formats, live with friends' },
];

export function BenefitList({ isOnHero }: { isOnHero: boolean }): ReactNode {
  const isCompact = useIsShortWindow() && isOnHero;
  return BENEFITS.map(({ icon, title, detail }) => (
    <Row key={title} gap={12}>
      <IconTile
        icon={icon}
        size={isCompact ? 28 : 40}
        color="accent"
        backgroundColor={isOnHero ? 'heroControl' : 'hero'}
      />
      <Column flex={1}>
        <Text
          variant="bodyStrong"
          color={isOnHero ? 'onHero' : 'text'}
          maxFontSizeMultiplier={isCompact ? 1.15 : MAX_TEXT_SCALE}
        >
          {title}
        </Text>
        {!isCompact && (
          <Text variant="caption" color={isOnHero ? 'onHeroMuted' : 'textMuted'}>
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  ));
}

/** The golfer's coach, with what a member gets. A landscape fills any free height. */
export function MembershipHero({ title }: { title: string }): ReactNode {
  const isCompact = useIsShortWindow();
  const [freeHeight, setFreeHeight] = useState(0);
  return (
    <Card variant="hero" gap={0} style={{ flexGrow: 1, padding: 0 }}>
      <Column gap={isCompact ? 6 : 10} style={{ padding: 18 }}>
        <Row style={{ marginBottom: 4 }}>
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'largeTitle'}
            color="onHero"
            maxFontSizeMultiplier={1.2}
            style={{ flex: 1 }}
          >
            {title}
          </Text>
          <CoachAvatar coachStyle={useProfile().coachStyle} size={isCompact ? 60 : 74} />
        </Row>
        <BenefitList isOnHero />
      </Column>
      <Column flex={1} onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}>
        {freeHeight >= MIN_LANDSCAPE_HEIGHT && (
          <HeroLandscape
            style={{ position: 'absolute', bottom: Math.min(0, freeHeight - LANDSCAPE_HEIGHT) }}
          />
        )}
      </Column>
    </Card>
  );
}
