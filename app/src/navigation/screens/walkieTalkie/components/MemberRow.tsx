import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {PersonRow} from '../../../../components/layout/PersonRow';
import {Text} from '../../../../components/text/Text';
import type {ColorName} from '../../../../theme/colors';

interface MemberRowProps {
  employeeId: string;
  status: string;
  color: ColorName;
}

export function MemberRow({employeeId, status, color}: MemberRowProps): ReactNode {
  return (
    <PersonRow
      employeeId={employeeId}
      subtitle={null}
      leading={<PersonAvatar employeeId={employeeId} size={40} />}
      trailing={
        <Text variant="secondary" color={color} compact>
          {status}
        </Text>
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: 8},
});
