import {idField} from '@earshot/protocol';

import {describeCaller} from '../auth/describeCaller';
import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {answerDeletionRequest} from './erase';
import {listDeletionRequests, requestDeletion} from './requests';

export function deletionRequestsFeature(services: Services): Feature {
  return {
    routes({signedIn, admin}) {
      signedIn.post('/me/deletion-request', async (_req, res) => {
        await requestDeletion(services, callerOf(res));
        res.json(await describeCaller(services, callerOf(res)));
      });
      admin.get('/deletion-requests', async (_req, res) => {
        res.json({requests: await listDeletionRequests(services, callerOf(res))});
      });
      admin.post('/deletion-requests/:id/erase', async (req, res) => {
        await answerDeletionRequest(services, callerOf(res), idField.parse(req.params.id));
        res.sendStatus(204);
      });
    },
  };
}
