import type {MediaDevice} from '@earshot/app/src/device/media/types';

import {createBrowserFiles} from './files';
import {pickers} from './pickers';
import {pictures, videos} from './pictures';
import {sounds} from './sounds';

export function createBrowserMedia(): MediaDevice {
  const kept = new Map<string, string>();
  const files = createBrowserFiles(kept);
  return {files, pickers, pictures, sounds, videos, eraseAll: async () => kept.clear()};
}
