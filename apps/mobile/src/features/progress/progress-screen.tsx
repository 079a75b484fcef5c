import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../sync/account-context.ts';
import { Screen, SCREEN_MARGIN, SegmentedControl, TabHeader } from '../../ui/index.ts';
import { HandicapSection } from '../handicap/handicap-section.tsx';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { StatsSection } from './stats-section.tsx';
import { TimelineSection } from './timeline-section.tsx';
import { VitalitySection } from './vitality-section.tsx';

const SECTIONS = [
  { value: 'vitality', label: 'Vitality', Content: VitalitySection },
  { value: 'stats', label: 'Stats', Content: StatsSection },
  { value: 'history', label: 'History', Content: TimelineSection },
  { value: 'handicap', label: 'Handicap', Content: HandicapSection },
] as const;

export function ProgressScreen(): ReactNode {
  const { syncClient } = useAccount();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const { value, Content } = SECTIONS.find((candidate) => candidate.value === section) ?? SECTIONS[0];
  const hasOwnList = value === 'history';
  const header = (
    <>
      <TabHeader title="Progress" />
      <View style={styles.sections}>
        <SegmentedControl
          label="Progress section"
          variant="tabs"
          options={SECTIONS}
          value={value}
          onChange={(nextSection) => router.setParams({ section: nextSection, filter: 'all' })}
        />
      </View>
    </>
  );
  return (
    <Screen header={header} isScrollable={!hasOwnList} contentKey={value} onRefresh={syncClient.syncNow}>
      {!hasOwnList && <SyncNotice />}
      <Content />
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 } });
