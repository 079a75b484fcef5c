import { WEB_PAGE_PATHS } from '@golf/domain/account';
import { Linking } from 'react-native';

import { useServices } from '../../services/services.ts';
import { useToast } from '../../ui/index.ts';

/** Returns a function that opens one of the server's public pages in the phone's browser. */
export function useOpenWebPage(): (pageName: keyof typeof WEB_PAGE_PATHS) => void {
  const { serverUrl } = useServices();
  const showToast = useToast();
  return (pageName) => {
    Linking.openURL(serverUrl + WEB_PAGE_PATHS[pageName]).catch(() =>
      showToast({ tone: 'error', message: 'We couldn’t open your browser.' }),
    );
  };
}
