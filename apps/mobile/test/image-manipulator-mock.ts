const image = {
  saveAsync: async () => ({ uri: 'file:///upright.jpg', width: 800, height: 600 }),
  release: jest.fn(),
};

export const SaveFormat = { JPEG: 'jpeg' };
export const ImageManipulator = {
  manipulate: () => ({ renderAsync: async () => image, release: jest.fn() }),
};
