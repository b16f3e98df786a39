import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {DocumentSource} from '@earshot/protocol';

import {Button} from '../../../../components/buttons/Button';
import {Choice} from '../../../../components/sheets/Choice';
import {Sheet} from '../../../../components/sheets/Sheet';
import {SourceChoices} from '../../documents/components/SourceChoices';
import {useAttachActions} from '../../media/useAttachActions';

interface DocumentSourceSheetProps {
  conversationId: string;
  /** Returns to the attach menu. */
  onBack(): void;
  onClose(): void;
}

export function DocumentSourceSheet({
  conversationId,
  onBack,
  onClose,
}: DocumentSourceSheetProps): ReactNode {
  const {navigate} = useNavigation();
  const {pickDocument} = useAttachActions(conversationId);

  function pickFromPhone(): void {
    onClose();
    pickDocument();
  }

  function browse(source: DocumentSource): void {
    onClose();
    navigate('SourceFolder', {conversationId, source});
  }

  return (
    <Sheet title="Send a document" onClose={onClose}>
      <Choice title="From this phone" icon="phone-portrait" tone="live" onPress={pickFromPhone} />
      <SourceChoices onOpen={browse} onSignInCancelled={onBack} />
      <Button label="Cancel" look="plain" onPress={onBack} />
    </Sheet>
  );
}
