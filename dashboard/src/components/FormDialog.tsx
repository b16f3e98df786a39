import {Button, Group, Stack} from '@mantine/core';
import type {ComponentProps, ReactElement, ReactNode} from 'react';

import {Dialog} from './Dialog';
import {Failure} from './Failure';
import classes from './FormDialog.module.css';

interface Props {
  title: string;
  submitLabel: string;
  size?: 'md' | 'lg';
  /** Once something is typed, a stray click or Escape no longer closes the dialog. */
  isDirty: boolean;
  isSaving: boolean;
  error: Error | null;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({
  title,
  submitLabel,
  size,
  isDirty,
  isSaving,
  error,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  return (
    <Dialog
      title={title}
      size={size}
      closeOnClickOutside={!isDirty}
      closeOnEscape={!isDirty}
      onClose={onClose}>
      <form noValidate onSubmit={onSubmit}>
        <Stack>
          {children}
          <Stack className={classes.footer}>
            <Failure error={error} />
            <Group justify="end" gap={8}>
              <Button variant="default" onClick={onClose}>
                Cancel
              </Button>
              <Button type="submit" loading={isSaving}>
                {submitLabel}
              </Button>
            </Group>
          </Stack>
        </Stack>
      </form>
    </Dialog>
  );
}
