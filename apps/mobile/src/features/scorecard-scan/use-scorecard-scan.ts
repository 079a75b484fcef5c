import { readScorecardPhoto, sortNines, type ScannedNine, type ScannedPhoto } from '@golf/domain/scorecards';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import type { MediaSource } from '../../services/media.ts';
import { useServices } from '../../services/services.ts';
import type { EditorPhoto } from '../course-editor/photo-viewer.tsx';

export type ScanProblem = 'cameraDenied' | 'cameraUnavailable' | 'unreadableFile' | 'noScorecard';

export interface PhotographedNine extends ScannedNine {
  photo: EditorPhoto & ScannedPhoto;
}

export interface ScorecardScan {
  /** From every photo so far, in playing order where the hole numbers tell. */
  nines: PhotographedNine[];
  isReading: boolean;
  isCameraDenied: boolean;
  /** Why the last attempt added no nine. */
  problem: ScanProblem | null;
  addPhoto(source: MediaSource): void;
  openSettings(): void;
}

export function useScorecardScan(): ScorecardScan {
  const { mediaPicker, textRecognizer } = useServices();
  const [nines, setNines] = useState<PhotographedNine[]>([]);
  const [isReading, setIsReading] = useState(false);

  async function scanPhoto(source: MediaSource): Promise<ScanProblem | null> {
    const result = await mediaPicker.pickPhoto(source);
    if (result.status === 'cancelled') return null;
    if (result.status !== 'picked') {
      if (source === 'library') return 'unreadableFile';
      return result.status === 'denied' ? 'cameraDenied' : 'cameraUnavailable';
    }
    setIsReading(true);
    const { words, image } = await textRecognizer.recognizeText(result.file.uri);
    const scannedPhoto = readScorecardPhoto(words);
    if (!scannedPhoto) return 'noScorecard';
    const photo = { ...scannedPhoto, ...image };
    setNines((earlierNines) =>
      sortNines([...earlierNines, ...photo.nines.map((nine) => ({ ...nine, photo }))]),
    );
    return null;
  }

  const {
    mutate,
    reset,
    data: problem = null,
    isError,
  } = useMutation({ mutationFn: scanPhoto, onSettled: () => setIsReading(false) });
  const { data: isCameraBlocked = false, refetch } = useQuery({
    queryKey: ['isCameraDenied'],
    queryFn: () => mediaPicker.isCameraDenied(),
  });

  // The golfer can return from the system's settings with the camera allowed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refetch());
    return () => subscription.remove();
  }, [refetch]);

  function openSettings(): void {
    reset();
    void Linking.openSettings();
  }

  return {
    nines,
    isReading,
    isCameraDenied: isCameraBlocked || problem === 'cameraDenied',
    problem: isError ? 'unreadableFile' : problem,
    addPhoto: mutate,
    openSettings,
  };
}
