import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useSession} from '../../contexts/SessionContext';
import {useAttempt} from '../../hooks/useAttempt';
import {SHARING_TITLE, untilWhen} from '../../location/words';
import {useAppSelector} from '../../redux/hooks';
import {selectIsMapOpen, selectOwnShare} from '../../redux/locationSlice';
import {RADII} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Tappable} from '../buttons/Tappable';
import {Icon} from '../icons/Icon';
import {Text} from '../text/Text';

/** Nobody shares without seeing it. The Map tab has its own card, and every other screen has this. */
export function LocationBar(): ReactNode {
  const {location} = useSession();
  const attempt = useAttempt();
  const backgroundColor = useColors().accentTint;
  const own = useAppSelector(selectOwnShare);
  const isMapOpen = useAppSelector(selectIsMapOpen);

  if (!own || isMapOpen) {
    return null;
  }
  return (
    <View style={[styles.bar, {backgroundColor}]}>
      <Icon name="navigate" size={20} color="accent" />
      <View accessible role="status" style={styles.texts}>
        <Text variant="label" compact numberOfLines={1}>
          {SHARING_TITLE}
        </Text>
        <Text variant="caption" compact numberOfLines={1}>
          {untilWhen(own.expiresAt)}
        </Text>
      </View>
      <Tappable
        aria-label="Stop sharing your location"
        onPress={() => attempt(location.stop())}
        style={styles.stop}>
        <Text variant="label" color="accent" compact>
          Stop
        </Text>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.button,
    marginHorizontal: 10,
    marginBottom: 8,
    paddingLeft: 16,
  },
  texts: {flex: 1},
  stop: {justifyContent: 'center', paddingHorizontal: 16},
});
