import {ActionIcon, Menu} from '@mantine/core';
import {type ReactElement, type ReactNode, useRef} from 'react';
import {IoEllipsisHorizontal} from 'react-icons/io5';

interface Props {
  name: string;
  children: ReactNode;
}

export function RowMenu({name, children}: Props): ReactElement {
  const button = useRef<HTMLButtonElement>(null);
  // The items vanish, so a dialog that one of them opens must find the focus on the button.
  const focusButton = (): void => button.current?.focus();
  return (
    <Menu position="bottom-end" width={230}>
      <Menu.Target>
        <ActionIcon ref={button} aria-label={`Actions for ${name}`} display="flex">
          <IoEllipsisHorizontal size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown onClickCapture={focusButton}>{children}</Menu.Dropdown>
    </Menu>
  );
}
