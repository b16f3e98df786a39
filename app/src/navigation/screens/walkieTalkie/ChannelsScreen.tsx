import type {ReactNode} from 'react';

import {TabPage} from '../../../components/layout/TabPage';
import {SkeletonList} from '../../../components/states/SkeletonList';

export function ChannelsScreen(): ReactNode {
  return (
    <TabPage title="Walkie-talkie">
      <SkeletonList />
    </TabPage>
  );
}
