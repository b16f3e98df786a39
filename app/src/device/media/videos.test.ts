import {Platform} from 'react-native';

import {videos} from './videos';

const mockLoad = jest.fn(async () => {});

jest.mock('./pictures', () => ({saveJpeg: jest.fn()}));
jest.mock('expo-video', () => ({
  createVideoPlayer: () => ({
    addListener: (_name: string, listener: (event: object) => void) =>
      listener({status: 'readyToPlay'}),
    replaceAsync: mockLoad,
    generateThumbnailsAsync: async () => [{}],
    release() {},
  }),
}));

it('names a video for its poster in the form that this platform can open', async () => {
  await videos.posterOf('file:///cache/Site%20visit.mp4', {maxSide: 512, quality: 0.6});

  expect(mockLoad).toHaveBeenCalledWith(
    Platform.select({
      android: 'file:///cache/Site visit.mp4',
      ios: 'file:///cache/Site%20visit.mp4',
    }),
  );
});
