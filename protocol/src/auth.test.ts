import {describe, expect, it} from 'vitest';

import {companyCodeField, signInCodeRequest, smsCodeField} from './auth';

describe('a company ID', () => {
  it.each([
    'harbor24',
    ' Harbor 24\n',
    'HARBOR-24',
    'ＨＡＲＢＯＲ２４',
    'harbor٢٤',
    '\u200Eharbor24',
  ])('typed as %j reads as HARBOR24', typed => {
    expect(companyCodeField.parse(typed)).toBe('HARBOR24');
  });

  it.each(['', 'HARB2', 'HARBOR2400000', 'HARBOR_24', 'ГАВАНЬ24', 24])(
    'typed as %j is told what an ID looks like',
    typed => {
      expect(companyCodeField.safeParse(typed).error?.issues[0]?.message).toContain('6 to 12');
    },
  );
});

describe('a code', () => {
  it.each(['012345', '012 345', '012-345', '٠١٢٣٤٥', '०१२३४५', '０１２３４５'])(
    'typed as %j reads as 012345',
    typed => {
      expect(smsCodeField.parse(typed)).toBe('012345');
    },
  );

  it.each(['12345', '1234567', '12345a'])('typed as %j is refused', typed => {
    expect(smsCodeField.safeParse(typed).success).toBe(false);
  });
});

describe('the number at sign-in', () => {
  const read = (phoneE164: string) =>
    signInCodeRequest.safeParse({companyCode: 'HARBOR24', phoneE164});

  it('has one spelling, so that a lock cannot be dodged with another', () => {
    expect(read('+4407400123456').data?.phoneE164).toBe('+447400123456');
  });

  it('is refused in plain words when it is blank', () => {
    expect(read('').error?.issues[0]?.message).toBe('Enter a mobile number with its country code');
  });
});
