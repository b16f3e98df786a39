import type {Services} from '@earshot/server/src/services';

import type {DemoCrew} from './company';

export async function seedLocations(_services: Services, _crew: DemoCrew): Promise<void> {}
