import '@fontsource-variable/inter';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/global.css';

import {MantineProvider} from '@mantine/core';
import {ModalsProvider} from '@mantine/modals';
import {Notifications} from '@mantine/notifications';
import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {RouterProvider, createBrowserRouter} from 'react-router';

import {SiteMap} from './SiteMap';
import {queryClient} from './apis/queryClient';
import {CrashPage} from './pages/CrashPage';
import {cssVariables, theme} from './theme/theme';

const router = createBrowserRouter([{path: '*', Component: SiteMap, ErrorBoundary: CrashPage}], {
  basename: import.meta.env.BASE_URL,
});

export function App(): ReactElement {
  return (
    <MantineProvider theme={theme} cssVariablesResolver={cssVariables} defaultColorScheme="auto">
      <QueryClientProvider client={queryClient}>
        <ModalsProvider>
          <Notifications position="bottom-center" />
          <RouterProvider router={router} />
        </ModalsProvider>
      </QueryClientProvider>
    </MantineProvider>
  );
}
