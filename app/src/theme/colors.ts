export const LIGHT = {
  /** Text and icons. The fills below keep their colour in the dark, and carry `onFill`. */
  accent: '#C2207B',
  live: '#0B7D4F',
  danger: '#C4261A',
  waiting: '#8A5A00',
  indigo: '#3843A7',
  violet: '#6B2FA8',
  teal: '#0A6183',
  ink: '#17181B',
  slate: '#586885',

  accentFill: '#C2207B',
  liveFill: '#0B7D4F',
  dangerFill: '#CF2B1E',
  slateFill: '#586885',
  onFill: '#FFFFFF',
  online: '#17B26A',

  accentTint: '#FBE6F2',
  liveTint: '#E2F6EC',
  dangerTint: '#FDECEA',
  waitingTint: '#FDF3DF',
  indigoTint: '#E4E8FF',
  violetTint: '#EEE0FF',
  tealTint: '#D8EFFA',
  slateTint: '#F4F5FA',

  ground: '#FFFFFF',
  /** A field or a pill on `ground`. */
  surface: '#F4F5FA',
  /** The ground of a page of cards. */
  backdrop: '#F4F5FA',
  /** A card, a sheet or someone else's bubble. */
  card: '#FFFFFF',
  divider: '#E5E7EE',
  border: '#BAC4D6',

  lilacGround: '#F6EDFF',
  blueGround: '#E4E8FF',
  creamGround: '#FCF2E3',
  conversationTop: '#EEF5FF',
  conversationBottom: '#ECE9FA',
  /** Behind the message that a search found. */
  highlight: '#F3CFE5',
  callTop: '#3A1030',
  callBottom: '#17181B',
  callAccent: '#F08CC4',
  callControl: '#3A3B3E',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  ...LIGHT,
  accent: '#F08CC4',
  live: '#5FD6A0',
  danger: '#FF8A80',
  waiting: '#F2C46B',
  indigo: '#AEB7FF',
  violet: '#D0AEFA',
  teal: '#7FCDEE',
  ink: '#F2F3F7',
  slate: '#A3AEC4',

  accentTint: '#3B1A2E',
  liveTint: '#12301F',
  dangerTint: '#3D1B19',
  waitingTint: '#362A10',
  indigoTint: '#22264A',
  violetTint: '#2E2142',
  tealTint: '#12303D',
  slateTint: '#2C2F38',

  ground: '#121317',
  surface: '#1F2128',
  backdrop: '#121317',
  card: '#1F2128',
  divider: '#2C2F38',
  border: '#565E72',

  lilacGround: '#1C1626',
  blueGround: '#15182B',
  creamGround: '#191514',
  conversationTop: '#12161F',
  conversationBottom: '#171422',
  highlight: '#4A2039',
};

/** A colour that has a tint, to be drawn on it: badges, avatars and icon tiles. */
export const TONES = [
  'accent',
  'live',
  'danger',
  'waiting',
  'indigo',
  'violet',
  'teal',
  'slate',
] as const;
export type Tone = (typeof TONES)[number];
