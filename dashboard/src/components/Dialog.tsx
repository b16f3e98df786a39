import {Modal, type ModalProps} from '@mantine/core';
import {type ReactElement, useEffect, useState} from 'react';

/** Open for as long as it is mounted. Afterwards the keyboard is back on whatever opened it. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactElement {
  const [opener] = useState(document.activeElement);
  useEffect(() => {
    return () => {
      if (opener instanceof HTMLElement) {
        opener.focus();
      }
    };
  }, [opener]);
  return <Modal opened {...props} />;
}
