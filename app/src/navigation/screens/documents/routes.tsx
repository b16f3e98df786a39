import type {DocumentSource, SourceFolder} from '@earshot/protocol';

import {Stack} from '../../signedInStack';
import {SourceFolderScreen} from './SourceFolderScreen';

export type DocumentRoutes = {
  /** With no folder, the source's top one. */
  SourceFolder: {conversationId: string; source: DocumentSource; folder?: SourceFolder};
};

export const documentScreens = (
  <Stack.Screen
    name="SourceFolder"
    component={SourceFolderScreen}
    getId={({params}) => (params.folder ?? params.source).id}
  />
);
