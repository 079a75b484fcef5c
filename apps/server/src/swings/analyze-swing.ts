import { ClipError } from './clip-error.ts';
import { measureClip } from './measure-clip.ts';
import type { PoseModels } from './pose/models.ts';
import type { SwingOutcome, SwingRequest } from './swing-analyzer.ts';
import { decodeFrames } from './video/decode-frames.ts';
import { probeVideo } from './video/probe-video.ts';
import { renderPlayback } from './video/render-playback.ts';

/** Runs the whole pipeline on the calling thread. `loadModels` is called only for a readable clip. */
export async function analyzeSwing(
  request: SwingRequest,
  loadModels: () => Promise<PoseModels>,
): Promise<SwingOutcome> {
  try {
    const video = await probeVideo(request.videoPath);
    const swing = await measureClip(
      (selection, isMirrored) => decodeFrames(video, selection, isMirrored),
      request,
      await loadModels(),
    );
    request.onStage('rendering');
    return { status: 'done', result: swing.result, ...(await renderPlayback(video, swing)) };
  } catch (error) {
    if (error instanceof ClipError) return { status: 'failed', failureCode: error.code };
    throw error;
  }
}
