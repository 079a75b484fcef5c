import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Card, Column, createThemedStyles, Icon, RADIUS, Text, Touchable } from '../../ui/index.ts';
import { describeMembership } from '../membership/describe-membership.ts';
import { useMembership, useMembershipStatus } from '../membership/use-membership.ts';
import { useProfile } from '../profile/use-profile.ts';

export function AccountCard(): ReactNode {
  const styles = useStyles();
  const { displayName } = useProfile();
  const membership = useMembership();
  const { title, detail } = describeMembership(membership, useMembershipStatus());
  return (
    <Card variant="hero" gap={14}>
      <Column>
        <Text variant="title" color="onHero" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="caption" color="onHeroMuted" numberOfLines={1} ellipsizeMode="middle">
          {useAccount().email}
        </Text>
      </Column>
      <Touchable
        style={styles.membership}
        onPress={() => router.push(membership ? '/settings/membership' : '/paywall')}
      >
        <Column flex={1}>
          <Text variant="bodyStrong" color="accent">
            {title}
          </Text>
          <Text variant="caption" color="onHero">
            {detail}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="onHero" />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  membership: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.heroControl,
  },
}));
