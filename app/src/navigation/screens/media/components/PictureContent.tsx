import {useNavigation} from '@react-navigation/native';
import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MediaPayload} from '@earshot/protocol';

import {Disc, ON_PICTURE} from '../../../../components/buttons/RoundButton';
import {Tappable} from '../../../../components/buttons/Tappable';
import {fileSize} from '../../../../format/fileSize';
import {stopwatch} from '../../../../format/time';
import {thumbnailOf} from '../../../../media/mediaFile';
import {useFile} from '../../../../media/useFile';
import {useColors} from '../../../../theme/useColors';
import {type MediaContentProps, type MessageFile, useMessageFile} from '../useMessageFile';
import {CancelTransferButton} from './CancelTransferButton';
import {PictureTag} from './PictureTag';

/** A very tall or very wide picture is cropped in the bubble, and whole in the viewer. */
function aspectRatioOf({width = 4, height = 3}: MediaPayload): number {
  return Math.min(Math.max(width / height, 3 / 4), 16 / 9);
}

function factsOf({durationMs, sizeBytes}: MediaPayload, {uri}: MessageFile): string {
  return [durationMs && stopwatch(durationMs), !uri && fileSize(sizeBytes)]
    .filter(Boolean)
    .join(' · ');
}

/** A photo, or the first frame of a video. */
export function PictureContent({message, onLongPress}: MediaContentProps): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = useColors().indigoTint;
  const {payload} = message;
  const isVideo = message.kind === 'video';
  const thumbnail = useFile(payload.hasThumbnail ? thumbnailOf(message) : null);
  const file = useMessageFile(message);
  const uri = thumbnail.uri ?? (isVideo ? null : file.uri);
  const tag = file.news ?? factsOf(payload, file);

  return (
    <View style={[styles.frame, {aspectRatio: aspectRatioOf(payload), backgroundColor}]}>
      <Tappable
        aria-label={isVideo ? 'Play video' : 'View photo'}
        onPress={() => navigation.navigate('MediaViewer', {message})}
        onLongPress={onLongPress}
        style={StyleSheet.absoluteFill}>
        {uri && (
          <Image source={{uri}} recyclingKey={uri} cachePolicy="memory" style={styles.picture} />
        )}
      </Tappable>
      {tag !== '' && <PictureTag icon={isVideo ? 'videocam' : 'image'} text={tag} />}
      {file.transfer && <CancelTransferButton transfer={file.transfer} {...ON_PICTURE} />}
      {!file.transfer && (isVideo || !uri) && (
        <Disc icon={isVideo ? 'play' : 'arrow-down'} {...ON_PICTURE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', borderRadius: 12, overflow: 'hidden'},
  picture: {flex: 1},
});
