import {ActionIcon, Menu} from '@mantine/core';
import type {ReactElement, ReactNode} from 'react';
import {IoEllipsisHorizontal} from 'react-icons/io5';

interface Props {
  name: string;
  children: ReactNode;
}

export function RowMenu({name, children}: Props): ReactElement {
  return (
    <Menu position="bottom-end" width={230}>
      <Menu.Target>
        <ActionIcon aria-label={`Actions for ${name}`} display="flex">
          <IoEllipsisHorizontal size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}
