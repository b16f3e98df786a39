import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll} from 'vitest';

import {createDiskFileStore} from './diskFileStore';
import {itIsAFileStore} from './testing/fileStoreContract';

const folder = await mkdtemp(path.join(tmpdir(), 'earshot-files-'));
afterAll(() => rm(folder, {recursive: true}));

itIsAFileStore(createDiskFileStore(folder));
