import {historyQuery, idField} from '@earshot/protocol';

import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {historyPage} from './access';
import {deleteMessage} from './erase';
import {SendQueue} from './sendQueue';

export function messagesFeature(services: Services): Feature {
  const queue = new SendQueue(services);
  return {
    routes({signedIn}) {
      signedIn.get('/conversations/:id/messages', async (req, res) => {
        const id = idField.parse(req.params.id);
        const {before} = historyQuery.parse(req.query);
        res.json(await historyPage(services, callerOf(res), id, before || undefined));
      });
    },
    events: {
      'message.send': (connection, draft) => queue.add(connection, draft),
      async 'message.delete'(connection, {id}) {
        await queue.allAnswered(connection);
        await deleteMessage(services, connection.caller, id);
      },
    },
  };
}
