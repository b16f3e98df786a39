import type {Draft} from '../../../media/drafts';
import {Stack} from '../../signedInStack';
import {MediaPreviewScreen} from './MediaPreviewScreen';
import {MediaViewerScreen} from './MediaViewerScreen';
import type {MediaMessage} from './useMessageFile';

export type MediaRoutes = {
  MediaPreview: {conversationId: string; drafts: Draft[]};
  MediaViewer: {message: MediaMessage};
};

export const mediaScreens = (
  <>
    <Stack.Screen name="MediaPreview" component={MediaPreviewScreen} />
    <Stack.Screen name="MediaViewer" component={MediaViewerScreen} options={{animation: 'fade'}} />
  </>
);
