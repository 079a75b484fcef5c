import { findFaultTrend } from '@golf/domain/swings';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import {
  Button,
  type ButtonProps,
  EmptyState,
  Screen,
  SCREEN_CONTENT_STYLE,
  SCREEN_MARGIN,
  ScreenHeader,
} from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { FaultTrendCard } from './gallery/fault-trend-card.tsx';
import { SwingTile, TILE_MARGIN } from './gallery/swing-tile.tsx';
import { useSwings } from './use-swings.ts';

export function SwingListScreen(): ReactNode {
  const swings = useSwings();
  const now = useNow();
  const requireMembership = useRequireMembership();
  const header = <ScreenHeader title="Your swings" />;
  const filmAction: ButtonProps = {
    label: 'Film a swing',
    icon: Video,
    onPress: () => requireMembership(() => router.push('/swings/new')),
  };

  if (swings.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="camera"
          title="See what your body does"
          message="Film one swing. Your coach draws it, measures it against the pros and picks a drill for it."
          actions={[filmAction]}
        />
      </Screen>
    );
  }

  const faultTrend = findFaultTrend(swings);
  return (
    <Screen header={header} footer={<Button {...filmAction} />} isScrollable={false}>
      <FlashList
        data={swings}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        numColumns={2}
        contentContainerStyle={{ ...SCREEN_CONTENT_STYLE, paddingHorizontal: SCREEN_MARGIN - TILE_MARGIN }}
        ListHeaderComponent={
          faultTrend && (
            <FaultTrendCard
              faultTrend={faultTrend}
              now={now}
              style={{ marginHorizontal: TILE_MARGIN, marginBottom: 8 }}
            />
          )
        }
        renderItem={({ item: swing }) => (
          <SwingTile swing={swing} now={now} onPress={() => router.push(`/swings/${swing.id}`)} />
        )}
      />
    </Screen>
  );
}
