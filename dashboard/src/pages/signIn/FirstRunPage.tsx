import {Center, Paper, Stack, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import type {ReactElement, ReactNode} from 'react';

import {Brand} from '../../components/Brand';
import type {Tone} from '../../theme/theme';

interface Props {
  title: string;
  description: ReactNode;
  ground: Tone;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of every page before sign-in. */
export function FirstRunPage({title, description, ground, footer, children}: Props): ReactElement {
  useDocumentTitle(`${title} · Earshot`);
  return (
    <Center
      component="main"
      mih="100dvh"
      px="md"
      py="xl"
      bg={`var(--mantine-color-${ground}-light)`}>
      <Stack w="100%" maw={440} align="center" gap="lg">
        <Brand />
        <Paper w="100%" radius={24} p={{base: 20, xs: 32}}>
          <Title fz={24} fw={600} ta="center">
            {title}
          </Title>
          <Text c="dimmed" ta="center" mt={6} mb="lg">
            {description}
          </Text>
          {children}
        </Paper>
        <Text ta="center">{footer}</Text>
      </Stack>
    </Center>
  );
}
