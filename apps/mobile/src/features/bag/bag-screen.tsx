import { formatCount, formatDistance, getItemAt } from '@golf/domain/primitives';
import { CLUB_IDS, CLUBS, estimateClub, type Bag, type Club, type ClubId } from '@golf/domain/strategy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Chip,
  Column,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Sheet,
  Text,
  useToast,
} from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { useProfile } from '../profile/use-profile.ts';
import { BagSetupScreen } from './bag-setup-screen.tsx';
import { ClubLadder } from './club-ladder.tsx';
import { ClubSheet } from './club-sheet.tsx';
import { FlightArcs } from './flight-arcs.tsx';
import { useBag, useSaveClubs } from './use-bag.ts';

const TITLE = 'My bag';
/** Rule 4.1b allows 14, and one is the putter. */
const MAX_LEGAL_CLUB_COUNT = 13;

function ClubsScreen({ bag: { clubs }, onStartOver }: { bag: Bag; onStartOver(): void }): ReactNode {
  const { distanceUnit } = useProfile();
  const saveClubs = useSaveClubs();
  const showToast = useToast();
  const requireMembership = useRequireMembership();
  const [editedClub, setEditedClub] = useState<Club | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const otherClubs = clubs.filter(({ clubId }) => clubId !== editedClub?.clubId);
  const missingClubIds = CLUB_IDS.filter((clubId) => !clubs.some((club) => club.clubId === clubId));

  function addClub(clubId: ClubId): void {
    const club = estimateClub(clubId, clubs);
    setIsAdding(false);
    if (saveClubs([...clubs, club]))
      showToast({
        message: `${CLUBS[clubId].label} added at ${formatDistance(club.distanceYards, distanceUnit)}.`,
      });
  }

  function removeClub({ clubId }: Club): void {
    setEditedClub(null);
    if (saveClubs(otherClubs))
      showToast({
        message: `${CLUBS[clubId].label} taken out.`,
        action: { label: 'Undo', onPress: () => saveClubs(clubs) },
      });
  }

  const footer = missingClubIds.length > 0 && (
    <Button icon={Plus} label="Add a club" onPress={() => requireMembership(() => setIsAdding(true))} />
  );
  return (
    <Screen header={<ScreenHeader title={TITLE} />} footer={footer}>
      <Card variant="hero" gap={0}>
        <Column gap={2}>
          <Text variant="overline" color="accent">
            {formatCount(clubs.length, 'club')} and a putter
          </Text>
          <Text variant="title" color="onHero">
            Out to {formatDistance(getItemAt(clubs, 0).distanceYards, distanceUnit)}
          </Text>
        </Column>
        <FlightArcs clubs={clubs} />
      </Card>
      {clubs.length > MAX_LEGAL_CLUB_COUNT && (
        <Notice tone="warning" message="The Rules allow 14 clubs in a round, putter included." />
      )}
      <SectionHeader
        title="Distances and gaps"
        action={{ label: 'Start over', onPress: () => requireMembership(onStartOver) }}
      />
      <ClubLadder
        clubs={clubs}
        unit={distanceUnit}
        onSelect={(club) => requireMembership(() => setEditedClub(club))}
      />
      {editedClub && (
        <ClubSheet
          club={editedClub}
          onSave={(club) => saveClubs([...otherClubs, club]) && setEditedClub(null)}
          onRemove={otherClubs.length > 0 ? () => removeClub(editedClub) : undefined}
          onClose={() => setEditedClub(null)}
        />
      )}
      <Sheet isOpen={isAdding} title="Add a club" onClose={() => setIsAdding(false)}>
        <Row gap={8} canWrap>
          {missingClubIds.map((clubId) => (
            <Column key={clubId} style={{ flexGrow: 1, minWidth: '30%' }}>
              <Chip label={CLUBS[clubId].label} onPress={() => addClub(clubId)} />
            </Column>
          ))}
        </Row>
      </Sheet>
    </Screen>
  );
}

export function BagScreen(): ReactNode {
  const bag = useBag();
  const saveClubs = useSaveClubs();
  const showToast = useToast();
  const [isStartingOver, setIsStartingOver] = useState(false);
  if (!bag) return <BagSetupScreen title={TITLE} />;
  if (!isStartingOver) return <ClubsScreen bag={bag} onStartOver={() => setIsStartingOver(true)} />;
  return (
    <BagSetupScreen
      title={TITLE}
      secondaryAction={{ label: 'Keep my current bag', onPress: () => setIsStartingOver(false) }}
      onSaved={() => {
        setIsStartingOver(false);
        showToast({
          message: 'Bag rebuilt.',
          action: { label: 'Undo', onPress: () => saveClubs(bag.clubs) },
        });
      }}
    />
  );
}
