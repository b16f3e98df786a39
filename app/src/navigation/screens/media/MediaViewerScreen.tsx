import {StatusBar} from 'expo-status-bar';
import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ActivityBars} from '../../../components/bars/ActivityBars';
import {Text} from '../../../components/text/Text';
import {SIZES} from '../../../theme/sizes';
import {useColors} from '../../../theme/useColors';
import type {ScreenProps} from '../../signedInStack';
import {PlayingVideo} from './components/PlayingVideo';
import {ViewerHeader} from './components/ViewerHeader';
import {ViewerNotice} from './components/ViewerNotice';
import {ZoomablePhoto} from './components/ZoomablePhoto';
import {type MediaMessage, type MessageFile, useMessageFile} from './useMessageFile';

function Stage({message, file}: {message: MediaMessage; file: MessageFile}): ReactNode {
  if (file.state.phase === 'removed') {
    return <ViewerNotice text="Message deleted" />;
  }
  if (file.uri) {
    const Shown = message.kind === 'video' ? PlayingVideo : ZoomablePhoto;
    return <Shown uri={file.uri} />;
  }
  if (file.state.phase === 'failed') {
    return <ViewerNotice text={file.state.reason} onRetry={file.fetch} />;
  }
  return <ViewerNotice text={`Downloading ${file.news ?? ''}`} isBusy />;
}

export function MediaViewerScreen({route}: ScreenProps<'MediaViewer'>): ReactNode {
  const {message} = route.params;
  const backgroundColor = useColors().callBottom;
  const {top, bottom} = useSafeAreaInsets();
  const file = useMessageFile(message);
  const fetch = useEffectEvent(() => file.fetch());
  useEffect(() => void fetch(), []);

  return (
    <View style={[styles.fill, {backgroundColor, paddingTop: top, paddingBottom: bottom}]}>
      <StatusBar style="light" />
      <ViewerHeader message={message} file={file} />
      <ActivityBars />
      <View style={styles.fill}>
        <Stage message={message} file={file} />
      </View>
      {message.body && file.state.phase !== 'removed' ? (
        <ScrollView style={styles.caption} contentContainerStyle={styles.captionText}>
          <Text color="onFill" centered>
            {message.body}
          </Text>
        </ScrollView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  caption: {flexGrow: 0, maxHeight: '20%'},
  captionText: {padding: SIZES.gutter},
});
