import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RoundButton} from '../../../../components/buttons/RoundButton';
import {TextField} from '../../../../components/input/TextField';
import {SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface CommentBarProps {
  recipient: string;
  comment: string;
  error: string | null;
  isBusy: boolean;
  onChange(comment: string): void;
  onSend(): void;
}

export function CommentBar({
  recipient,
  comment,
  error,
  isBusy,
  onChange,
  onSend,
}: CommentBarProps): ReactNode {
  return (
    <View style={[styles.bar, {borderColor: useColors().divider}]}>
      <TextField
        label={`To ${recipient}`}
        aria-label={`Comment for ${recipient}`}
        placeholder="Add a comment"
        enterKeyHint="send"
        readOnly={isBusy}
        value={comment}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={onSend}
        accessory={
          <RoundButton
            label="Send"
            icon="send"
            disabled={isBusy}
            onPress={onSend}
            style={styles.send}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, paddingHorizontal: SIZES.gutter, paddingVertical: 12},
  send: {marginRight: 2},
});
