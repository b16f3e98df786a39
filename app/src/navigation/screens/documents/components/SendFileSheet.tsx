import {type ReactNode, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';

import {FILE_TOO_LARGE, MAX_ATTACHMENT_BYTES, type SourceFile} from '@earshot/protocol';

import {copySourceFile} from '../../../../apis/documentSources';
import {Button} from '../../../../components/buttons/Button';
import {FieldError} from '../../../../components/input/FieldError';
import {Sheet} from '../../../../components/sheets/Sheet';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {useAction} from '../../../../hooks/useAction';
import {EntryRow} from './EntryRow';

interface SendFileSheetProps {
  conversationId: string;
  sourceId: string;
  file: SourceFile;
  onSent(): void;
  onClose(): void;
}

/** Closing it while the file is being copied sends nothing. */
export function SendFileSheet({
  conversationId,
  sourceId,
  file,
  onSent,
  onClose,
}: SendFileSheetProps): ReactNode {
  const {http, messenger} = useSession();
  const copying = useRef<AbortController>(null);
  useEffect(() => () => copying.current?.abort(), []);
  const isTooLarge = (file.sizeBytes ?? 0) > MAX_ATTACHMENT_BYTES;

  const send = useAction(async () => {
    copying.current = new AbortController();
    const copy = await copySourceFile(http, sourceId, file.id, copying.current.signal);
    await messenger.send({conversationId, kind: 'document', ...copy});
    onClose();
    onSent();
  });

  return (
    <Sheet title="Send this file?" onClose={onClose}>
      <EntryRow entry={file} lines={0} style={styles.file} />
      <Text color="slate">Everyone in the chat gets a copy.</Text>
      <FieldError message={isTooLarge ? FILE_TOO_LARGE.message : send.error} />
      <Button
        label={send.isBusy ? 'Copying…' : 'Send file'}
        busy={send.isBusy}
        disabled={isTooLarge}
        onPress={() => send.run()}
      />
      <Button label="Cancel" look="plain" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  file: {paddingHorizontal: 0},
});
