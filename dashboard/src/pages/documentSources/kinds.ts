import type {IconType} from 'react-icons';
import {IoCloudOutline, IoLibraryOutline} from 'react-icons/io5';

import type {SourceKind, SourceSettings} from '@earshot/protocol';

interface KindDetails {
  label: string;
  icon: IconType;
  examples: Pick<SourceSettings, 'address' | 'authorizationUrl' | 'tokenUrl'>;
}

export const KINDS: Record<SourceKind, KindDetails> = {
  webdav: {
    label: 'WebDAV (Nextcloud, ownCloud)',
    icon: IoCloudOutline,
    examples: {
      address: 'https://cloud.example.com/remote.php/webdav',
      authorizationUrl: 'https://cloud.example.com/apps/oauth2/authorize',
      tokenUrl: 'https://cloud.example.com/apps/oauth2/api/v1/token',
    },
  },
  cmis: {
    label: 'CMIS 1.1 (Alfresco, Nuxeo)',
    icon: IoLibraryOutline,
    examples: {
      address: 'https://records.example.com/nuxeo/json/cmis',
      authorizationUrl: 'https://records.example.com/nuxeo/oauth2/authorize',
      tokenUrl: 'https://records.example.com/nuxeo/oauth2/token',
    },
  },
};
