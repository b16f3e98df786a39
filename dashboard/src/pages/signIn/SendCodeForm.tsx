import {Button, Stack, TextInput} from '@mantine/core';
import type {GetInputPropsReturnType} from '@mantine/form';
import type {ComponentProps, ReactElement, ReactNode} from 'react';

import {CountrySelect} from '../../components/CountrySelect';
import {Failure} from '../../components/Failure';

interface Props {
  inputProps: (field: 'country' | 'phone') => GetInputPropsReturnType;
  request: {isPending: boolean; error: Error | null};
  onSubmit: ComponentProps<'form'>['onSubmit'];
  /** The fields that come before the number. */
  children: ReactNode;
}

export function SendCodeForm({inputProps, request, onSubmit, children}: Props): ReactElement {
  return (
    <form noValidate onSubmit={onSubmit}>
      <Stack>
        {children}
        <CountrySelect {...inputProps('country')} />
        <TextInput label="Mobile number" type="tel" autoComplete="tel" {...inputProps('phone')} />
        <Failure error={request.error} />
        <Button type="submit" mt={4} loading={request.isPending}>
          Send code
        </Button>
      </Stack>
    </form>
  );
}
