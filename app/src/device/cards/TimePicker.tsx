import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';

import {useColors} from '../../theme/useColors';
import type {TimePickerProps} from './types';

function InPlacePicker({part, value, onChange}: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={part}
      display={part === 'date' ? 'inline' : 'spinner'}
      accentColor={useColors().accent}
      value={value}
      onValueChange={(_event, picked) => onChange(picked)}
      style={styles.centred}
    />
  );
}

/** The library's own component would reset the dialog each time that the form is drawn again. */
function DialogPicker({part, value, onChange, onClose}: TimePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: part,
      value,
      onDismiss: onClose,
      onValueChange(_event, picked) {
        onChange(picked);
        onClose();
      },
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(part);
  }, [part]);

  return null;
}

export const TimePicker = Platform.OS === 'ios' ? InPlacePicker : DialogPicker;

const styles = StyleSheet.create({
  centred: {alignSelf: 'center'},
});
