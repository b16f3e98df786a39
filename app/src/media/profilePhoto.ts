import {setProfilePhoto} from '../apis/attachments';
import type {PickedFile, PictureSize} from '../device/media/types';
import {ensurePermission} from '../permissions/ensurePermission';
import type {SessionCore} from '../session/sessionCore';
import {uploadFile} from './uploads';

const PROFILE_PHOTO_SIZE: PictureSize = {maxSide: 384, quality: 0.8};

async function upload(core: SessionCore, picked: PickedFile): Promise<void> {
  const {files, pictures} = core.services.media;
  const {uri} = await pictures.shrink(picked.uri, PROFILE_PHOTO_SIZE);
  try {
    const sizeBytes = await files.sizeOf(uri);
    const photo = {uri, thumbnailUri: null, fileName: 'photo.jpg', mime: 'image/jpeg', sizeBytes};
    await setProfilePhoto(core.http, await uploadFile(core, photo, {}));
  } finally {
    [uri, picked.uri].forEach(files.discard);
  }
}

export async function chooseProfilePhoto(
  core: SessionCore,
  source: 'camera' | 'library',
): Promise<void> {
  if (source === 'camera' && !(await ensurePermission(core, 'camera'))) {
    return;
  }
  const [picked] = await core.services.media.pickers.portrait(source);
  if (picked) {
    await upload(core, picked);
  }
}
