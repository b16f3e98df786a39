import {z} from 'zod';

import {idField} from './fields';

const inCall = z.object({callId: idField});

export const callClientEvents = {
  'call.invite': z.object({callId: idField, calleeId: idField}),
  'call.accept': inCall,
  'call.decline': inCall,
  'call.end': inCall,
};

export interface CallServerEvents {
  'call.incoming': {callId: string; callerId: string};
}
