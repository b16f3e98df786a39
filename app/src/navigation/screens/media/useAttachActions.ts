import {useNavigation} from '@react-navigation/native';

import type {MediaKind} from '@earshot/protocol';

import {useSession} from '../../../contexts/SessionContext';
import type {PickedFile} from '../../../device/media/types';
import {useAttempt} from '../../../hooks/useAttempt';
import {draftsOf} from '../../../media/drafts';
import {ensurePermission} from '../../../permissions/ensurePermission';

const MAX_PHOTOS_AT_ONCE = 10;

interface AttachActions {
  openCamera(kind: 'photo' | 'video'): void;
  pickFromLibrary(): void;
  pickAudio(): void;
  pickDocument(): void;
}

/** Each opens a picker and then the preview, or says why what was picked cannot be sent. */
export function useAttachActions(conversationId: string): AttachActions {
  const navigation = useNavigation();
  const session = useSession();
  const attempt = useAttempt();
  const device = session.services.media;

  async function preview(picking: Promise<PickedFile[]>, kind?: MediaKind): Promise<void> {
    const drafts = await draftsOf(device, await picking, kind);
    if (drafts.length > 0) {
      navigation.navigate('MediaPreview', {conversationId, drafts});
    }
  }

  async function capture(kind: 'photo' | 'video'): Promise<PickedFile[]> {
    return (await ensurePermission(session, 'camera')) ? device.pickers.camera(kind) : [];
  }

  return {
    openCamera: kind => attempt(preview(capture(kind))),
    pickFromLibrary: () => attempt(preview(device.pickers.library(MAX_PHOTOS_AT_ONCE))),
    pickAudio: () => attempt(preview(device.pickers.files('audio/*'), 'audio')),
    pickDocument: () => attempt(preview(device.pickers.files('*/*'), 'document')),
  };
}
