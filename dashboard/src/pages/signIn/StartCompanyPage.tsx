import {Anchor, TextInput} from '@mantine/core';
import {useForm} from '@mantine/form';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Link} from 'react-router';

import {nameField} from '@earshot/protocol';

import {requestSignUpCode, signUp} from '../../apis/session';
import {browserCountry} from '../../text/countries';
import {phoneE164Of, phoneRule, ruleOf} from '../../text/formRules';
import {CodePage} from './CodePage';
import {FirstRunPage} from './FirstRunPage';
import {SendCodeForm} from './SendCodeForm';

export function StartCompanyPage(): ReactElement {
  const form = useForm({
    initialValues: {name: '', adminName: '', country: browserCountry(), phone: ''},
    validate: {name: ruleOf(nameField), adminName: ruleOf(nameField), phone: phoneRule},
  });
  const codeRequest = useMutation({mutationFn: requestSignUpCode});

  if (codeRequest.isSuccess) {
    const phoneE164 = codeRequest.variables;
    const {name, adminName, country} = form.values;
    return (
      <CodePage
        phoneE164={phoneE164}
        verify={code => signUp({name, adminName, country, phoneE164, code})}
        resend={() => requestSignUpCode(phoneE164)}
        onBack={codeRequest.reset}
      />
    );
  }
  return (
    <FirstRunPage
      title="Start a company"
      description="Chat, calls and walkie-talkie for your field staff. Every feature is free."
      ground="waiting"
      footer={
        <>
          Already on Earshot?{' '}
          <Anchor component={Link} to="/" fw={600} underline="always">
            Sign in
          </Anchor>
        </>
      }>
      <SendCodeForm
        inputProps={form.getInputProps}
        request={codeRequest}
        onSubmit={form.onSubmit(values => codeRequest.mutate(phoneE164Of(values)))}>
        <TextInput
          label="Company name"
          dir="auto"
          autoComplete="organization"
          {...form.getInputProps('name')}
        />
        <TextInput
          label="Your name"
          dir="auto"
          autoComplete="name"
          {...form.getInputProps('adminName')}
        />
      </SendCodeForm>
    </FirstRunPage>
  );
}
