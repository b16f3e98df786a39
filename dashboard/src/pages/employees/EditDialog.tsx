import type {ReactElement} from 'react';

import {type AdminEmployee, formatPhoneNumber} from '@earshot/protocol';

import {changeEmployee} from '../../apis/employees';
import {FormDialog} from '../../components/FormDialog';
import {useChange} from '../../hooks/useChange';
import {EmployeeFields} from './EmployeeFields';
import {type EmployeeValues, useEmployeeForm} from './useEmployeeForm';

interface Props {
  employee: AdminEmployee;
  onClose: () => void;
}

function phoneNoteFor({status, phoneE164, pendingPhoneE164}: AdminEmployee): string {
  if (pendingPhoneE164) {
    return `They have not confirmed this number yet. To call the change off, enter ${formatPhoneNumber(phoneE164)} again.`;
  }
  return status === 'invited'
    ? 'A corrected number gets a new invitation.'
    : 'A new number takes effect when they confirm it on a phone that is signed in.';
}

export function EditDialog({employee, onClose}: Props): ReactElement {
  const form = useEmployeeForm(employee);
  const save = useChange({
    send: ({phone, ...details}: EmployeeValues) =>
      changeEmployee(employee.id, form.isDirty('phone') ? {...details, phone} : details),
    done: () => 'Changes saved',
  });
  return (
    <FormDialog
      title={`Edit ${employee.fullName}`}
      submitLabel="Save"
      isDirty={form.isDirty()}
      isSaving={save.isPending}
      error={save.error}
      onSubmit={form.onSubmit(values => save.mutate(values, {onSuccess: onClose}))}
      onClose={onClose}>
      <EmployeeFields form={form} phoneNote={phoneNoteFor(employee)} />
    </FormDialog>
  );
}
