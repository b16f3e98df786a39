import {Container} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Navigate, Route, Routes, ScrollRestoration} from 'react-router';

import {sessionQuery} from './apis/session';
import {Loaded} from './components/Loaded';
import {MeContext} from './hooks/useMe';
import {AuditLogPage} from './pages/auditLog/AuditLogPage';
import {DeletionRequestsPage} from './pages/deletionRequests/DeletionRequestsPage';
import {DocumentSourcesPage} from './pages/documentSources/DocumentSourcesPage';
import {EmployeesPage} from './pages/employees/EmployeesPage';
import {ImportPage} from './pages/import/ImportPage';
import {ChannelsPage} from './pages/memberLists/ChannelsPage';
import {GroupsPage} from './pages/memberLists/GroupsPage';
import {OverviewPage} from './pages/overview/OverviewPage';
import {PosterPage} from './pages/poster/PosterPage';
import {SettingsPage} from './pages/settings/SettingsPage';
import {SignInPage} from './pages/signIn/SignInPage';
import {StartCompanyPage} from './pages/signIn/StartCompanyPage';
import {Shell} from './shell/Shell';

/** One set of pages for each sign-in state. Signing in leads to the address that was asked for. */
export function SiteMap(): ReactElement {
  const session = useQuery(sessionQuery);
  if (session.data === undefined) {
    return (
      <Container component="main" size="xs" py="20vh">
        <Loaded query={session}>{() => null}</Loaded>
      </Container>
    );
  }
  if (session.data === null) {
    return (
      <Routes>
        <Route path="start" element={<StartCompanyPage />} />
        <Route path="*" element={<SignInPage />} />
      </Routes>
    );
  }
  return (
    <MeContext value={session.data}>
      <ScrollRestoration />
      <Routes>
        <Route element={<Shell />}>
          <Route index element={<OverviewPage />} />
          <Route path="employees" element={<EmployeesPage />} />
          <Route path="employees/import" element={<ImportPage />} />
          <Route path="groups" element={<GroupsPage />} />
          <Route path="channels" element={<ChannelsPage />} />
          <Route path="document-sources" element={<DocumentSourcesPage />} />
          <Route path="deletion-requests" element={<DeletionRequestsPage />} />
          <Route path="audit-log" element={<AuditLogPage />} />
          <Route path="settings" element={<SettingsPage />} />
        </Route>
        <Route path="poster" element={<PosterPage />} />
        <Route path="*" element={<Navigate to="/" replace />} />
      </Routes>
    </MeContext>
  );
}
