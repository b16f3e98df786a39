import {
  channelChange,
  channelTarget,
  idField,
  newChannel,
  transmissionsQuery,
} from '@earshot/protocol';

import type {Routers} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {listListeners} from './audiences';
import {listHearings} from './hearings';
import {listHistory, readRecording} from './history';
import {listChannels} from './listChannels';
import {changeChannel, createChannel, deleteChannel, listManagedChannels} from './managedChannels';
import {openChannel} from './openChannel';

export function addMemberRoutes(services: Services, {signedIn}: Routers): void {
  signedIn.get('/channels', async (_req, res) => {
    res.json({channels: await listChannels(services, callerOf(res))});
  });
  signedIn.post('/channels', async (req, res) => {
    res.json({channel: await openChannel(services, callerOf(res), channelTarget.parse(req.body))});
  });
  signedIn.get('/channels/:id/listeners', async (req, res) => {
    const id = idField.parse(req.params.id);
    res.json({listenerIds: await listListeners(services, callerOf(res), id)});
  });
  signedIn.get('/channels/:id/transmissions', async (req, res) => {
    const {before} = transmissionsQuery.parse(req.query);
    res.json(await listHistory(services, callerOf(res), idField.parse(req.params.id), before));
  });
  signedIn.get('/transmissions/:id/recording', async (req, res) => {
    res.send(await readRecording(services, callerOf(res), idField.parse(req.params.id)));
  });
  signedIn.get('/transmissions/:id/hearings', async (req, res) => {
    res.json({hearings: await listHearings(services, callerOf(res), idField.parse(req.params.id))});
  });
}

export function addAdminRoutes(services: Services, {admin}: Routers): void {
  admin.get('/channels', async (_req, res) => {
    res.json({channels: await listManagedChannels(services, callerOf(res))});
  });
  admin.post('/channels', async (req, res) => {
    const channel = await createChannel(services, callerOf(res), newChannel.parse(req.body));
    res.json({channel});
  });
  admin.patch('/channels/:id', async (req, res) => {
    const id = idField.parse(req.params.id);
    const change = channelChange.parse(req.body);
    res.json({channel: await changeChannel(services, callerOf(res), id, change)});
  });
  admin.delete('/channels/:id', async (req, res) => {
    await deleteChannel(services, callerOf(res), idField.parse(req.params.id));
    res.status(204).end();
  });
}
