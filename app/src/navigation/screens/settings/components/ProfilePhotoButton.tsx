import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon} from '../../../../components/icons/Icon';
import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {useSession} from '../../../../contexts/SessionContext';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {ProfilePhotoSheet} from '../../media/components/ProfilePhotoSheet';

export function ProfilePhotoButton(): ReactNode {
  const {employeeId} = useSession();
  const colors = useColors();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Tappable aria-label="Change profile photo" onPress={() => setIsChoosing(true)}>
        <PersonAvatar employeeId={employeeId} size={96} />
        <View style={[styles.badge, {backgroundColor: colors.ink, borderColor: colors.backdrop}]}>
          <Icon name="camera" size={16} color="ground" />
        </View>
      </Tappable>
      {isChoosing && <ProfilePhotoSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 36,
    height: 36,
    borderWidth: 3,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
