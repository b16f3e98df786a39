import {Button, CopyButton, Group, Text, TextInput} from '@mantine/core';
import type {ReactElement} from 'react';

import {Section} from '../../components/Section';

interface Props {
  redirectUri: string;
}

export function Registration({redirectUri}: Props): ReactElement {
  return (
    <Section title="Before you add a source">
      <Text size="sm" c="dimmed">
        Register Earshot there as an OAuth 2 client with this redirect address. The source then
        gives you a client ID and a secret to enter here.
      </Text>
      <Group align="end" gap={8}>
        <TextInput label="Redirect address" value={redirectUri} readOnly flex="1 1 240px" />
        <CopyButton value={redirectUri}>
          {({copied, copy}) => (
            <Button variant="default" onClick={copy}>
              {copied ? 'Copied' : 'Copy address'}
            </Button>
          )}
        </CopyButton>
      </Group>
    </Section>
  );
}
