import {Alert, Button, Group} from '@mantine/core';
import type {ReactElement} from 'react';

import type {NewEmployee} from '@earshot/protocol';

import {deactivatedOwnerOf, inviteEmployee, reactivateEmployee} from '../../apis/employees';
import {messageOf} from '../../apis/http';
import {FormDialog} from '../../components/FormDialog';
import {useChange} from '../../hooks/useChange';
import {useMe} from '../../hooks/useMe';
import {countryName} from '../../text/countries';
import {EmployeeFields} from './EmployeeFields';
import {useEmployeeForm} from './useEmployeeForm';

interface Props {
  onClose: () => void;
}

export function InviteDialog({onClose}: Props): ReactElement {
  const {company} = useMe();
  const form = useEmployeeForm();
  const invite = useChange({send: inviteEmployee, done: ({fullName}) => `${fullName} is invited`});
  const reactivate = useChange({
    send: reactivateEmployee,
    done: ({fullName}) => `${fullName} can sign in again`,
  });
  const send = (person: NewEmployee): void => invite.mutate(person, {onSuccess: onClose});
  const refusal = invite.variables?.phone === form.values.phone ? invite.error : null;
  const deactivatedId = deactivatedOwnerOf(refusal);
  return (
    <FormDialog
      title="Invite employee"
      submitLabel="Send invitation"
      isDirty={form.isDirty()}
      isSaving={invite.isPending}
      error={deactivatedId ? reactivate.error : refusal}
      onSubmit={form.onSubmit(send)}
      onClose={onClose}>
      <EmployeeFields
        form={form}
        phoneNote={`A number without a country code is read as ${countryName(company.country)}.`}
      />
      {deactivatedId && (
        <Alert color="waiting">
          {messageOf(invite.error)}
          <Group gap={8} my="xs">
            <Button
              variant="default"
              loading={reactivate.isPending}
              onClick={() => reactivate.mutate(deactivatedId, {onSuccess: onClose})}>
              Reactivate
            </Button>
            <Button
              variant="default"
              onClick={() => send({...form.values, replacesDeactivated: true})}>
              It is a new person
            </Button>
          </Group>
          A new person starts with no history, and the old account is closed for good.
        </Alert>
      )}
    </FormDialog>
  );
}
