import {Button, Group, Text, ThemeIcon} from '@mantine/core';
import type {ReactElement} from 'react';
import {IoCheckmark} from 'react-icons/io5';
import {Link} from 'react-router';

import type {Overview} from '@earshot/protocol';

import {Section} from '../../components/Section';

interface Step {
  title: string;
  hint: string;
  action: string;
  path: string;
  isDone: (overview: Overview) => boolean;
}

const STEPS: Step[] = [
  {
    title: 'Invite your staff',
    hint: 'Each person gets an SMS with the company ID.',
    action: 'Import a spreadsheet',
    path: '/employees/import',
    isDone: ({employees}) => employees.active + employees.invited > 1,
  },
  {
    title: 'Make a business group',
    hint: 'One message reaches a whole team, with a delivery report.',
    action: 'Go to Groups',
    path: '/groups',
    isDone: ({groups}) => groups > 0,
  },
  {
    title: 'Open a walkie-talkie channel',
    hint: 'A crew holds Talk and hears each other live.',
    action: 'Go to Channels',
    path: '/channels',
    isDone: ({channels}) => channels > 0,
  },
  {
    title: 'Get a colleague signed in',
    hint: 'A poster by the door helps those who missed the SMS.',
    action: 'See the poster',
    path: '/poster',
    isDone: ({employees}) => employees.active > 1,
  },
];

interface Props {
  overview: Overview;
}

export function FirstSteps({overview}: Props): ReactElement | null {
  const next = STEPS.find(step => !step.isDone(overview));
  if (!next) {
    return null;
  }
  return (
    <Section title="First steps">
      {STEPS.map((step, index) => {
        const isDone = step.isDone(overview);
        return (
          <Group
            key={step.title}
            role="group"
            aria-label={step.title}
            justify="space-between"
            gap={8}
            mih={48}>
            <Group gap="sm" wrap="nowrap">
              <ThemeIcon
                variant="light"
                color={isDone ? 'live' : 'neutral'}
                radius="xl"
                size={34}
                fw={600}>
                {isDone ? <IoCheckmark size={20} role="img" aria-label="Done" /> : index + 1}
              </ThemeIcon>
              <div>
                <Text fw={600}>{step.title}</Text>
                <Text size="sm" c="dimmed">
                  {step.hint}
                </Text>
              </div>
            </Group>
            {!isDone && (
              <Button
                component={Link}
                to={step.path}
                variant={step === next ? 'ink' : 'default'}
                w={{base: '100%', xs: 190}}>
                {step.action}
              </Button>
            )}
          </Group>
        );
      })}
    </Section>
  );
}
