import type {ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Badge} from '../../../../components/indicators/Badge';
import {SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {useMembers} from '../useMembers';

interface ChosenPeopleProps {
  employeeIds: string[];
  onRemove(employeeId: string): void;
}

/** Latest first, so that the one just chosen is in view. */
export function ChosenPeople({employeeIds, onRemove}: ChosenPeopleProps): ReactNode {
  const people = useMembers(employeeIds);
  return (
    <FlatList
      horizontal
      data={[...people].reverse()}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, {borderColor: useColors().divider}]}
      contentContainerStyle={styles.content}
      renderItem={({item: {id, fullName}}) => (
        <Tappable
          aria-label={`Remove ${fullName}`}
          onPress={() => onRemove(id)}
          style={styles.person}>
          <Badge label={fullName} icon="close" />
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, borderTopWidth: 1},
  content: {gap: 6, paddingHorizontal: SIZES.gutter},
  person: {justifyContent: 'center'},
});
