import {
  ActionIcon,
  Badge,
  Button,
  type CSSVariablesResolver,
  Input,
  InputWrapper,
  Menu,
  Modal,
  Notification,
  Table,
  colorsTuple,
  createTheme,
} from '@mantine/core';

import classes from './controls.module.css';

/** Each tone's text colour, and the tint that it is read on. */
const TONES = {
  accent: {light: ['#C2207B', '#FBE6F2'], dark: ['#F08CC4', '#3A1A2D']},
  live: {light: ['#0B7D4F', '#E2F6EC'], dark: ['#6FDCA8', '#12301F']},
  danger: {light: ['#CF2B1E', '#FDECEA'], dark: ['#FF8A80', '#3B1A17']},
  waiting: {light: ['#8A5A00', '#FDF3DF'], dark: ['#F2C469', '#352A10']},
  info: {light: ['#3B43A8', '#E4E8FF'], dark: ['#AEB6FF', '#22264A']},
  lilac: {light: ['#6B35A8', '#F6EDFF'], dark: ['#D3B2FA', '#261E36']},
  neutral: {light: ['#586885', '#F4F5FA'], dark: ['#A3AEC4', '#1F2128']},
} as const;

export type Tone = keyof typeof TONES;

const GROUNDS = {
  light: {ink: '#17181B', ground: '#FFFFFF', divider: '#E5E7EE', border: '#BAC4D6'},
  dark: {ink: '#F2F3F7', ground: '#121317', divider: '#2C2F38', border: '#4A5163'},
};

function variablesOf(scheme: 'light' | 'dark'): Record<string, string> {
  const {ink, ground, divider, border} = GROUNDS[scheme];
  const variables: Record<string, string> = {
    '--divider': divider,
    '--surface': 'var(--mantine-color-neutral-light)',
    '--mantine-color-text': ink,
    '--mantine-color-body': ground,
    '--mantine-color-default': ground,
    '--mantine-color-default-hover': 'var(--surface)',
    '--mantine-color-default-border': border,
    '--mantine-color-dimmed': 'var(--mantine-color-neutral-text)',
    '--mantine-color-placeholder': 'var(--mantine-color-neutral-text)',
    '--mantine-color-anchor': 'var(--mantine-color-accent-text)',
    '--mantine-color-error': 'var(--mantine-color-danger-text)',
  };
  for (const [tone, schemes] of Object.entries(TONES)) {
    const [text, tint] = schemes[scheme];
    variables[`--mantine-color-${tone}-text`] = text;
    variables[`--mantine-color-${tone}-light-color`] = text;
    variables[`--mantine-color-${tone}-light`] = tint;
    variables[`--mantine-color-${tone}-light-hover`] = tint;
  }
  return variables;
}

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf('light'),
  dark: variablesOf('dark'),
});

const toneColors = Object.entries(TONES).map(([tone, {light}]) => [tone, colorsTuple(light[0])]);

export const theme = createTheme({
  fontFamily: '"Inter Variable", system-ui, sans-serif',
  fontSizes: {xs: '0.8125rem'},
  headings: {
    sizes: {
      h1: {fontSize: '1.75rem', fontWeight: '700'},
      h2: {fontSize: '1.0625rem', fontWeight: '600'},
    },
  },
  black: GROUNDS.light.ink,
  colors: {
    ...Object.fromEntries(toneColors),
    dark: [
      '#F2F3F7',
      '#C9CFDC',
      '#A3AEC4',
      '#7C869B',
      '#2C2F38',
      '#2C2F38',
      '#1F2128',
      '#121317',
      '#0E0F12',
      '#08090B',
    ],
  },
  primaryColor: 'accent',
  radius: {md: '0.75rem', lg: '1.125rem'},
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: ActionIcon.extend({
      defaultProps: {variant: 'subtle', color: 'neutral', size: 'var(--control-height)'},
    }),
    Badge: Badge.extend({
      defaultProps: {variant: 'light'},
      classNames: {root: classes.badge, label: classes.badgeLabel},
    }),
    Button: Button.extend({
      defaultProps: {variant: 'ink'},
      classNames: {root: classes.button, loader: classes.buttonLoader},
    }),
    Input: Input.extend({classNames: {input: classes.input}}),
    InputWrapper: InputWrapper.extend({
      defaultProps: {inputWrapperOrder: ['label', 'input', 'error', 'description']},
      classNames: {label: classes.label, description: classes.note, error: classes.note},
    }),
    Menu: Menu.extend({
      defaultProps: {shadow: 'md', withinPortal: false, withInitialFocusPlaceholder: false},
      classNames: {item: classes.menuItem},
    }),
    Modal: Modal.extend({
      defaultProps: {
        radius: 'lg',
        padding: 'lg',
        closeButtonProps: {'aria-label': 'Close', size: 'xl'},
      },
      classNames: {content: classes.dialog, title: classes.dialogTitle},
    }),
    Notification: Notification.extend({
      defaultProps: {withBorder: true, closeButtonProps: {'aria-label': 'Dismiss'}},
    }),
    Table: Table.extend({
      defaultProps: {verticalSpacing: 8, horizontalSpacing: 8, borderColor: 'var(--divider)'},
      classNames: {th: classes.heading, td: classes.cell},
    }),
  },
});
