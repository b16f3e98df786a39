import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Card} from '../../../../components/layout/Card';
import {Text} from '../../../../components/text/Text';
import {RADII} from '../../../../theme/sizes';

interface LeaveButtonProps {
  onPress(): void;
}

export function LeaveButton({onPress}: LeaveButtonProps): ReactNode {
  return (
    <Tappable accessibilityHint="Stops listening" onPress={onPress} style={styles.target}>
      <Card style={styles.pill}>
        <Text variant="label" compact>
          Leave
        </Text>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', marginHorizontal: 10},
  pill: {borderRadius: RADII.round, paddingHorizontal: 16, paddingVertical: 9},
});
