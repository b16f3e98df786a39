import {TextInput} from '@mantine/core';
import {schemaResolver, useForm} from '@mantine/form';
import {upperFirst} from '@mantine/hooks';
import type {ReactElement, ReactNode} from 'react';
import type {ZodType} from 'zod';

import {FormDialog} from '../../components/FormDialog';
import {Loaded} from '../../components/Loaded';
import {useChange} from '../../hooks/useChange';
import {MemberPicker} from './MemberPicker';
import {usePeople} from './usePeople';

interface MemberList {
  name: string;
  memberIds: string[];
}

interface Props {
  kind: 'group' | 'channel';
  /** Left out for a new one. */
  list?: MemberList;
  rules: ZodType;
  send: (list: MemberList) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

export function MemberListDialog({
  kind,
  list,
  rules,
  send,
  onClose,
  children,
}: Props): ReactElement {
  const people = usePeople();
  const form = useForm<MemberList>({
    initialValues: {name: list?.name ?? '', memberIds: list?.memberIds ?? []},
    validate: schemaResolver(rules, {sync: true}),
  });
  const save = useChange({send, done: () => `${upperFirst(kind)} saved`});
  return (
    <FormDialog
      title={list ? `Edit ${list.name}` : `New ${kind}`}
      submitLabel={list ? 'Save' : `Create ${kind}`}
      size="lg"
      isDirty={form.isDirty()}
      isSaving={save.isPending}
      error={save.error}
      onSubmit={form.onSubmit(values => save.mutate(values, {onSuccess: onClose}))}
      onClose={onClose}>
      <TextInput
        label={`${upperFirst(kind)} name`}
        dir="auto"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <Loaded query={people}>
        {everyone => (
          <MemberPicker
            people={everyone}
            memberIds={form.values.memberIds}
            error={form.errors.memberIds}
            onChange={memberIds => form.setFieldValue('memberIds', memberIds)}
          />
        )}
      </Loaded>
      {children}
    </FormDialog>
  );
}
