import type {Picture, PictureSize, Pictures, Videos} from '@earshot/app/src/device/media/types';
import {SECOND_MS} from '@earshot/protocol';

async function saveJpeg(source: ImageBitmapSource, size: PictureSize): Promise<Picture> {
  const image = await createImageBitmap(source);
  const scale = Math.min(1, size.maxSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  const {width, height} = canvas;
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: size.quality});
  return {uri: URL.createObjectURL(jpeg), width, height};
}

function loadVideo(src: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, onerror) => {
    const video = document.createElement('video');
    // A frame can be drawn only after a seek.
    Object.assign(video, {src, currentTime: 0.001, onseeked: () => resolve(video), onerror});
  });
}

export const pictures: Pictures = {
  shrink: async (uri, size) => saveJpeg(await (await fetch(uri)).blob(), size),
};

export const videos: Videos = {
  durationMsOf: async uri => (await loadVideo(uri)).duration * SECOND_MS,
  posterOf: async (uri, size) => saveJpeg(await loadVideo(uri), size),
  removeTags: () => {},
  Player: ({uri, mustPause, onError}) => (
    <video
      ref={video => (mustPause ? video?.pause() : undefined)}
      src={uri}
      controls
      autoPlay
      onError={onError}
      style={{flex: 1, minHeight: 0}}
    />
  ),
};
