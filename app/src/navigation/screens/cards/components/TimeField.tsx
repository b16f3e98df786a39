import {type ReactNode, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {Instant} from '@earshot/protocol';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon, type IconName} from '../../../../components/icons/Icon';
import {FieldError} from '../../../../components/input/FieldError';
import {Text} from '../../../../components/text/Text';
import {useServices} from '../../../../contexts/RuntimeContext';
import type {TimePickerProps} from '../../../../device/cards/types';
import {meetingDay} from '../../../../format/meetings';
import {timeOfDay} from '../../../../format/time';
import {useNow} from '../../../../hooks/useNow';
import {RADII, SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

type Part = TimePickerProps['part'];

interface TimeFieldProps {
  label: string;
  value: Instant;
  error?: string;
  onChange(value: Date): void;
}

export function TimeField({label, value, error, onChange}: TimeFieldProps): ReactNode {
  const {TimePicker} = useServices().cards;
  const colors = useColors();
  const now = useNow();
  const [openPart, setOpenPart] = useState<Part | null>(null);

  function toggle(part: Part): void {
    Keyboard.dismiss();
    setOpenPart(part === openPart ? null : part);
  }

  function renderPart(part: Part, icon: IconName, words: string): ReactNode {
    const calmBorder = part === openPart ? colors.accent : colors.border;
    return (
      <Tappable
        aria-label={`${label} ${part}, ${words}`}
        aria-expanded={part === openPart}
        onPress={() => toggle(part)}
        style={[
          styles.box,
          {backgroundColor: colors.card, borderColor: error ? colors.danger : calmBorder},
        ]}>
        <Icon name={icon} size={20} color="slate" />
        <Text style={styles.words}>{words}</Text>
      </Tappable>
    );
  }

  return (
    <View>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View style={styles.parts}>
        {renderPart('date', 'calendar-outline', meetingDay(value, now))}
        {renderPart('time', 'time-outline', timeOfDay(value))}
      </View>
      <FieldError message={error} />
      {openPart && (
        <TimePicker
          key={openPart}
          part={openPart}
          value={new Date(value)}
          onChange={onChange}
          onClose={() => setOpenPart(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6},
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.control,
    borderWidth: 1,
    borderRadius: RADII.input,
    paddingHorizontal: 14,
  },
  words: {flexShrink: 1},
});
