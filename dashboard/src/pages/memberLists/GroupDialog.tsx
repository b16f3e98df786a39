import {TextInput} from '@mantine/core';
import {schemaResolver, useForm} from '@mantine/form';
import type {ReactElement} from 'react';

import {type BusinessGroup, groupRequest} from '@earshot/protocol';

import {saveGroup} from '../../apis/groups';
import {FormDialog} from '../../components/FormDialog';
import {useChange} from '../../hooks/useChange';
import {MembersField} from './MembersField';

interface Props {
  group?: BusinessGroup;
  onClose: () => void;
}

export function GroupDialog({group, onClose}: Props): ReactElement {
  const form = useForm({
    initialValues: {name: group?.name ?? '', memberIds: group?.memberIds ?? []},
    validate: schemaResolver(groupRequest, {sync: true}),
  });
  const save = useChange({
    send: () => saveGroup(form.values, group?.id),
    done: () => 'Group saved',
  });
  return (
    <FormDialog
      title={group ? `Edit ${group.name}` : 'New group'}
      submitLabel={group ? 'Save' : 'Create group'}
      size="lg"
      isDirty={form.isDirty()}
      isSaving={save.isPending}
      error={save.error}
      onSubmit={form.onSubmit(() => save.mutate(undefined, {onSuccess: onClose}))}
      onClose={onClose}>
      <TextInput label="Group name" dir="auto" data-autofocus {...form.getInputProps('name')} />
      <MembersField {...form.getInputProps('memberIds')} />
    </FormDialog>
  );
}
