/** Creates the media services for a test. The picker is cancelled and uploads fail until a test says otherwise. */
export function createMediaMocks() {
  const recorder = {
    startRecording: jest.fn().mockResolvedValue(undefined),
    stopRecording: jest.fn().mockResolvedValue(undefined),
  };
  return {
    audio: {
      isMicrophoneDenied: jest.fn().mockResolvedValue(false),
      requestMicrophone: jest.fn().mockResolvedValue(true),
      useRecorder: () => recorder,
      createPlayer: () => ({ startPlayback: jest.fn(), pausePlayback: jest.fn(), releasePlayer: jest.fn() }),
    },
    mediaFiles: {
      copyFile: jest.fn(async (_sourceUri, _userId, fileName) => ({ fileName, byteCount: 1000 })),
      hasFile: jest.fn().mockResolvedValue(true),
      getFileUri: jest.fn(async ({ fileName }) => `file:///uploads/${fileName}`),
      uploadFile: jest.fn().mockRejectedValue(new Error('Network request failed')),
      deleteFile: jest.fn().mockResolvedValue(undefined),
      deleteAccountFiles: jest.fn().mockResolvedValue(undefined),
    },
    mediaPicker: {
      isCameraDenied: jest.fn().mockResolvedValue(false),
      pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      pickVideo: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
  };
}
