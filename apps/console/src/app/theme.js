import {createTheme} from '@mantine/core';

// LOOK.md's tokens as [light, dark]. Each is a CSS variable: c="var(--muted)".
const TOKENS = {
  brand: ['#0077C8', '#0B5C97'],
  accent: ['#0065AD', '#7CC0F0'],
  heading: ['#06038D', '#C9DDFB'],
  tint: ['#B3D6EF', '#1F4462'],
  wash: ['#E8F3FB', '#152B3D'],
  ground: ['#FFFFFF', '#10161C'],
  surface: ['#F2F4F4', '#1B242D'],
  line: ['#CDD2D4', '#3A4753'],
  text: ['#333333', '#ECEFF1'],
  muted: ['#575757', '#AEB8C1'],
  success: ['#00732E', '#6FD493'],
  'success-wash': ['#E3F4E8', '#12301D'],
  danger: ['#C41A15', '#FF938D'],
  'danger-wash': ['#FDECEB', '#3D1715'],
  warning: ['#6B4300', '#FFDD94'],
  'warning-wash': ['#FFE8B3', '#4A3508'],
};

// Mantine's colour names, as [text, wash, filled].
const PALETTE = {
  blue: ['accent', 'wash', 'var(--brand)'],
  green: ['success', 'success-wash', TOKENS.success[0]],
  red: ['danger', 'danger-wash', TOKENS.danger[0]],
  yellow: ['warning', 'warning-wash', TOKENS.warning[0]],
  gray: ['muted', 'surface', TOKENS.muted[0]],
};

const MANTINE_TOKENS = {
  body: 'ground',
  text: 'text',
  dimmed: 'muted',
  placeholder: 'muted',
  error: 'danger',
  anchor: 'accent',
  default: 'ground',
  'default-hover': 'surface',
  'default-color': 'text',
  'default-border': 'line',
  // Menus, notices and hovered rows in the dark.
  'dark-4': 'line',
  'dark-5': 'wash',
  'dark-6': 'surface',
};

const paletteVariables = ([name, [text, wash, filled]]) =>
  Object.entries({
    text: `var(--${text})`,
    outline: `var(--${text})`,
    'outline-hover': `var(--${wash})`,
    'light-color': `var(--${text})`,
    light: `var(--${wash})`,
    'light-hover': `color-mix(in srgb, var(--${wash}), var(--${text}) 6%)`,
    filled,
    'filled-hover': `color-mix(in srgb, ${filled}, black 15%)`,
  }).map(([part, value]) => [`--mantine-color-${name}-${part}`, value]);

const schemeVariables = (scheme) =>
  Object.fromEntries([
    ...Object.entries(TOKENS).map(([name, values]) => [
      `--${name}`,
      values[scheme],
    ]),
    ...Object.entries(MANTINE_TOKENS).map(([name, token]) => [
      `--mantine-color-${name}`,
      `var(--${token})`,
    ]),
    ...Object.entries(PALETTE).flatMap(paletteVariables),
  ]);

export const cssVariables = () => ({
  variables: {},
  light: schemeVariables(0),
  dark: schemeVariables(1),
});

const rem = (sizes) =>
  Object.fromEntries(
    Object.entries(sizes).map(([name, px]) => [name, `${px / 16}rem`]),
  );
const heading = (px) => ({fontSize: `${px / 16}rem`, lineHeight: 1.3});
const fontFamily = '"Nunito Variable", system-ui, sans-serif';

export const theme = createTheme({
  fontFamily,
  fontSizes: rem({xs: 14, sm: 16, md: 16, lg: 18, xl: 20}),
  spacing: rem({xs: 5, sm: 10, md: 15, lg: 20, xl: 30}),
  radius: rem({xs: 5, sm: 8, md: 10, lg: 15, xl: 30}),
  defaultRadius: 'sm',
  cursorType: 'pointer',
  respectReducedMotion: true,
  headings: {
    fontFamily,
    sizes: {h1: heading(24), h2: heading(20), h3: heading(18), h4: heading(16)},
  },
  components: {
    Badge: {
      defaultProps: {variant: 'light', radius: 'xs', size: 'lg', tt: 'none'},
    },
    // The placeholder is a child that a menu may not have.
    Menu: {
      defaultProps: {
        withInitialFocusPlaceholder: false,
        shadow: 'md',
        position: 'bottom-end',
      },
    },
    Checkbox: {defaultProps: {radius: 'xs'}},
    Paper: {defaultProps: {radius: 'md'}},
    Table: {defaultProps: {verticalSpacing: 'sm'}},
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
    },
  },
});
