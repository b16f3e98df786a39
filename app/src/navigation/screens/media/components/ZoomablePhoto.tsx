import {Image} from 'expo-image';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ResumableZoom, fitContainer} from 'react-native-zoom-toolkit';

import {ViewerNotice} from './ViewerNotice';

interface ZoomablePhotoProps {
  uri: string;
}

export function ZoomablePhoto({uri}: ZoomablePhotoProps): ReactNode {
  const [space, setSpace] = useState({width: 0, height: 0});
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (isUnreadable) {
    return <ViewerNotice text="This phone cannot show this photo. Share it to another app." />;
  }
  return (
    <View style={styles.space} onLayout={event => setSpace(event.nativeEvent.layout)}>
      <ResumableZoom extendGestures>
        <Image
          accessible
          accessibilityLabel="Photo, full size"
          source={{uri}}
          cachePolicy="none"
          // Zooming needs every pixel.
          allowDownscaling={false}
          onLoad={({source}) => setAspectRatio(source.width / source.height)}
          onError={() => setIsUnreadable(true)}
          style={fitContainer(aspectRatio, space)}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  space: {flex: 1},
});
