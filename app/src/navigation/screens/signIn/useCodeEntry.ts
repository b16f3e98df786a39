import {useState} from 'react';

import {CODE_DIGITS, type CodeSent, SECOND_MS} from '@earshot/protocol';

import {failureOf} from '../../../apis/failure';
import {useServices} from '../../../contexts/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {useCountdown} from './useCountdown';

export interface CodeExchange extends CodeSent {
  verify(code: string): Promise<void>;
  resend(): Promise<CodeSent>;
}

interface CodeEntry {
  digits: string;
  problem: string | null;
  isBusy: boolean;
  resendInMs: number;
  unlockInMs: number;
  /** Sends the code once it is whole. */
  change(digits: string): void;
  resend(): Promise<void>;
}

export function useCodeEntry(exchange: CodeExchange): CodeEntry {
  const {haptics, toast} = useServices();
  const [resendInMs, startResendWait] = useCountdown(exchange.resendAfterS * SECOND_MS);
  const [unlockInMs, startLock] = useCountdown(0);
  const [problem, setProblem] = useState<string | null>(null);
  const [digits, setDigits] = useState('');

  /** A code that the server never judged stays in its boxes, to be sent again. */
  function showFailure(error: unknown): void {
    const {code, message, retryAfterS} = failureOf(error);
    haptics.play('error');
    if (code === 'locked') {
      startLock(Number(retryAfterS) * SECOND_MS);
    } else {
      setProblem(message);
    }
    if (code === 'locked' || code === 'wrong_code' || code === 'code_expired') {
      setDigits('');
    }
  }

  const check = useAction(async (code: string) => {
    setProblem(null);
    await exchange.verify(code).catch(showFailure);
  });

  const resend = useAction(async () => {
    setProblem(null);
    await exchange.resend().then(({resendAfterS}) => {
      setDigits('');
      startResendWait(resendAfterS * SECOND_MS);
      toast.show('Code sent');
    }, showFailure);
  });

  function change(code: string): void {
    if (check.isBusy) {
      return;
    }
    setDigits(code);
    if (code.length === CODE_DIGITS) {
      void check.run(code);
    }
  }

  return {
    digits,
    problem: unlockInMs > 0 ? 'Too many wrong codes' : problem,
    isBusy: check.isBusy || resend.isBusy,
    resendInMs,
    unlockInMs,
    change,
    resend: resend.run,
  };
}
