import {
  addMembersRequest,
  conversationChanges,
  idField,
  newConversationRequest,
} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {addMembers, changeConversation, leaveConversation} from './changeConversation';
import {startConversation} from './startConversation';

export function conversationsFeature(services: Services): Feature {
  return {
    routes({signedIn}) {
      signedIn.post('/conversations', async (req, res) => {
        const request = newConversationRequest.parse(req.body);
        res.json({conversation: await startConversation(services, callerOf(res), request)});
      });
      signedIn.patch('/conversations/:id', async (req, res) => {
        const id = idField.parse(req.params.id);
        const changes = conversationChanges.parse(req.body);
        res.json({conversation: await changeConversation(services, callerOf(res), id, changes)});
      });
      signedIn.post('/conversations/:id/members', async (req, res) => {
        const id = idField.parse(req.params.id);
        const {memberIds} = addMembersRequest.parse(req.body);
        res.json({conversation: await addMembers(services, callerOf(res), id, memberIds)});
      });
      signedIn.post('/conversations/:id/leave', async (req, res) => {
        await leaveConversation(services, callerOf(res), idField.parse(req.params.id));
        res.sendStatus(204);
      });
    },
  };
}
