import {Op} from 'sequelize';

import {addSource} from '@earshot/server/src/documentSources/manageSources';
import type {Services} from '@earshot/server/src/services';

import {
  STAND_INS_PATH,
  standInAddresses,
  standInSettings,
} from '../documentServers/documentServers';
import type {DemoCrew} from './company';
import {at} from './post';

export async function seedDocumentSources(services: Services, {priya}: DemoCrew): Promise<void> {
  const lastWeek = at(services, '14:30', 6);
  await addSource(lastWeek, priya, standInSettings(services.settings.publicUrl, 'webdav'));
  await addSource(lastWeek, priya, standInSettings(services.settings.publicUrl, 'cmis'));
}

/** The database outlives the dev server, whose host or port may differ at the next start. */
export async function pointSourcesAtStandIns({db}: Services, origin: string): Promise<void> {
  const sources = await db.DocumentSource.findAll({
    where: {address: {[Op.substring]: `${STAND_INS_PATH}/`}},
  });
  await Promise.all(sources.map(source => source.update(standInAddresses(origin, source.kind))));
}
