import {Button, Stack, TextInput} from '@mantine/core';
import {useForm} from '@mantine/form';
import type {ReactElement} from 'react';

import {nameField} from '@earshot/protocol';

import {changeCompany} from '../../apis/company';
import {CountrySelect} from '../../components/CountrySelect';
import {Failure} from '../../components/Failure';
import {useChange} from '../../hooks/useChange';
import {useMe} from '../../hooks/useMe';
import {ruleOf} from '../../text/formRules';

export function CompanyForm(): ReactElement {
  const {name, country} = useMe().company;
  const form = useForm({initialValues: {name, country}, validate: {name: ruleOf(nameField)}});
  const save = useChange({send: changeCompany, done: () => 'Settings saved'});
  return (
    <form noValidate onSubmit={form.onSubmit(values => save.mutate(values))}>
      <Stack>
        <TextInput
          label="Company name"
          dir="auto"
          description="Shown in the app and in every invitation."
          {...form.getInputProps('name')}
        />
        <CountrySelect
          description="Numbers without a country code are read as this country’s."
          {...form.getInputProps('country')}
        />
        <Failure error={save.error} />
        <Button type="submit" ml="auto" loading={save.isPending}>
          Save
        </Button>
      </Stack>
    </form>
  );
}
