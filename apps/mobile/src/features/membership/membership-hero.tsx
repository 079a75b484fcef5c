import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import Target from 'lucide-react-native/icons/target';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, CoachAvatar, Column, IconTile, MAX_TEXT_SCALE, Row, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

const BENEFITS: { icon: LucideIcon; title: string; detail: string }[] = [
  { icon: Target, title: 'A plan after every round', detail: 'Drills that fit your time and body' },
  { icon: Video, title: 'Swing analysis and AI coach', detail: 'Film a swing, or just ask' },
  { icon: Route, title: 'A game plan for each hole', detail: 'Built on your clubs and misses' },
  { icon: Flag, title: 'Scoring, stats and games', detail: 'Nine formats, live with friends' },
];

/** Below this window height the details are left out, to keep the prices in view. */
const SHORT_WINDOW_HEIGHT = 760;

/** The golfer's coach, with what a member gets. */
export function MembershipHero({ title }: { title: string }): ReactNode {
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <Card variant="hero" gap={isCompact ? 10 : 16} style={styles.card}>
      <Row>
        <Column flex={1} gap={6}>
          {!isCompact && (
            <Text variant="overline" color="accent">
              Membership
            </Text>
          )}
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'largeTitle'}
            color="onHero"
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        </Column>
        <CoachAvatar coachStyle={useProfile().coachStyle} size={isCompact ? 60 : 88} />
      </Row>
      <Column gap={isCompact ? 6 : 12}>
        {BENEFITS.map((benefit) => (
          <Row key={benefit.title} gap={12}>
            <IconTile
              icon={benefit.icon}
              size={isCompact ? 28 : 42}
              color="accent"
              backgroundColor="heroControl"
            />
            <Column flex={1}>
              <Text
                variant="bodyStrong"
                color="onHero"
                maxFontSizeMultiplier={isCompact ? 1.15 : MAX_TEXT_SCALE}
              >
                {benefit.title}
              </Text>
              {!isCompact && (
                <Text variant="caption" color="onHeroMuted">
                  {benefit.detail}
                </Text>
              )}
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { justifyContent: 'space-evenly', flexGrow: 1 } });
