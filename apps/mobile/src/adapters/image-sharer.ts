import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharer } from '../services/device.ts';

export const nativeImageSharer: ImageSharer = {
  async shareView(view, title) {
    // iOS returns a bare path and Android a file URI.
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    await shareAsync(location.startsWith('/') ? `file://${location}` : location, {
      dialogTitle: title,
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
};
