import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, HeaderBar, IconButton, navigateBack, Text, useTheme } from '../../ui/index.ts';
import type { OwnRound } from '../rounds/use-round.ts';

const STATUS_LABELS = { live: 'In progress', finished: 'Round complete', abandoned: 'Stopped early' };

/** The fixed top of the hero. It continues behind the status bar. */
export function SummaryHeader({ round, player }: OwnRound): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ paddingTop: top, marginTop: -top, backgroundColor: colors.hero }}>
      {isFocused && <StatusBar style="light" />}
      <HeaderBar>
        <IconButton variant="onHero" icon={ChevronLeft} label="Back" onPress={navigateBack} />
        <Column flex={1} style={{ paddingLeft: 4 }}>
          <Text variant="overline" color="accent" maxFontSizeMultiplier={1.2}>
            {STATUS_LABELS[player.status]}
          </Text>
          <Text role="heading" variant="button" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {round.course.name}
          </Text>
        </Column>
        {player.status === 'finished' && (
          <IconButton
            variant="onHero"
            icon={Share}
            label="Share this round"
            onPress={() => router.push(`/share/round/${round.id}`)}
          />
        )}
      </HeaderBar>
    </View>
  );
}
