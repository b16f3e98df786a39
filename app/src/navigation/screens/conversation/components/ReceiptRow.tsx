import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Instant, Receipt} from '@earshot/protocol';

import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {Text} from '../../../../components/text/Text';
import {dayAndTime} from '../../../../format/time';
import {useNow} from '../../../../hooks/useNow';
import {selectEmployeeName} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import type {ColorName} from '../../../../theme/colors';

interface CellProps {
  text: string;
  color: ColorName;
}

interface ReceiptRowProps {
  receipt: Receipt;
}

function Cell({text, color}: CellProps): ReactNode {
  return (
    <Text variant="label" weight="regular" color={color} compact style={styles.cell}>
      {text}
    </Text>
  );
}

export function ReceiptHeadings(): ReactNode {
  return (
    <View aria-hidden style={styles.headings}>
      <Cell text="Delivered" color="slate" />
      <Cell text="Read" color="slate" />
    </View>
  );
}

export function ReceiptRow({
  receipt: {employeeId, deliveredAt, readAt},
}: ReceiptRowProps): ReactNode {
  const now = useNow();
  const name = useAppSelector(state => selectEmployeeName(state, employeeId));
  const when = (time: Instant | null): string =>
    time ? dayAndTime(time, now).join('\n') : 'pending';
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}, delivered ${when(deliveredAt)}, read ${when(readAt)}`}
      style={styles.row}>
      <PersonAvatar employeeId={employeeId} size={40} />
      <Text variant="button" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Cell text={when(deliveredAt)} color={deliveredAt ? 'ink' : 'waiting'} />
      <Cell text={when(readAt)} color={readAt ? 'ink' : 'waiting'} />
    </View>
  );
}

const styles = StyleSheet.create({
  headings: {flexDirection: 'row', justifyContent: 'flex-end', gap: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 8},
  name: {flex: 1, marginLeft: 8},
  cell: {minWidth: 68, paddingLeft: 6, textAlign: 'right'},
});
