import type {ReactNode} from 'react';

import {TabPage} from '../../../components/layout/TabPage';
import {SkeletonList} from '../../../components/states/SkeletonList';

export function MapScreen(): ReactNode {
  return (
    <TabPage title="Map">
      <SkeletonList />
    </TabPage>
  );
}
export type MapFocus = {employeeId: string};
