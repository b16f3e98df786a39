import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {formatPhoneNumber} from '@earshot/protocol';

import {declineNewNumber, requestNewNumberCode} from '../../../../apis/account';
import {Button} from '../../../../components/buttons/Button';
import {FieldError} from '../../../../components/input/FieldError';
import {Sheet} from '../../../../components/sheets/Sheet';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {useAction} from '../../../../hooks/useAction';

interface NewNumberSheetProps {
  phoneE164: string;
  onClose(): void;
}

export function NewNumberSheet({phoneE164, onClose}: NewNumberSheetProps): ReactNode {
  const navigation = useNavigation();
  const {http} = useSession();

  const accept = useAction(async () => {
    const {resendAfterS} = await requestNewNumberCode(http);
    onClose();
    navigation.navigate('ConfirmNumber', {phoneE164, resendAfterS});
  });

  const decline = useAction(async () => {
    await declineNewNumber(http);
    onClose();
  });

  return (
    <Sheet title="Is this your new number?" onClose={onClose}>
      <Text variant="pageTitle">{formatPhoneNumber(phoneE164)}</Text>
      <Text color="slate">
        Your administrator entered it. Whoever has this number can sign in as you and read your
        chats, so confirm it only if the code arrives on your own phone.
      </Text>
      <FieldError message={accept.error ?? decline.error} />
      <Button label="Send a code to it" busy={accept.isBusy} onPress={() => accept.run()} />
      <Button
        label="This is not my number"
        look="danger"
        busy={decline.isBusy}
        onPress={() => decline.run()}
      />
      <Button label="Not now" look="plain" onPress={onClose} />
    </Sheet>
  );
}
