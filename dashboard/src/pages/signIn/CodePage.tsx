import {Anchor, Stack, TextInput} from '@mantine/core';
import {type ReactElement, useState} from 'react';

import {CODE_DIGITS, formatPhoneNumber, toAsciiDigits} from '@earshot/protocol';

import {messageOf} from '../../apis/http';
import {useChange} from '../../hooks/useChange';
import classes from './CodePage.module.css';
import {FirstRunPage} from './FirstRunPage';
import {ResendButton} from './ResendButton';

interface Props {
  phoneE164: string;
  verify: (code: string) => Promise<void>;
  resend: () => Promise<void>;
  onBack: () => void;
}

export function CodePage({phoneE164, verify, resend, onBack}: Props): ReactElement {
  const [code, setCode] = useState('');
  const signIn = useChange({send: verify, onError: () => setCode('')});

  function type(typed: string): void {
    const digits = toAsciiDigits(typed).replace(/\D/g, '').slice(0, CODE_DIGITS);
    setCode(digits);
    if (digits.length === CODE_DIGITS) {
      signIn.mutate(digits);
    }
  }

  return (
    <FirstRunPage
      title="Enter the code"
      description={
        <>
          We texted {CODE_DIGITS} digits to
          <br />
          <b>{formatPhoneNumber(phoneE164)}</b>
        </>
      }
      ground="info"
      footer={
        <Anchor component="button" fw={600} underline="always" onClick={onBack}>
          Use another number
        </Anchor>
      }>
      <Stack>
        <TextInput
          label="Code"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          classNames={{input: classes.digits}}
          readOnly={signIn.isPending}
          loading={signIn.isPending}
          error={signIn.error && messageOf(signIn.error)}
          errorProps={{role: 'alert'}}
          value={code}
          onChange={event => type(event.currentTarget.value)}
        />
        <ResendButton resend={resend} />
      </Stack>
    </FirstRunPage>
  );
}
