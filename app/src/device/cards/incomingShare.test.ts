import {getResolvedSharedPayloadsAsync, getSharedPayloads} from 'expo-sharing';
import {Platform} from 'react-native';

import {incomingShare} from './incomingShare';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

it('reads a link without resolving it, which would fetch the page', async () => {
  jest
    .mocked(getSharedPayloads)
    .mockReturnValue([{shareType: 'url', value: 'https://example.org'}]);

  expect(await incomingShare.read()).toEqual({text: 'https://example.org', files: []});
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it('reads a CSV file as a file, under its own name', async () => {
  const uri = 'file:///cache/Crew%20list.csv';
  const onIos = {shareType: 'file', value: uri, mimeType: 'text/csv'} as const;
  const onAndroid = {shareType: 'text', value: 'content://files/7', mimeType: 'text/csv'} as const;
  jest.mocked(getSharedPayloads).mockReturnValue([Platform.OS === 'ios' ? onIos : onAndroid]);
  jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([
    {
      ...onAndroid,
      contentUri: 'file:/cache/Crew%20list.csv',
      contentType: 'text',
      contentMimeType: 'text/csv',
      contentSize: 90,
      originalName: 'Crew list.csv',
    },
  ]);

  expect(await incomingShare.read()).toEqual({
    text: '',
    files: [{uri, fileName: 'Crew list.csv', mime: 'text/csv'}],
  });
});
