import type {ReactNode} from 'react';

import {removeProfilePhoto} from '../../../../apis/attachments';
import {FieldError} from '../../../../components/input/FieldError';
import {Choice} from '../../../../components/sheets/Choice';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useSession} from '../../../../contexts/SessionContext';
import {useAction} from '../../../../hooks/useAction';
import {chooseProfilePhoto} from '../../../../media/profilePhoto';
import {selectEmployee} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';

interface ProfilePhotoSheetProps {
  onClose(): void;
}

export function ProfilePhotoSheet({onClose}: ProfilePhotoSheetProps): ReactNode {
  const session = useSession();
  const me = useAppSelector(state => selectEmployee(state, session.employeeId));
  const {run, isBusy, error} = useAction((change: Promise<void>) => change.then(onClose));
  return (
    <Sheet title={isBusy ? 'Saving…' : 'Profile photo'} onClose={onClose}>
      <Choice
        title="Take a photo"
        icon="camera"
        tone="accent"
        disabled={isBusy}
        onPress={() => run(chooseProfilePhoto(session, 'camera'))}
      />
      <Choice
        title="Choose from library"
        icon="images"
        tone="indigo"
        disabled={isBusy}
        onPress={() => run(chooseProfilePhoto(session, 'library'))}
      />
      {me?.photoKey && (
        <Choice
          title="Remove photo"
          icon="trash"
          tone="danger"
          disabled={isBusy}
          onPress={() => run(removeProfilePhoto(session.http))}
        />
      )}
      <FieldError message={error} />
    </Sheet>
  );
}
