import type {ReactNode} from 'react';

import {Button} from '../../../../components/buttons/Button';
import {Sheet} from '../../../../components/sheets/Sheet';
import {Choice} from '../../media/components/Choice';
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
  const {pickDocument} = useAttachActions(conversationId);

  async function pickFromPhone(): Promise<void> {
    onClose();
    await pickDocument();
  }

  return (
    <Sheet title="Send a document" onClose={onClose}>
      <Choice title="From this phone" icon="phone-portrait" tone="live" onPress={pickFromPhone} />
      <Button label="Cancel" look="plain" onPress={onBack} />
    </Sheet>
  );
}
