import {Group, NativeSelect, SimpleGrid, TextInput} from '@mantine/core';
import {schemaResolver, useForm} from '@mantine/form';
import type {ReactElement} from 'react';

import {type AdminDocumentSource, type SourceSettings, sourceSettings} from '@earshot/protocol';

import {saveSource} from '../../apis/documentSources';
import {FormDialog} from '../../components/FormDialog';
import {useChange} from '../../hooks/useChange';
import {KINDS} from './kinds';

const BLANK: SourceSettings = {
  name: '',
  kind: 'webdav',
  address: '',
  authorizationUrl: '',
  tokenUrl: '',
  clientId: '',
  clientSecret: '',
  scope: '',
};
const KIND_OPTIONS = Object.entries(KINDS).map(([value, {label}]) => ({value, label}));

interface Props {
  /** Left out for a new one. */
  source?: AdminDocumentSource;
  onClose: () => void;
}

export function SourceDialog({source, onClose}: Props): ReactElement {
  const form = useForm<SourceSettings>({
    initialValues: {...BLANK, ...source},
    validate: schemaResolver(sourceSettings, {sync: true}),
  });
  const save = useChange({
    send: (settings: SourceSettings) => saveSource(settings, source?.id),
    done: () => 'Source saved',
  });
  const {examples} = KINDS[form.values.kind];
  return (
    <FormDialog
      title={source ? `Edit ${source.name}` : 'New source'}
      submitLabel={source ? 'Save' : 'Add source'}
      size="lg"
      isDirty={form.isDirty()}
      isSaving={save.isPending}
      error={save.error}
      onSubmit={form.onSubmit(values => save.mutate(values, {onSuccess: onClose}))}
      onClose={onClose}>
      <Group align="start">
        <TextInput
          label="Name"
          flex="1 1 180px"
          dir="auto"
          data-autofocus
          {...form.getInputProps('name')}
        />
        <NativeSelect
          label="Kind"
          flex="1 1 300px"
          data={KIND_OPTIONS}
          {...form.getInputProps('kind')}
        />
      </Group>
      <TextInput
        label="Address"
        type="url"
        description={
          source &&
          'Changing anything but the name or the secret signs everyone out of this source.'
        }
        placeholder={examples.address}
        {...form.getInputProps('address')}
      />
      <TextInput
        label="Authorization address"
        type="url"
        placeholder={examples.authorizationUrl}
        {...form.getInputProps('authorizationUrl')}
      />
      <TextInput
        label="Token address"
        type="url"
        placeholder={examples.tokenUrl}
        {...form.getInputProps('tokenUrl')}
      />
      <SimpleGrid cols={{base: 1, sm: 2}}>
        <TextInput label="Client ID" autoComplete="off" {...form.getInputProps('clientId')} />
        <TextInput
          label="Client secret"
          type="password"
          autoComplete="new-password"
          placeholder={
            source?.hasClientSecret ? 'Saved. Leave blank to keep it' : 'If the client has one'
          }
          {...form.getInputProps('clientSecret')}
        />
      </SimpleGrid>
      <TextInput label="Scope (optional)" {...form.getInputProps('scope')} />
    </FormDialog>
  );
}
