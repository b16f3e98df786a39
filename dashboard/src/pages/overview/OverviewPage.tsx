import {Badge, SimpleGrid} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useNavigate} from 'react-router';

import {SECOND_MS} from '@earshot/protocol';

import {overviewQuery} from '../../apis/company';
import {CompanyIdCard} from '../../components/CompanyIdCard';
import {CountTile} from '../../components/CountTile';
import {Loaded} from '../../components/Loaded';
import {Page} from '../../components/Page';
import {Section} from '../../components/Section';
import {SmsBudget} from '../../components/SmsBudget';
import {countOf} from '../../text/counts';
import {FirstSteps} from './FirstSteps';
import {NeedsAttention} from './NeedsAttention';

const REFRESH_MS = 15 * SECOND_MS;

export function OverviewPage(): ReactElement {
  const query = useQuery({...overviewQuery, refetchInterval: REFRESH_MS});
  const navigate = useNavigate();
  return (
    <Page title="Overview">
      <CompanyIdCard />
      <Loaded query={query}>
        {overview => (
          <>
            <NeedsAttention overview={overview} />
            <FirstSteps overview={overview} />
            <SimpleGrid cols={{base: 2, sm: 4}} spacing={12}>
              <CountTile
                count={overview.employees.active}
                label="active"
                tone="live"
                onClick={() => navigate('/employees?show=active')}
              />
              <CountTile
                count={overview.employees.invited}
                label="invited"
                tone="waiting"
                onClick={() => navigate('/employees?show=invited')}
              />
              <CountTile
                count={overview.groups}
                label={overview.groups === 1 ? 'group' : 'groups'}
                tone="info"
                onClick={() => navigate('/groups')}
              />
              <CountTile
                count={overview.channels}
                label={overview.channels === 1 ? 'channel' : 'channels'}
                tone="accent"
                onClick={() => navigate('/channels')}
              />
            </SimpleGrid>
            <Section title="Invitations and sign-in codes">
              <SmsBudget sms={overview.sms} />
              {overview.invitations.queued > 0 && (
                <Badge color="info">
                  {countOf(overview.invitations.queued, 'invitation')} queued
                </Badge>
              )}
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
