import {type ReactNode, useCallback} from 'react';

import type {DocumentSource} from '@earshot/protocol';

import {fetchSources} from '../../../../apis/documentSources';
import {Button} from '../../../../components/buttons/Button';
import {Spinner} from '../../../../components/indicators/Spinner';
import {FieldError} from '../../../../components/input/FieldError';
import {Choice} from '../../../../components/sheets/Choice';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {useAction} from '../../../../hooks/useAction';
import {useLoaded} from '../../../../hooks/useLoaded';
import {signInToSource} from '../signInToSource';

const LOOKS = {
  webdav: {icon: 'cloud', tone: 'indigo'},
  cmis: {icon: 'library', tone: 'violet'},
} as const;

interface SourceChoicesProps {
  /** Called once the person is signed in to the source that they chose. */
  onOpen(source: DocumentSource): void;
  onSignInCancelled(): void;
}

export function SourceChoices({onOpen, onSignInCancelled}: SourceChoicesProps): ReactNode {
  const session = useSession();
  const [sources, reload] = useLoaded(useCallback(() => fetchSources(session.http), [session]));
  const choose = useAction(async (source: DocumentSource) => {
    if (source.isSignedIn || (await signInToSource(session, source.id))) {
      onOpen(source);
    } else {
      onSignInCancelled();
    }
  });

  if (sources.phase === 'loading') {
    return <Spinner label="Loading your company's sources" />;
  }
  if (sources.phase === 'failed') {
    return (
      <>
        <FieldError message={`Your company's sources did not load. ${sources.message}`} />
        <Button label="Retry" look="soft" onPress={reload} />
      </>
    );
  }
  if (sources.value.length === 0) {
    return (
      <Text variant="secondary" color="slate">
        To send from a cloud drive or a content management system, ask your administrator to add it.
      </Text>
    );
  }
  return (
    <>
      {sources.value.map(source => (
        <Choice
          key={source.id}
          title={source.name}
          {...LOOKS[source.kind]}
          disabled={choose.isBusy}
          onPress={() => choose.run(source)}
        />
      ))}
      {choose.isBusy && <Spinner label="Signing in" />}
      <FieldError message={choose.error} />
    </>
  );
}
