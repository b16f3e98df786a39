import type {ReactNode} from 'react';

import {useAction} from '../../hooks/useAction';
import {Button} from '../buttons/Button';
import {FieldError} from '../input/FieldError';
import {Text} from '../text/Text';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows why if it rejects. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** For what cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="slate">{message}</Text>
      <FieldError message={confirm.error} />
      <Button
        label={confirmLabel}
        look="danger"
        busy={confirm.isBusy}
        onPress={() => confirm.run()}
      />
      <Button label="Cancel" look="plain" onPress={onClose} />
    </Sheet>
  );
}
