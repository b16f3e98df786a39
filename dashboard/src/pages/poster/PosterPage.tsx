import {Button, Group, List, Stack, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Link} from 'react-router';

import {overviewQuery} from '../../apis/company';
import {Brand} from '../../components/Brand';
import {JoinCode} from '../../components/JoinCode';
import {Loaded} from '../../components/Loaded';
import {useMe} from '../../hooks/useMe';
import classes from './PosterPage.module.css';

export function PosterPage(): ReactElement {
  const {company} = useMe();
  const overview = useQuery(overviewQuery);
  useDocumentTitle('Poster · Earshot');
  return (
    <main className={classes.page}>
      <Group className={classes.controls} justify="space-between" mb="md">
        <Button variant="default" component={Link} to="/employees">
          Back to Employees
        </Button>
        <Button onClick={() => window.print()}>Print</Button>
      </Group>
      <Stack className={classes.poster} align="center" gap="xl">
        <Brand />
        <Title ta="center" fz={{base: 28, xs: 40}} lh={1.15}>
          Join <bdi>{company.name}</bdi> on Earshot
        </Title>
        <Loaded query={overview}>{({joinUrl}) => <JoinCode link={joinUrl} size={250} />}</Loaded>
        <div>
          <Text ta="center">Company ID</Text>
          <Text fz={{base: 32, xs: 48}} fw={700} lts="0.08em" lh={1.2}>
            {company.code}
          </Text>
        </div>
        <List type="ordered" size="lg" spacing="xs">
          <List.Item>Open Earshot on your phone.</List.Item>
          <List.Item>Scan this code, or type the company ID.</List.Item>
          <List.Item>Enter your mobile number, then the code that we text you.</List.Item>
        </List>
        <Text ta="center">
          Only invited numbers can sign in. Not invited yet? Ask your administrator.
        </Text>
      </Stack>
    </main>
  );
}
