import {Text} from '@mantine/core';
import {modals} from '@mantine/modals';

interface Question {
  title: string;
  consequence: string;
  action: string;
  onConfirm: () => void;
}

/** Only for what cannot be undone. */
export function askToConfirm({title, consequence, action, onConfirm}: Question): void {
  modals.openConfirmModal({
    title,
    children: <Text>{consequence}</Text>,
    labels: {confirm: action, cancel: 'Cancel'},
    confirmProps: {variant: 'filled', color: 'danger'},
    groupProps: {gap: 8, mt: 'lg'},
    onConfirm,
  });
}
