import { type AnalyzedSwing, isAnalyzed, SWING_VIEW_LABELS } from '@golf/domain/swings';
import { type Href, router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../services/use-now.ts';
import { EmptyState, IconButton, Row, Sheet } from '../../../ui/index.ts';
import { SwingTile, TILE_MARGIN } from '../gallery/swing-tile.tsx';
import { useSwings } from '../use-swings.ts';

// The sheet is not virtualized. An older swing can be compared with these from its own screen.
const MAX_CHOICE_COUNT = 20;

/** Opens a choice of the other swings filmed from the same view. */
export function CompareButton({ swing }: { swing: AnalyzedSwing }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const now = useNow();
  const choices = useSwings()
    .filter((other) => isAnalyzed(other) && other.view === swing.view && other.id !== swing.id)
    .slice(0, MAX_CHOICE_COUNT);

  function openScreen(href: Href): void {
    setIsOpen(false);
    router.push(href);
  }

  return (
    <>
      <IconButton icon={Columns2} label="Compare with another swing" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Compare with" onClose={() => setIsOpen(false)}>
        <Row gap={0} align="stretch" canWrap style={{ margin: -TILE_MARGIN }}>
          {choices.map((other) => (
            <View key={other.id} style={{ width: '50%' }}>
              <SwingTile
                swing={other}
                now={now}
                onPress={() => openScreen(`/swings/compare?firstId=${swing.id}&secondId=${other.id}`)}
              />
            </View>
          ))}
        </Row>
        {choices.length === 0 && (
          <EmptyState
            illustration="camera"
            title="Nothing to compare yet"
            message={`Film another swing ${SWING_VIEW_LABELS[swing.view].toLowerCase()} to see the two side by side.`}
            actions={[{ label: 'Film a swing', onPress: () => openScreen('/swings/new') }]}
          />
        )}
      </Sheet>
    </>
  );
}
