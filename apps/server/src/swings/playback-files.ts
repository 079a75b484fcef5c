import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { MediaKind } from '@golf/domain/media';
import type { SwingAnalysis } from '@golf/domain/swings';

import type { MediaStore } from '../media/media-store.ts';
import type { RenderedPlayback } from './swing-analyzer.ts';

export function listPlaybackKeys(playback: SwingAnalysis['playback']): string[] {
  return playback ? [playback.videoKey, ...Object.values(playback.keyFrameKeys)] : [];
}

/** Stores the rendered video and key frames as files of the account `userId`, and returns their keys. */
export async function savePlaybackFiles(
  mediaStore: MediaStore,
  userId: string,
  { playbackVideo, keyFrames }: RenderedPlayback,
): Promise<SwingAnalysis['playback']> {
  function saveFile(mediaKey: string, kind: MediaKind, content: Uint8Array): Promise<void> {
    return mediaStore.saveFile({ userId, mediaKey }, Readable.from([content]), {
      kind,
      byteCount: content.length,
    });
  }

  const playback = {
    videoKey: randomUUID(),
    keyFrameKeys: { address: randomUUID(), top: randomUUID(), impact: randomUUID(), finish: randomUUID() },
  };
  await saveFile(playback.videoKey, 'video', playbackVideo);
  for (const { event, jpeg } of keyFrames) await saveFile(playback.keyFrameKeys[event], 'photo', jpeg);
  return playback;
}
