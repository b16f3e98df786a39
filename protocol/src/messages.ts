import {z} from 'zod';

import {idField} from './fields';

export const messageClientEvents = {
  'message.delete': z.object({id: idField}),
};

export interface MessageServerEvents {
  'message.deleted': {id: string};
}
