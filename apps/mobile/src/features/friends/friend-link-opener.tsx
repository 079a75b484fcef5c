import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

const FRIEND_LINK_PATH_PATTERN = /\/friends\?code=[\w-]+/;

/** Opens a friend link that the route guards redirected to sign-in, onboarding or the limited Home. */
export function FriendLinkOpener(): null {
  const pathname = usePathname();
  // After a purchase, the member screens mount beneath the Paywall.
  const isFocused = useIsFocused();

  const openLatestLink = useEffectEvent(() => {
    // expo-linking keeps the latest link, from a cold or a warm start, until it is cleared.
    const linkPath = getLinkingURL()?.match(FRIEND_LINK_PATH_PATTERN)?.[0];
    if (linkPath && pathname !== '/friends') router.push(linkPath);
  });

  useEffect(() => {
    if (!isFocused) return;
    openLatestLink();
    // Every link received up to this point has been opened, here or by the router.
    return clearInitialURL;
  }, [isFocused]);
  return null;
}
