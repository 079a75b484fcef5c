import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { EmptyState, type IllustrationName } from '../../ui/index.ts';

export function NoRoundsState(props: {
  illustration: IllustrationName;
  title: string;
  message: string;
}): ReactNode {
  return (
    <EmptyState
      {...props}
      actions={[
        { label: 'Start a round', icon: Flag, onPress: () => router.push('/rounds/new') },
        { label: 'Add past rounds', variant: 'link', onPress: () => router.push('/past-round') },
      ]}
    />
  );
}
