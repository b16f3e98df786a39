import {useEventListener} from 'expo';
import {type VideoPlayer, VideoView, createVideoPlayer, useVideoPlayer} from 'expo-video';
import {type ReactNode, useEffect} from 'react';
import {Platform, StyleSheet} from 'react-native';

import {SECOND_MS} from '@earshot/protocol';

import {saveJpeg} from './pictures';
import type {VideoPlayerProps, Videos} from './types';
import {removeTags} from './videoTags';

/** Loads a video without playing it, which leaves the audio session alone. */
async function withLoaded<T>(uri: string, read: (player: VideoPlayer) => Promise<T>): Promise<T> {
  const player = createVideoPlayer(null);
  try {
    await new Promise<void>((resolve, reject) => {
      player.addListener('statusChange', ({status}) => {
        if (status === 'readyToPlay') {
          resolve();
        } else if (status === 'error') {
          reject(new Error('The video could not be loaded'));
        }
      });
      player.replaceAsync(uri).catch(reject);
    });
    return await read(player);
  } finally {
    player.release();
  }
}

function Player({uri, mustPause, onError}: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, created => {
    // The app's own audio session holds the focus.
    created.audioMixingMode = 'mixWithOthers';
    created.play();
  });
  useEventListener(player, 'statusChange', ({status}) => {
    if (status === 'error') {
      onError();
    }
  });
  useEffect(() => {
    if (mustPause) {
      player.pause();
    }
  }, [mustPause, player]);
  return <VideoView player={player} fullscreenOptions={{enable: false}} style={styles.video} />;
}

export const videos: Videos = {
  durationMsOf: uri => withLoaded(uri, async player => player.duration * SECOND_MS),
  posterOf: (uri, size) =>
    // Android opens the URI as a path to read a frame, and would miss a name with a space in it.
    withLoaded(Platform.OS === 'android' ? decodeURI(uri) : uri, async player => {
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) {
        throw new Error('The video has no picture');
      }
      return saveJpeg(frame, size);
    }),
  removeTags,
  Player,
};

const styles = StyleSheet.create({
  video: {flex: 1},
});
