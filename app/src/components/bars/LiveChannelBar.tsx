import type {ReactNode} from 'react';

export function LiveChannelBar(): ReactNode {
  return null;
}
