import type {ReactNode} from 'react';

import {TabPage} from '../../../components/layout/TabPage';
import {SkeletonList} from '../../../components/states/SkeletonList';

export function ChatsScreen(): ReactNode {
  return (
    <TabPage title="Chats">
      <SkeletonList />
    </TabPage>
  );
}
