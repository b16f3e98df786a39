import {useEffect, useEffectEvent, useMemo} from 'react';

import {useSession} from '../contexts/SessionContext';
import {useAppSelector} from '../redux/hooks';
import {type FileState, selectFileState} from '../redux/mediaSlice';
import {MAX_UNASKED_DOWNLOAD_BYTES, selectMayDownloadUnasked} from './downloads';
import type {MediaFile} from './mediaFile';

export interface ShownFile {
  /** Null while the file is not on the phone. */
  uri: string | null;
  state: FileState;
}

/** Follows a file that is on screen, and downloads it if it is small and data saver allows. */
export function useFile(file: MediaFile | null, sizeBytes = 0): ShownFile {
  const {media, services} = useSession();
  const path = file?.path;
  const state = useAppSelector(root => selectFileState(root, file?.key ?? ''));
  const found = useMemo(() => (path ? services.media.files.find(path) : null), [services, path]);
  const uri = state.phase === 'downloaded' ? state.uri : found;

  const mayDownload = useAppSelector(selectMayDownloadUnasked);
  const isMissing = !uri && state.phase !== 'removed';
  const isWanted = isMissing && mayDownload && sizeBytes <= MAX_UNASKED_DOWNLOAD_BYTES;
  const queue = useEffectEvent(() => (file ? media.downloads.queue(file) : undefined));
  useEffect(() => (isWanted ? queue() : undefined), [isWanted, path]);

  return {uri: state.phase === 'removed' ? null : uri, state};
}
