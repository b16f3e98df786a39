import type {ReactNode} from 'react';

import {TabPage} from '../../../components/layout/TabPage';
import {SkeletonList} from '../../../components/states/SkeletonList';

export function DirectoryScreen(): ReactNode {
  return (
    <TabPage title="Directory">
      <SkeletonList />
    </TabPage>
  );
}
