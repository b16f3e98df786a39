import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Icon} from '../icons/Icon';
import {Text} from '../text/Text';

const AVATAR_TONES: Tone[] = ['accent', 'live', 'indigo', 'violet', 'teal'];

export interface AvatarProps {
  name: string;
  photoUri?: string | null;
  size?: number;
  isOnline?: boolean;
  /** Otherwise the name chooses one. */
  tone?: Tone;
}

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(' ').map(word => [...word][0]);
  // The non-joiner keeps two Arabic letters from running together into a word.
  return `${first}\u200C${rest.at(-1) ?? ''}`.toUpperCase();
}

function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'accent';
}

export function Avatar({
  name,
  photoUri,
  size = SIZES.avatar,
  isOnline,
  tone = toneOf(name),
}: AvatarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor: colors[`${tone}Tint`]}]}>
      {name === '' ? (
        <Icon name="person" size={size * 0.48} color={tone} />
      ) : (
        <Text
          weight="semibold"
          color={tone}
          allowFontScaling={false}
          style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
          {initialsOf(name)}
        </Text>
      )}
      {photoUri && (
        <Image source={{uri: photoUri}} style={[StyleSheet.absoluteFill, styles.circle]} />
      )}
      {isOnline && (
        <View style={[styles.dot, {backgroundColor: colors.online, borderColor: colors.ground}]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center'},
  dot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 15,
    height: 15,
    borderWidth: 2,
    borderRadius: RADII.round,
  },
});
