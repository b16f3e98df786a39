import type {SessionCore} from '../session/sessionCore';

export type Messenger = object;

export async function startMessenger(_core: SessionCore, _media: object): Promise<Messenger> {
  return {};
}
