import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';

import {Button} from '../../../components/buttons/Button';
import {FirstRunPage} from './components/FirstRunPage';
import {Halo} from './components/Halo';

/** Only the screens start again. The session runs outside React, so a call carries on. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  return (
    <FirstRunPage
      ground="creamGround"
      picture={<Halo icon="construct" />}
      title="Something went wrong"
      explanation="Your messages are safe. Restart Earshot to carry on."
      footer={<Button label="Restart Earshot" onPress={() => resetErrorBoundary()} />}
    />
  );
}
