import {Alert, AppShell, Box, Burger, Drawer, Group, Stack} from '@mantine/core';
import {useDisclosure, useNetwork} from '@mantine/hooks';
import {type ReactElement, useEffect} from 'react';
import {IoCloudOfflineOutline} from 'react-icons/io5';
import {Outlet} from 'react-router';

import {Brand} from '../components/Brand';
import {useLastCompany} from '../hooks/useLastCompany';
import {useMe} from '../hooks/useMe';
import {AccountMenu} from './AccountMenu';
import {Navigation} from './Navigation';

export function Shell(): ReactElement {
  const [isMenuOpen, menu] = useDisclosure();
  const {online} = useNetwork();
  const {code, country} = useMe().company;
  const [, rememberCompany] = useLastCompany();
  useEffect(() => rememberCompany({code, country}), [rememberCompany, code, country]);

  const sections = (
    <Stack justify="space-between" flex={1}>
      <div>
        <Navigation onNavigate={menu.close} />
      </div>
      <AccountMenu />
    </Stack>
  );
  return (
    <AppShell header={{height: {base: 60, sm: 0}}} navbar={{width: 224, breakpoint: 'sm'}}>
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" justify="space-between" pl="md" pr={4}>
          <Brand />
          <Burger aria-label="Menu" size="sm" w={48} h={48} p={15} onClick={menu.open} />
        </Group>
      </AppShell.Header>
      <Drawer
        opened={isMenuOpen}
        title="Menu"
        position="right"
        size={280}
        closeButtonProps={{'aria-label': 'Close', size: 'xl'}}
        onClose={menu.close}>
        {sections}
      </Drawer>
      <AppShell.Navbar visibleFrom="sm" p={14} style={{overflowY: 'auto'}}>
        <Box px={8} pt={10} pb={24}>
          <Brand />
        </Box>
        {sections}
      </AppShell.Navbar>
      <AppShell.Main>
        <Box maw={1280} mx="auto" px={{base: 16, sm: 32}} py={26}>
          {!online && (
            <Alert color="waiting" icon={<IoCloudOfflineOutline size={20} aria-hidden />} mb="md">
              You are offline. Changes cannot be saved until you reconnect.
            </Alert>
          )}
          <Outlet />
        </Box>
      </AppShell.Main>
    </AppShell>
  );
}
