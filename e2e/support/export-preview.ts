import { runExpo } from '../../dev/server/expo-process.ts';

/** Bundles the preview into dev/preview/dist. REUSE_PREVIEW=1 keeps the last bundle, for when only a test changed. */
export default async function exportPreview(): Promise<void> {
  if (!process.env.REUSE_PREVIEW)
    await runExpo('dev/preview', ['export', '--platform', 'web', '--no-minify']);
}
