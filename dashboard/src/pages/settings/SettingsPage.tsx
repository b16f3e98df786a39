import {
  NativeSelect,
  Stack,
  Text,
  isMantineColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {overviewQuery} from '../../apis/company';
import {Loaded} from '../../components/Loaded';
import {Page} from '../../components/Page';
import {Section} from '../../components/Section';
import {SmsBudget} from '../../components/SmsBudget';
import {useMe} from '../../hooks/useMe';
import {CompanyForm} from './CompanyForm';

const COLOR_SCHEMES = [
  {value: 'auto', label: 'Same as this device'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function SettingsPage(): ReactElement {
  const {company} = useMe();
  const overview = useQuery(overviewQuery);
  const {colorScheme, setColorScheme} = useMantineColorScheme();
  return (
    <Page title="Settings">
      <Stack maw={620}>
        <Section title="Company">
          <CompanyForm />
        </Section>
        <Section title={company.plan === 'free' ? 'Free plan' : 'Paid plan'}>
          <Text size="sm" c="dimmed">
            Every feature is included. The plan only sets how many texts you can send in a day, and
            whoever runs this server can change it.
          </Text>
          <Loaded query={overview}>{({sms}) => <SmsBudget sms={sms} />}</Loaded>
        </Section>
        <Section title="Appearance">
          <NativeSelect
            label="Theme"
            description="Applies to this browser only."
            data={COLOR_SCHEMES}
            value={colorScheme}
            onChange={({currentTarget: {value}}) =>
              isMantineColorScheme(value) && setColorScheme(value)
            }
          />
        </Section>
      </Stack>
    </Page>
  );
}
