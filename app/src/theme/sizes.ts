export const SIZES = {
  /** The space at each side of a page. */
  gutter: 16,
  sheetGutter: 20,
  /** The least height and width of anything that can be pressed. */
  target: 48,
  control: 54,
  pill: 40,
  avatar: 50,
  talkButton: 208,
};

export const RADII = {input: 12, button: 16, card: 18, sheet: 28, round: 999};

export const FLOATING_SHADOW = '0 2px 10px rgba(23, 24, 27, 0.08)';
