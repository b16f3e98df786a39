import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {CODE_DIGITS} from '@earshot/protocol';

import {Text} from '../../../../components/text/Text';
import {readTypedCode} from '../../../../signIn/typedCode';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface CodeBoxesProps {
  value: string;
  isLocked: boolean;
  onChange(code: string): void;
}

/** One unseen input lies over the boxes, so that SMS autofill, paste and screen readers meet one field. */
export function CodeBoxes({value, isLocked, onChange}: CodeBoxesProps): ReactNode {
  const colors = useColors();
  return (
    <View style={isLocked && styles.locked}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_DIGITS}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              {backgroundColor: colors.card, borderColor: colors.border},
              !isLocked && index === value.length && [styles.next, {borderColor: colors.accent}],
            ]}>
            <Text variant="pageTitle" compact>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        readOnly={isLocked}
        value={value}
        onChangeText={typed => onChange(readTypedCode(typed, value))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  locked: {opacity: 0.45},
  boxes: {flexDirection: 'row', justifyContent: 'center', gap: 8},
  box: {
    flex: 1,
    maxWidth: 50,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  next: {borderWidth: 2},
  // iOS gives no touches to a view that is any fainter.
  input: {opacity: 0.02, color: 'transparent'},
});
