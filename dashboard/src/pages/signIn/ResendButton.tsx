import {Button} from '@mantine/core';
import {useInterval} from '@mantine/hooks';
import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';

import {CODE_RESEND_WAIT_MS, SECOND_MS} from '@earshot/protocol';

import {Failure} from '../../components/Failure';

interface Props {
  resend: () => Promise<void>;
}

export function ResendButton({resend}: Props): ReactElement {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  useInterval(() => setNow(Date.now()), SECOND_MS, {autoInvoke: true});
  const request = useMutation({mutationFn: resend, onSuccess: () => setSentAt(Date.now())});
  const waitedMs = Math.max(0, now - sentAt);
  const secondsLeft = Math.ceil((CODE_RESEND_WAIT_MS - waitedMs) / SECOND_MS);
  return (
    <>
      <Failure error={request.error} />
      <Button
        variant="default"
        disabled={secondsLeft > 0}
        c={secondsLeft > 0 ? 'dimmed' : undefined}
        loading={request.isPending}
        onClick={() => request.mutate()}>
        {secondsLeft > 0 ? `Resend code in ${secondsLeft} s` : 'Resend code'}
      </Button>
    </>
  );
}
