import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';

import type {Position} from '@earshot/protocol';

import {Button} from '../../../../components/buttons/Button';
import {FieldError} from '../../../../components/input/FieldError';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useSession} from '../../../../contexts/SessionContext';
import {useAction} from '../../../../hooks/useAction';
import {findPosition} from '../../../../location/findPosition';
import {ensurePermission} from '../../../../permissions/ensurePermission';
import {PositionPreview} from './PositionPreview';

interface SendLocationSheetProps {
  conversationId: string;
  onClose(): void;
}

/** Shows where the phone thinks it is, so that a poor position is seen before it is sent. */
export function SendLocationSheet({conversationId, onClose}: SendLocationSheetProps): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const [position, setPosition] = useState<Position | null>(null);

  const find = useAction(async () => {
    if (await ensurePermission(session, 'location')) {
      setPosition(await findPosition(session.services));
    } else {
      onClose();
    }
  });
  const send = useAction(async (payload: Position) => {
    await session.messenger.send({conversationId, kind: 'location', payload});
    onClose();
  });

  const findOnOpening = useEffectEvent(find.run);
  useEffect(() => void findOnOpening(), []);

  return (
    <Sheet title="Location" onClose={onClose}>
      {!find.error && <PositionPreview position={position} />}
      <FieldError message={find.error ?? send.error} />
      {find.error ? (
        <Button label="Try again" onPress={() => find.run()} />
      ) : (
        <Button
          label="Send this location"
          disabled={!position}
          busy={send.isBusy}
          onPress={() => position && send.run(position)}
        />
      )}
      <Button
        label="Share live on the map"
        look="plain"
        onPress={() => navigation.navigate('Tabs', {screen: 'Map'}, {pop: true})}
      />
    </Sheet>
  );
}
