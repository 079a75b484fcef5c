import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/services.ts';

const FRIEND_LINK_PATH_PATTERN = /\/friends\?code=[\w-]+/;

/** Opens a friend link that the route guards redirected to sign-in, onboarding or the limited Home. */
export function FriendLinkOpener(): null {
  const { linkStorage } = useServices();
  const isFriendsScreenOpen = usePathname() === '/friends';
  // After a purchase, the member screens mount beneath the Paywall.
  const isFocused = useIsFocused();

  const openLatestLink = useEffectEvent(() => {
    const linkPath = linkStorage.readLatestLink()?.match(FRIEND_LINK_PATH_PATTERN)?.[0];
    if (linkPath && !isFriendsScreenOpen) router.push(linkPath);
  });

  useEffect(() => {
    if (isFocused) openLatestLink();
  }, [isFocused]);

  useEffect(() => {
    if (!isFriendsScreenOpen) return;
    linkStorage.clearLatestLink();
    // The router itself opens a link that arrives while the screen is open.
    return linkStorage.clearLatestLink;
  }, [isFriendsScreenOpen, linkStorage]);
  return null;
}
