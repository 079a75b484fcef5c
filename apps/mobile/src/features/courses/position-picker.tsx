import { findNearestTown, searchTowns, type Town } from '@golf/domain/climate';
import type { Position } from '@golf/domain/courses';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import {
  Button,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Row,
  Sheet,
  Text,
  TextField,
} from '../../ui/index.ts';

const BUTTON_STYLE = { flexGrow: 1, paddingHorizontal: 10 };
const FAILURE_MESSAGES = {
  denied: 'Location access is off.',
  unavailable: 'Your phone couldn’t find its position.',
};

export interface NamedPosition {
  position: Position | null;
  townName: string | null;
}

export const NO_POSITION: NamedPosition = { position: null, townName: null };

function formatTown({ name, region }: Town): string {
  return `${name}, ${region.replace(/, USA$/, '')}`;
}

function TownSearch({ onSelect }: { onSelect(town: Town): void }): ReactNode {
  const [query, setQuery] = useState('');
  const towns = searchTowns(query);
  return (
    <Column gap={12} style={{ minHeight: 260 }}>
      <TextField
        label="Town, state or country"
        autoFocus
        autoCorrect={false}
        maxLength={60}
        value={query}
        onChangeText={setQuery}
      />
      {towns.length > 0 ? (
        <ListCard>
          {towns.map((town) => (
            <ListRow
              key={town.stationId}
              title={town.name}
              subtitle={town.region}
              leading={<IconTile icon={MapPin} size={40} />}
              onPress={() => onSelect(town)}
            />
          ))}
        </ListCard>
      ) : (
        <Text color="textMuted">
          {query.trim() === ''
            ? 'The closest larger town is near enough.'
            : 'That one isn’t listed. Try a larger town nearby, or the state or country.'}
        </Text>
      )}
    </Column>
  );
}

interface PositionPickerProps {
  value: NamedPosition;
  /** Turn off inside a sheet, which cannot open the town sheet. */
  canChooseTown?: boolean;
  onChange(value: NamedPosition): void;
}

/** Takes a position from the phone or from the nearest town. */
export function PositionPicker({ value, canChooseTown = true, onChange }: PositionPickerProps): ReactNode {
  const { locator } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    mutate: findPosition,
    isPending,
    data: lastResult,
  } = useMutation({ mutationFn: () => locator.findPosition() });
  const alternative = canChooseTown ? 'Choose the nearest town instead.' : 'Search by name or town instead.';

  function selectPhonePosition(): void {
    findPosition(undefined, {
      onSuccess(result) {
        if (result.status !== 'found') return;
        const town = findNearestTown(result.position);
        onChange({ position: result.position, townName: town && formatTown(town) });
      },
    });
  }

  function selectTown(town: Town): void {
    setIsSheetOpen(false);
    onChange({ position: town.position, townName: formatTown(town) });
  }

  return (
    <Column gap={8}>
      {value.position ? (
        <Notice
          tone="positive"
          icon={MapPin}
          message={value.townName ? `Near ${value.townName}` : 'Location set'}
          action={{
            label: 'Clear',
            accessibilityLabel: 'Clear location',
            onPress: () => onChange(NO_POSITION),
          }}
        />
      ) : (
        <>
          <Row gap={8} canWrap>
            <Button
              variant="outline"
              size="small"
              icon={LocateFixed}
              label="I’m at this course"
              isLoading={isPending}
              style={BUTTON_STYLE}
              onPress={selectPhonePosition}
            />
            {canChooseTown && (
              <Button
                variant="outline"
                size="small"
                label="Nearest town"
                style={BUTTON_STYLE}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </Row>
          {lastResult && lastResult.status !== 'found' && (
            <Notice tone="warning" message={`${FAILURE_MESSAGES[lastResult.status]} ${alternative}`} />
          )}
        </>
      )}
      <Sheet isOpen={isSheetOpen} title="Nearest town" onClose={() => setIsSheetOpen(false)}>
        <TownSearch onSelect={selectTown} />
      </Sheet>
    </Column>
  );
}
