import {Switch, TextInput} from '@mantine/core';
import {schemaResolver, useForm} from '@mantine/form';
import type {ReactElement} from 'react';

import {type PttChannel, newChannel} from '@earshot/protocol';

import {saveChannel} from '../../apis/channels';
import {FormDialog} from '../../components/FormDialog';
import {useChange} from '../../hooks/useChange';
import {MembersField} from './MembersField';

interface Props {
  channel?: PttChannel;
  onClose: () => void;
}

export function ChannelDialog({channel, onClose}: Props): ReactElement {
  const form = useForm({
    initialValues: {
      name: channel?.name ?? '',
      memberIds: channel?.memberIds ?? [],
      keepsHistory: channel?.keepsHistory ?? true,
    },
    validate: schemaResolver(newChannel, {sync: true}),
  });
  const save = useChange({
    send: () => saveChannel(form.values, channel?.id),
    done: () => 'Channel saved',
  });
  return (
    <FormDialog
      title={channel ? `Edit ${channel.name}` : 'New channel'}
      submitLabel={channel ? 'Save' : 'Create channel'}
      size="lg"
      isDirty={form.isDirty()}
      isSaving={save.isPending}
      error={save.error}
      onSubmit={form.onSubmit(() => save.mutate(undefined, {onSuccess: onClose}))}
      onClose={onClose}>
      <TextInput label="Channel name" dir="auto" data-autofocus {...form.getInputProps('name')} />
      <MembersField {...form.getInputProps('memberIds')} />
      <Switch
        size="md"
        label="Keep history"
        description="Members can replay the last 24 hours. Turning this off erases what is kept."
        {...form.getInputProps('keepsHistory', {type: 'checkbox'})}
      />
    </FormDialog>
  );
}
