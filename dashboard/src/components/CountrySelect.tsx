import {NativeSelect, type NativeSelectProps} from '@mantine/core';
import type {ReactElement} from 'react';

import {COUNTRY_OPTIONS} from '../text/countries';

export function CountrySelect(props: NativeSelectProps): ReactElement {
  return <NativeSelect label="Country" data={COUNTRY_OPTIONS} {...props} />;
}
