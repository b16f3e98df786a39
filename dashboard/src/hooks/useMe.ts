import {createContext, use} from 'react';

import type {Me} from '@earshot/protocol';

export const MeContext = createContext<Me | null>(null);

/** The signed-in administrator and their company. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) {
    throw new Error('useMe is only for pages behind the sign-in');
  }
  return me;
}
