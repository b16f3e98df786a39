import type {Services} from '@earshot/server/src/services';

import type {DemoCrew} from './company';

export async function seedCards(_services: Services, _crew: DemoCrew): Promise<void> {}
