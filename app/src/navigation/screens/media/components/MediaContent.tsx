import type {ComponentType, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MediaKind} from '@earshot/protocol';

import type {MediaContentProps} from '../useMessageFile';
import {DocumentContent} from './DocumentContent';
import {PictureContent} from './PictureContent';
import {SoundContent} from './SoundContent';

const CONTENTS: Record<MediaKind, ComponentType<MediaContentProps>> = {
  image: PictureContent,
  video: PictureContent,
  audio: SoundContent,
  voice_note: SoundContent,
  document: DocumentContent,
};

/** The inside of the bubble of any message that carries a file. */
export function MediaContent(props: MediaContentProps): ReactNode {
  const Content = CONTENTS[props.message.kind];
  return (
    <View style={styles.content}>
      <Content {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The width that it asks for. It then fills the bubble, which a caption may have widened.
  content: {width: 256, minWidth: '100%', maxWidth: '100%'},
});
