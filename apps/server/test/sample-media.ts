/** File headers that pass content type detection. They hold no picture or sound. */
export const SAMPLE_JPEG = Buffer.concat([Buffer.from('ffd8ffe000104a464946', 'hex'), Buffer.alloc(90)]);
export const SAMPLE_WAV = Buffer.concat([Buffer.from('RIFF\0\0\0\0WAVEfmt '), Buffer.alloc(84)]);
