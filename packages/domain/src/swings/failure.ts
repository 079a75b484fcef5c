import { MAX_CLIP_SECONDS } from './clip.ts';

export const SWING_FAILURE_CODES = [
  'notVideo',
  'damagedVideo',
  'clipTooLong',
  'clipTooLarge',
  'noGolfer',
  'noSwing',
  'serverError',
] as const;
export type SwingFailureCode = (typeof SWING_FAILURE_CODES)[number];

export const SWING_FAILURE_TEXTS: Record<SwingFailureCode, { title: string; message: string }> = {
  notVideo: {
    title: 'That isn’t a video we can read',
    message: 'Choose an MP4 or MOV clip, like the ones your phone’s camera makes.',
  },
  damagedVideo: {
    title: 'That video is damaged',
    message: 'Part of the file is missing. Choose the original, or film the swing again.',
  },
  clipTooLong: {
    title: 'That clip is too long',
    message: `The limit is ${MAX_CLIP_SECONDS} seconds. Trim it to one swing and try again.`,
  },
  clipTooLarge: {
    title: 'That clip is too large',
    message: 'Film in 4K or lower, at up to 240 frames a second.',
  },
  noGolfer: {
    title: 'We couldn’t find you',
    message: 'Keep your whole body in the picture, in good light, about four paces from the phone.',
  },
  noSwing: {
    title: 'We couldn’t find a swing',
    message:
      'Film one full swing from address to finish, with your whole body in the picture. Chips and putts are too short to measure.',
  },
  serverError: {
    title: 'The analysis didn’t finish',
    message: 'That was our fault, and your clip is safe. Try again.',
  },
};
