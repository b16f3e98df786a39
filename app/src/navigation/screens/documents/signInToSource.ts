import {SOURCE_RETURN_URL} from '@earshot/protocol';

import {finishSourceSignIn, startSourceSignIn} from '../../../apis/documentSources';
import type {Session} from '../../../session/openSession';

/** Returns false if the person closed the browser sheet, or declined in it. */
export async function signInToSource(
  {http, services}: Session,
  sourceId: string,
): Promise<boolean> {
  const url = await startSourceSignIn(http, sourceId);
  const returnedUrl = await services.browserSheet.signIn(url, SOURCE_RETURN_URL);
  return returnedUrl !== null && finishSourceSignIn(http, sourceId, returnedUrl);
}
