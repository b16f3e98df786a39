import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RoundButton} from '../../../../components/buttons/RoundButton';
import {FieldError} from '../../../../components/input/FieldError';
import {Input} from '../../../../components/input/Input';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface CaptionBarProps {
  caption: string;
  onChange(caption: string): void;
  error: string | null;
  isBusy: boolean;
  onSend(): void;
}

export function CaptionBar({caption, onChange, error, isBusy, onSend}: CaptionBarProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.foot}>
      <FieldError message={error} />
      <View style={[styles.bar, {backgroundColor: colors.card}]}>
        <Input
          aria-label="Caption"
          placeholder="Add a caption"

          multiline
          readOnly={isBusy}
          value={caption}
          onChangeText={onChange}
          style={styles.input}
        />
        <RoundButton label="Send" icon="send" disabled={isBusy} onPress={() => onSend()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {gap: 8, padding: 12, paddingTop: 6},
  bar: {flexDirection: 'row', alignItems: 'flex-end', padding: 4, borderRadius: RADII.card},
  input: {maxHeight: 132, padding: 13},
});
