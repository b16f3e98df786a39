import {File, Paths} from 'expo-file-system';

import {eraseAll, files} from './files';

jest.mock('expo-intent-launcher', () => ({}));

const PATH = 'message/content/Отчёт 1.pdf';

function fileIn(folder: string): File {
  const file = new File(Paths.cache, folder, 'picked.pdf');
  file.create({intermediates: true, overwrite: true});
  file.write('the plan');
  return file;
}

afterEach(eraseAll);

it('finds a kept file after its working copy has gone', async () => {
  const picked = fileIn('DocumentPicker');
  await files.keep(picked.uri, PATH);

  files.discard(picked.uri);

  expect(picked.exists).toBe(false);
  expect(await new File(files.find(PATH)!).text()).toBe('the plan');
});

it('leaves alone a file that another app shared in', async () => {
  const shared = fileIn('expo-sharing');

  files.discard(shared.uri);
  await eraseAll();

  expect(shared.exists).toBe(true);
});

it('removes a download with its message’s folder', async () => {
  const uri = await files.download('https://earshot.test/files/1', PATH, {});

  files.removeFolder('message');

  expect(new File(uri).exists).toBe(false);
});

it('does not take half a download for the file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    (destination as File).write('the p');
    throw new Error('The link broke');
  });

  await expect(files.download('https://earshot.test/files/1', PATH, {})).rejects.toThrow('broke');

  expect(files.find(PATH)).toBeNull();
});
