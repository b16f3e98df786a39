import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from '../../../../components/icons/Icon';
import type {ShownTick} from '../../../../messenger/types';
import type {ColorName} from '../../../../theme/colors';

const LOOKS: Record<ShownTick, {icon: IconName; label: string}> = {
  sending: {icon: 'time-outline', label: 'Sending'},
  sent: {icon: 'checkmark', label: 'Sent'},
  delivered_to_some: {icon: 'checkmark-circle-outline', label: 'Delivered to some'},
  delivered_to_all: {icon: 'checkmark-done', label: 'Delivered to all'},
  read: {icon: 'checkmark-done-circle', label: 'Read'},
};

interface TickProps {
  tick: ShownTick;
  isGroup: boolean;
  color: ColorName;
}

export function Tick({tick, isGroup, color}: TickProps): ReactNode {
  const {icon, label} = LOOKS[tick];
  return (
    <View role="img" aria-label={tick === 'delivered_to_all' && !isGroup ? 'Delivered' : label}>
      <Icon name={icon} size={17} color={color} />
    </View>
  );
}
