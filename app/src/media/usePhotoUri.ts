import {profilePhotoOf} from './mediaFile';
import {useFile} from './useFile';

/** An employee's photo, once it is on the phone. */
export function usePhotoUri(photoKey: string | null | undefined): string | null {
  return useFile(photoKey ? profilePhotoOf(photoKey) : null).uri;
}
