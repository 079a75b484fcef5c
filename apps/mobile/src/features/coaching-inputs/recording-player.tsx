import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../services/api-client.ts';
import type { AudioPlayer, PlaybackState } from '../../services/audio.ts';
import { useServices } from '../../services/services.ts';
import { useMediaUri } from '../../sync/upload-hooks.tsx';
import { Card, Column, IconButton, ProgressBar, Row, Text } from '../../ui/index.ts';
import { formatSeconds } from './format-seconds.ts';

const INITIAL_STATE: PlaybackState = { isPlaying: false, positionSeconds: 0, durationSeconds: 0 };

export function RecordingPlayer({ mediaKey, onRemove }: { mediaKey: string; onRemove?(): void }): ReactNode {
  const { audio } = useServices();
  const { uri, error } = useMediaUri(mediaKey);
  const playerRef = useRef<AudioPlayer>(null);
  const [{ isPlaying, positionSeconds, durationSeconds }, setPlaybackState] = useState(INITIAL_STATE);

  useEffect(() => {
    if (uri === null) return;
    playerRef.current = audio.createPlayer(uri, setPlaybackState);
    return playerRef.current.releasePlayer;
  }, [audio, uri]);

  return (
    <Card>
      <Row gap={12}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause recording' : 'Play recording'}
          variant="primary"
          size={52}
          isDisabled={uri === null}
          onPress={() =>
            isPlaying ? playerRef.current?.pausePlayback() : playerRef.current?.startPlayback()
          }
        />
        <Column flex={1} gap={6}>
          <ProgressBar
            label="Playback position"
            height={6}
            fraction={durationSeconds && positionSeconds / durationSeconds}
          />
          <Text variant="caption" color="textMuted" isTabular>
            {error
              ? getErrorMessage(error)
              : `${formatSeconds(positionSeconds)} of ${formatSeconds(durationSeconds)}`}
          </Text>
        </Column>
        {onRemove && (
          <IconButton icon={Trash} label="Remove recording" variant="secondary" onPress={onRemove} />
        )}
      </Row>
    </Card>
  );
}
