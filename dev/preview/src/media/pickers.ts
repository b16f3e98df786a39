import type {PickedFile, Pickers} from '@earshot/app/src/device/media/types';
import {UNKNOWN_MIME} from '@earshot/protocol';

async function pick(accept: string, multiple = false): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept, multiple});
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Array.from(input.files ?? [], file => ({
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mime: file.type || UNKNOWN_MIME,
  }));
}

export const pickers: Pickers = {
  library: () => pick('image/*,video/*', true),
  camera: kind => pick(kind === 'video' ? 'video/*' : 'image/*'),
  portrait: () => pick('image/*'),
  files: mimePattern => pick(mimePattern, true),
};
