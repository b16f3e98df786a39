import type {ReactElement, ReactNode} from 'react';

import {Page} from '../../components/Page';

interface Props {
  title: string;
  children: ReactNode;
}

export function ImportStep({title, children}: Props): ReactElement {
  return (
    <Page title={title} parent={{title: 'Employees', path: '/employees'}}>
      {children}
    </Page>
  );
}
