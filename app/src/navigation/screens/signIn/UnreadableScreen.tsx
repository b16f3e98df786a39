import {type ReactNode, useState} from 'react';

import {Button} from '../../../components/buttons/Button';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useRuntime} from '../../../contexts/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {FirstRunPage} from './components/FirstRunPage';
import {Halo} from './components/Halo';

/** The fault may pass, and the database may hold unsent messages, so erasing it is a choice. */
export function UnreadableScreen(): ReactNode {
  const {account} = useRuntime();
  const retry = useAction(() => account.restore());
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <FirstRunPage
        ground="creamGround"
        picture={<Halo icon="file-tray-full" />}
        title="Earshot could not open your messages"
        explanation="Check that your phone has free space, then try again."
        footer={
          <>
            <Button label="Try again" busy={retry.isBusy} onPress={() => retry.run()} />
            <Button label="Start afresh" look="plain" onPress={() => setIsConfirming(true)} />
          </>
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title="Start afresh?"
          message="You will sign in again, and your chats will come back. Messages that were not sent yet will be lost."
          confirmLabel="Erase and sign out"
          onConfirm={() => account.signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
