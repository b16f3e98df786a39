import {getDocumentAsync} from 'expo-document-picker';
import {Paths} from 'expo-file-system';
import {
  type ImagePickerResult,
  UIImagePickerControllerQualityType,
  VideoExportPreset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import {MAX_RECORDING_MS, SECOND_MS, UNKNOWN_MIME} from '@earshot/protocol';

import type {PickedFile, Pickers} from './types';

function filesOf({assets}: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({uri, fileName, mimeType, type}) => ({
    uri,
    fileName: fileName ?? Paths.basename(uri),
    mime: mimeType ?? (type === 'video' ? 'video/mp4' : 'image/jpeg'),
  }));
}

export const pickers: Pickers = {
  library: selectionLimit =>
    launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
      // An iPhone's own HEVC is large, and not every Android phone plays it.
      videoExportPreset: VideoExportPreset.H264_960x540,
    }).then(filesOf),
  camera: kind =>
    launchCameraAsync({
      mediaTypes: kind === 'video' ? 'videos' : 'images',
      videoMaxDuration: MAX_RECORDING_MS / SECOND_MS,
      videoQuality: UIImagePickerControllerQualityType.Medium,
    }).then(filesOf),
  portrait(source) {
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return launch({mediaTypes: 'images', allowsEditing: true, aspect: [1, 1]}).then(filesOf);
  },
  async files(type) {
    const {assets} = await getDocumentAsync({type, multiple: true, copyToCacheDirectory: true});
    return (assets ?? []).map(({uri, name, mimeType}) => ({
      uri,
      fileName: name,
      mime: mimeType ?? UNKNOWN_MIME,
    }));
  },
};
