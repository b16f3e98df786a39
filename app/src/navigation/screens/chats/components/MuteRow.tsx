import type {ReactNode} from 'react';

import {Icon} from '../../../../components/icons/Icon';
import {Toggle} from '../../../../components/input/Toggle';
import {ListRow, type ListRowProps} from '../../../../components/layout/ListRow';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import type {Chat} from '../../../../messenger/types';

interface MuteRowProps extends Pick<ListRowProps, 'subtitle' | 'style'> {
  chat: Chat;
}

export function MuteRow({chat, ...row}: MuteRowProps): ReactNode {
  const {messenger} = useSession();
  const attempt = useAttempt();
  return (
    <ListRow
      {...row}
      title="Mute"
      lines={0}
      leading={<Icon name="notifications-off-outline" size={22} color="slate" />}
      trailing={
        <Toggle
          label="Mute"
          value={chat.muted}
          onChange={muted => attempt(messenger.setMuted(chat.id, muted))}
        />
      }
    />
  );
}
