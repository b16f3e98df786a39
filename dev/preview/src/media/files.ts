import type {Files} from '@earshot/app/src/device/media/types';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** `kept` maps each kept path to a blob's URL, and lasts as long as the tab. */
export function createBrowserFiles(kept: Map<string, string>): Files {
  async function save(uri: string): Promise<void> {
    const [path = ''] = [...kept].find(([, keptUri]) => keptUri === uri) ?? [];
    const download = path.split('/').at(-1);
    Object.assign(document.createElement('a'), {href: uri, download}).click();
  }

  return {
    sizeOf: async uri => (await blobAt(uri)).size,
    find: path => kept.get(path) ?? null,
    async keep(uri, path) {
      const keptUri = URL.createObjectURL(await blobAt(uri));
      kept.set(path, keptUri);
      return keptUri;
    },
    removeFolder(folder) {
      [...kept.keys()].filter(path => path.startsWith(folder)).forEach(path => kept.delete(path));
    },
    discard: uri => URL.revokeObjectURL(uri),
    upload: async (uri, url, {signal}) =>
      fetch(url, {method: 'PUT', body: await blobAt(uri), signal}),
    async download(url, path, {signal}) {
      const response = await fetch(url, {signal});
      if (!response.ok) {
        throw new Error(`The download was answered with ${response.status}`);
      }
      const uri = URL.createObjectURL(await response.blob());
      kept.set(path, uri);
      return uri;
    },
    open: save,
    share: save,
  };
}
