import { COACH_STYLE_LABELS, updateProfile } from '@golf/domain/profile';
import { LEVEL_LABELS } from '@golf/domain/skills';
import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Card,
  CoachAvatar,
  Column,
  IconTile,
  ListCard,
  ListRow,
  LocationPicture,
  PictureTile,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  useTheme,
} from '../../ui/index.ts';
import { useMembership } from '../membership/use-membership.ts';
import { HandednessPicture } from '../profile/golfer-pictures.tsx';
import { DistanceUnitPicker } from '../profile/profile-pickers.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { WatchRow } from '../watch/watch-row.tsx';
import { AccountCard } from './account-card.tsx';
import { AiConsentRow } from './ai-consent-row.tsx';
import { useAppearance } from './appearance.tsx';
import { SignOutButton } from './sign-out-button.tsx';
import { useOpenWebPage } from './use-open-web-page.ts';

const TILE_SIZE = 38;

const APPEARANCE_OPTIONS = [
  { value: 'auto', label: 'Auto', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  href: Href;
}

function LinkRow({ icon, href, ...textProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...textProps}
      leading={<IconTile icon={icon} size={TILE_SIZE} />}
      onPress={() => router.push(href)}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { watchBridge } = useServices();
  const { colors } = useTheme();
  const profile = useProfile();
  const hasBeenMember = useMembership() !== null;
  const { appearance, changeAppearance } = useAppearance();
  const enqueueMutation = useEnqueueMutation();
  const openWebPage = useOpenWebPage();

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <AccountCard />
      <Row align="stretch" canWrap>
        <PictureTile
          role="button"
          columnCount={3}
          title="Profile"
          description={LEVEL_LABELS[profile.level]}
          picture={<HandednessPicture handedness={profile.handedness} />}
          onPress={() => router.push('/settings/profile')}
        />
        <PictureTile
          role="button"
          columnCount={3}
          title="Coach"
          description={COACH_STYLE_LABELS[profile.coachStyle]}
          picture={
            <Column flex={1} align="center" justify="center" style={{ backgroundColor: colors.hero }}>
              <CoachAvatar coachStyle={profile.coachStyle} size={52} />
            </Column>
          }
          onPress={() => router.push('/settings/coach')}
        />
        <PictureTile
          role="button"
          columnCount={3}
          title="Practice"
          description={`${profile.practiceMinutes} min`}
          picture={<LocationPicture location={profile.practiceLocation} />}
          onPress={() => router.push('/settings/practice')}
        />
      </Row>
      {(hasBeenMember || watchBridge) && (
        <ListCard>
          {hasBeenMember && (
            <LinkRow icon={Bell} title="Notifications" subtitle="Reminders and alerts" href="/reminders" />
          )}
          {watchBridge && <WatchRow watchBridge={watchBridge} tileSize={TILE_SIZE} />}
        </ListCard>
      )}

      <SectionHeader title="Units and appearance" />
      <Card gap={10}>
        <DistanceUnitPicker
          value={profile.distanceUnit}
          onChange={(distanceUnit) => enqueueMutation(updateProfile, { distanceUnit })}
        />
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={changeAppearance}
        />
      </Card>

      <SectionHeader title="Your data" />
      <ListCard>
        <AiConsentRow leading={<IconTile icon={Sparkles} size={TILE_SIZE} />} />
        <LinkRow icon={Download} title="Export your data" href="/settings/export" />
        <ListRow
          leading={<IconTile icon={Trash} size={TILE_SIZE} color="danger" backgroundColor="dangerSurface" />}
          title="Delete account"
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListCard>

      <SectionHeader title="About" />
      <ListCard>
        <LinkRow icon={BookOpen} title="Data credits" href="/settings/credits" />
        <ListRow
          leading={<IconTile icon={ShieldCheck} size={TILE_SIZE} />}
          title="Privacy policy"
          onPress={() => openWebPage('privacy')}
        />
        <ListRow
          leading={<IconTile icon={FileText} size={TILE_SIZE} />}
          title="Terms of use"
          onPress={() => openWebPage('terms')}
        />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}
