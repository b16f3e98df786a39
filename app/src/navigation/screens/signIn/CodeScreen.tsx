import type {ReactNode} from 'react';

import {createHttp} from '../../../apis/http';
import {requestSignInCode, verifySignInCode} from '../../../apis/signIn';
import {useRuntime} from '../../../contexts/RuntimeContext';
import type {SignedOutScreenProps} from '../../signedOutStack';
import {CodePage} from './components/CodePage';

export function CodeScreen({route}: SignedOutScreenProps<'Code'>): ReactNode {
  const {resendAfterS, ...request} = route.params;
  const {account, services} = useRuntime();
  const http = createHttp(services.serverUrl);

  async function signIn(code: string): Promise<void> {
    const {deviceName} = services.signIn;
    const {token, ...me} = await verifySignInCode(http, {...request, code, deviceName});
    await account.signIn(token, me);
  }

  return (
    <CodePage
      phoneE164={request.phoneE164}
      resendAfterS={resendAfterS}
      verify={signIn}
      resend={() => requestSignInCode(http, request)}
    />
  );
}
