import {File} from 'expo-file-system';
import {getResolvedSharedPayloadsAsync, getSharedPayloads} from 'expo-sharing';
import {Platform} from 'react-native';

import {incomingShare} from './incomingShare';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
}));

/** Shares a CSV file as this platform's half of the library reports it. */
function shareCrewList(mimeType = 'text/csv'): File {
  const file = new File('file:///cache/Crew%20list.csv');
  file.create({intermediates: true, overwrite: true});
  const onIos = {shareType: 'file', value: file.uri, mimeType} as const;
  const onAndroid = {shareType: 'text', value: 'content://files/7', mimeType} as const;
  jest.mocked(getSharedPayloads).mockReturnValue([Platform.OS === 'ios' ? onIos : onAndroid]);
  jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([
    {
      ...onAndroid,
      contentUri: 'file:/cache/Crew%20list.csv',
      contentType: 'text',
      contentMimeType: mimeType,
      contentSize: 90,
      originalName: 'Crew list.csv',
    },
  ]);
  return file;
}

afterEach(() => jest.clearAllMocks());

it('reads a link without resolving it, which would fetch the page', async () => {
  jest
    .mocked(getSharedPayloads)
    .mockReturnValue([{shareType: 'url', value: 'https://example.org'}]);

  expect(await incomingShare.read()).toEqual({text: 'https://example.org', files: []});
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it('reads a CSV file as a file, under its own name', async () => {
  const {uri} = shareCrewList();

  expect(await incomingShare.read()).toEqual({
    text: '',
    files: [{uri, fileName: 'Crew list.csv', mime: 'text/csv'}],
  });
});

it('takes a family of types for an unknown type', async () => {
  shareCrewList('text/*');

  expect((await incomingShare.read()).files).toMatchObject([{mime: 'application/octet-stream'}]);
});

it('fails on a file that is listed but not there', async () => {
  shareCrewList().delete();

  await expect(incomingShare.read()).rejects.toThrow('missing');
});

it('notices a share with nothing in it, so that the app can say so', () => {
  jest.mocked(getSharedPayloads).mockReturnValue([{shareType: 'text', value: ''}]);

  expect(incomingShare.waitingKey()).toBeTruthy();
});
