import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {isTextTooLong} from '@earshot/protocol';

import {IconButton} from '../../../../components/buttons/IconButton';
import {RoundButton} from '../../../../components/buttons/RoundButton';
import {Input} from '../../../../components/input/Input';
import {Card} from '../../../../components/layout/Card';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import type {Chat} from '../../../../messenger/types';
import {FLOATING_SHADOW} from '../../../../theme/sizes';
import {VoiceNoteButton} from '../../media/components/VoiceNoteButton';
import {useDraft} from '../useDraft';
import {AttachSheet} from './AttachSheet';
import {LengthWarning} from './LengthWarning';

interface ComposerProps {
  chat: Chat;
}

export function Composer({chat}: ComposerProps): ReactNode {
  const attempt = useAttempt();
  const {messenger} = useSession();
  const [text, setText] = useDraft(chat);
  const [isAttaching, setIsAttaching] = useState(false);

  /** The field empties first, so that a second tap cannot send the text twice. */
  async function send(): Promise<void> {
    setText('');
    try {
      await messenger.send({conversationId: chat.id, kind: 'text', body: text});
    } catch (error) {
      setText(text);
      throw error;
    }
  }

  return (
    <View style={styles.composer}>
      <LengthWarning text={text} />
      <Card style={styles.row}>
        <IconButton
          icon="add-circle-outline"
          label="Attach"
          color="slate"
          iconSize={28}
          onPress={() => setIsAttaching(true)}
        />
        <Input
          multiline
          aria-label="Message"
          placeholder="Message"

          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        {text.trim() === '' ? (
          <VoiceNoteButton conversationId={chat.id} />
        ) : (
          <RoundButton
            icon="send"
            label="Send"
            disabled={isTextTooLong(text)}
            onPress={() => attempt(send())}
          />
        )}
      </Card>
      {isAttaching && (
        <AttachSheet conversationId={chat.id} onClose={() => setIsAttaching(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {gap: 6, paddingHorizontal: 12, paddingBottom: 10},
  row: {flexDirection: 'row', alignItems: 'flex-end', padding: 4, boxShadow: FLOATING_SHADOW},
  input: {maxHeight: 132, paddingTop: 14, paddingBottom: 14, paddingLeft: 0, paddingRight: 8},
});
