import { convertDistance, formatDistance } from '@golf/domain/primitives';
import type { Level } from '@golf/domain/skills';
import { CLUBS, createStandardClubs, type ClubId } from '@golf/domain/strategy';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  Row,
  Screen,
  ScreenHeader,
  Stepper,
  Text,
  useIsShortWindow,
  type ButtonProps,
} from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { useProfile } from '../profile/use-profile.ts';
import { FlightArcs } from './flight-arcs.tsx';
import { useSaveClubs } from './use-bag.ts';

const TYPICAL_SEVEN_IRON_YARDS: Record<Level, number> = {
  beginner: 110,
  casual: 130,
  regular: 145,
  competitive: 160,
};
const DISTANCE_STEP = 5;
const PREVIEW_CLUB_IDS: ClubId[] = ['driver', 'iron7', 'sandWedge'];

interface BagSetupScreenProps {
  title: string;
  /** A way to leave without setting up the bag. */
  secondaryAction?: ButtonProps;
  onSaved?(): void;
}

/** Seeds a whole bag from one 7-iron distance. */
export function BagSetupScreen({ title, secondaryAction, onSaved }: BagSetupScreenProps): ReactNode {
  const { level, distanceUnit } = useProfile();
  const isShortWindow = useIsShortWindow();
  const saveClubs = useSaveClubs();
  const requireMembership = useRequireMembership();
  const typicalDistance = convertDistance(TYPICAL_SEVEN_IRON_YARDS[level], 'yards', distanceUnit);
  const [distance, setDistance] = useState(Math.round(typicalDistance / DISTANCE_STEP) * DISTANCE_STEP);
  const clubs = createStandardClubs(convertDistance(distance, distanceUnit, 'yards'));
  const footer = (
    <>
      <Button label="Build my bag" onPress={() => requireMembership(() => saveClubs(clubs) && onSaved?.())} />
      {secondaryAction && <Button variant="link" size="small" {...secondaryAction} />}
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <Text role="heading" variant="title">
        How far does your 7 iron go?
      </Text>
      <Text color="textMuted">
        Think of a normal solid shot with its roll, not your best ever. You can change any club later.
      </Text>
      <Card>
        <Stepper
          size="large"
          label="7 iron distance"
          caption={distanceUnit}
          value={distance}
          minimum={50}
          maximum={220}
          step={DISTANCE_STEP}
          onChange={setDistance}
        />
      </Card>
      <Card variant="hero" style={{ flexGrow: 1, justifyContent: 'flex-end' }}>
        <FlightArcs clubs={clubs} canvasHeight={isShortWindow ? 90 : 240} />
        <Row justify="space-between" align="flex-start">
          {clubs
            .filter(({ clubId }) => PREVIEW_CLUB_IDS.includes(clubId))
            .reverse()
            .map(({ clubId, distanceYards }) => (
              <Column key={clubId} flex={1} align="center">
                <Text variant="subheading" color={clubId === 'iron7' ? 'accent' : 'onHero'}>
                  {formatDistance(distanceYards, distanceUnit)}
                </Text>
                <Text variant="caption" color="onHeroMuted" align="center">
                  {CLUBS[clubId].label}
                </Text>
              </Column>
            ))}
        </Row>
      </Card>
    </Screen>
  );
}
