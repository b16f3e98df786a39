import {eraseAll, files} from './files';
import {pickers} from './pickers';
import {pictures} from './pictures';
import {sounds} from './sounds';
import type {MediaDevice} from './types';
import {videos} from './videos';

export function createMediaDevice(): MediaDevice {
  return {files, pickers, pictures, sounds, videos, eraseAll};
}
