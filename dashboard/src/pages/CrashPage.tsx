import {Button, Center} from '@mantine/core';
import type {ReactElement} from 'react';
import {IoAlertCircleOutline} from 'react-icons/io5';

import {Notice} from '../components/Notice';

export function CrashPage(): ReactElement {
  return (
    <Center component="main" mih="100dvh" p="md">
      <Notice
        icon={IoAlertCircleOutline}
        tone="danger"
        title="This page stopped working"
        description="Everything that you saved is safe.">
        <Button onClick={() => window.location.reload()}>Reload</Button>
      </Notice>
    </Center>
  );
}
