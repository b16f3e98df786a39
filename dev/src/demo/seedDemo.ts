import type {Services} from '@earshot/server/src/services';

import {seedCalls} from './calls';
import {seedCards} from './cards';
import {seedChannels} from './channels';
import {seedChats} from './chats';
import {addDemoCompany} from './company';
import {seedDocumentSources} from './documentSources';
import {seedLocations} from './locations';
import {seedMedia} from './media';
import {settleChats} from './settleChats';
import {seedStaffHistory} from './staffHistory';

const SEEDS = [
  seedChats,
  seedMedia,
  seedCards,
  seedCalls,
  seedChannels,
  seedLocations,
  seedDocumentSources,
  seedStaffHistory,
  settleChats,
];

/** Adds the demo company with a working day's traffic, unless it is there already. */
export async function seedDemo(services: Services): Promise<void> {
  const crew = await addDemoCompany(services);
  if (!crew) {
    return;
  }
  for (const seed of SEEDS) {
    await seed(services, crew);
  }
}
