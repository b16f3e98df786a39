import type {ReactNode} from 'react';

import {confirmNewNumber, requestNewNumberCode} from '../../../apis/account';
import {useSession} from '../../../contexts/SessionContext';
import type {ScreenProps} from '../../signedInStack';
import {CodePage} from '../signIn/components/CodePage';

export function ConfirmNumberScreen({navigation, route}: ScreenProps<'ConfirmNumber'>): ReactNode {
  const {http, services} = useSession();

  async function confirm(code: string): Promise<void> {
    await confirmNewNumber(http, code);
    services.toast.show('Your number has been changed');
    navigation.goBack();
  }

  return <CodePage {...route.params} verify={confirm} resend={() => requestNewNumberCode(http)} />;
}
