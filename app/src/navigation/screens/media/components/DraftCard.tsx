import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../../components/buttons/IconButton';
import {ON_PICTURE, RoundButton} from '../../../../components/buttons/RoundButton';
import {IconTile} from '../../../../components/icons/IconTile';
import {ListRow} from '../../../../components/layout/ListRow';
import {stopwatch} from '../../../../format/time';
import type {Draft} from '../../../../media/drafts';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {fileLook} from '../fileLook';
import {PictureTag} from './PictureTag';

interface DraftCardProps {
  draft: Draft;
  onRemove?(): void;
}

export function DraftCard({draft, onRemove}: DraftCardProps): ReactNode {
  const colors = useColors();
  const {kind, file, details, thumbnailUri} = draft;
  const pictureUri = kind === 'image' ? file.uri : thumbnailUri;
  const removal = {icon: 'close', label: `Remove ${file.fileName}`, onPress: onRemove} as const;

  if (!pictureUri) {
    const {icon, tone, type} = fileLook(file);
    return (
      <ListRow
        title={file.fileName}
        subtitle={type}
        lines={3}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={onRemove && <IconButton {...removal} color="slate" />}
        style={[styles.card, {backgroundColor: colors.card}]}
      />
    );
  }
  return (
    <View style={[styles.card, styles.picture, {backgroundColor: colors.callBottom}]}>
      <Image
        accessible
        accessibilityLabel={file.fileName}
        source={{uri: pictureUri}}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {kind === 'video' && <PictureTag icon="videocam" text={stopwatch(details.durationMs ?? 0)} />}
      {onRemove && <RoundButton {...removal} {...ON_PICTURE} style={styles.remove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card, overflow: 'hidden'},
  picture: {flexGrow: 1, minHeight: 200},
  remove: {position: 'absolute', top: 4, right: 4},
});
