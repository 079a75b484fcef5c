import { useMutation } from '@tanstack/react-query';
import { useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '../../services/services.ts';
import { useToast } from '../../ui/index.ts';

interface ImageShare {
  /** Attach it to a `View` with `collapsable={false}` and an opaque background. */
  viewRef: RefObject<ComponentRef<typeof View> | null>;
  isSharing: boolean;
  shareImage(): void;
}

export function useShareImage(title: string): ImageShare {
  const { imageSharer } = useServices();
  const showToast = useToast();
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (view: ComponentRef<typeof View>) => imageSharer.shareView(view, title),
    onError: () => showToast({ tone: 'error', message: 'The picture couldn’t be shared. Try again.' }),
  });
  return { viewRef, isSharing: isPending, shareImage: () => viewRef.current && mutate(viewRef.current) };
}
