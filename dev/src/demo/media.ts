import type {Services} from '@earshot/server/src/services';

import type {DemoCrew} from './company';

export async function seedMedia(_services: Services, _crew: DemoCrew): Promise<void> {}
