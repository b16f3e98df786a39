import type {ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {RADII} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Icon, type IconName} from '../icons/Icon';
import {Text} from '../text/Text';
import {Tappable} from './Tappable';

/** The screen width that each tile needs. A narrower screen, or larger text, gets rows of two. */
const WIDTH_PER_TILE = 93;

export interface TileAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface ActionTilesProps {
  actions: TileAction[];
  fill: ColorName;
}

export function ActionTiles({actions, fill}: ActionTilesProps): ReactNode {
  const colors = useColors();
  const {width, fontScale} = useWindowDimensions();
  const flexBasis = width / fontScale < actions.length * WIDTH_PER_TILE ? '40%' : '20%';
  return (
    <View style={styles.tiles}>
      {actions.map(({label, icon, onPress}) => (
        <Tappable
          key={label}
          onPress={onPress}
          style={[styles.tile, {backgroundColor: colors[fill], flexBasis}]}>
          <Icon name={icon} color="accent" />
          <Text variant="badge" weight="medium" centered>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.button,
    paddingVertical: 14,
  },
});
