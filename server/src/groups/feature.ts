import {groupChanges, groupRequest, idField} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {listGroups} from './access';
import {changeGroup, createGroup, deleteGroup} from './manageGroups';

export function groupsFeature(services: Services): Feature {
  return {
    routes({admin}) {
      admin.get('/groups', async (_req, res) => {
        res.json({groups: await listGroups(services, callerOf(res))});
      });
      admin.post('/groups', async (req, res) => {
        const request = groupRequest.parse(req.body);
        res.json({group: await createGroup(services, callerOf(res), request)});
      });
      admin.patch('/groups/:id', async (req, res) => {
        const id = idField.parse(req.params.id);
        const changes = groupChanges.parse(req.body);
        res.json({group: await changeGroup(services, callerOf(res), id, changes)});
      });
      admin.delete('/groups/:id', async (req, res) => {
        await deleteGroup(services, callerOf(res), idField.parse(req.params.id));
        res.sendStatus(204);
      });
    },
  };
}
