import {Anchor, TextInput} from '@mantine/core';
import {useForm} from '@mantine/form';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Link} from 'react-router';

import {companyCodeField} from '@earshot/protocol';

import {requestSignInCode, signIn} from '../../apis/session';
import {useLastCompany} from '../../hooks/useLastCompany';
import {phoneE164Of, phoneRule, ruleOf} from '../../text/formRules';
import {CodePage} from './CodePage';
import {FirstRunPage} from './FirstRunPage';
import {SendCodeForm} from './SendCodeForm';

export function SignInPage(): ReactElement {
  const [lastCompany] = useLastCompany();
  const form = useForm({
    initialValues: {companyCode: lastCompany.code, country: lastCompany.country, phone: ''},
    validate: {companyCode: ruleOf(companyCodeField), phone: phoneRule},
  });
  const codeRequest = useMutation({mutationFn: requestSignInCode});
  const submit = form.onSubmit(values =>
    codeRequest.mutate({companyCode: values.companyCode, phoneE164: phoneE164Of(values)}),
  );

  if (codeRequest.isSuccess) {
    const account = codeRequest.variables;
    return (
      <CodePage
        phoneE164={account.phoneE164}
        verify={code => signIn({...account, code})}
        resend={() => requestSignInCode(account)}
        onBack={codeRequest.reset}
      />
    );
  }
  return (
    <FirstRunPage
      title="Sign in"
      description="Manage your people, groups and channels."
      ground="lilac"
      footer={
        <>
          New to Earshot?{' '}
          <Anchor component={Link} to="/start" fw={600} underline="always">
            Start a company for free
          </Anchor>
        </>
      }>
      <SendCodeForm inputProps={form.getInputProps} request={codeRequest} onSubmit={submit}>
        <TextInput
          label="Company ID"
          autoCapitalize="characters"
          spellCheck={false}
          {...form.getInputProps('companyCode')}
        />
      </SendCodeForm>
    </FirstRunPage>
  );
}
