const ALWAYS = {
  onBrand: '#FFFFFF',
  white: '#FFFFFF',
  black: '#000000',
  alert: '#C41A15',
  callControl: '#3A4753',
  callAnswer: '#00732E',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const lightColors = {
  ...ALWAYS,
  brand: '#0077C8',
  accent: '#0065AD',
  heading: '#06038D',
  tint: '#B3D6EF',
  wash: '#E8F3FB',
  ground: '#FFFFFF',
  surface: '#F2F4F4',
  line: '#CDD2D4',
  text: '#333333',
  muted: '#575757',
  success: '#00732E',
  successWash: '#E1F4E7',
  danger: '#C41A15',
  dangerWash: '#FDECEB',
  warning: '#6B4300',
  warningWash: '#FFE8B3',
};

export const darkColors = {
  ...ALWAYS,
  brand: '#0B5C97',
  accent: '#7CC0F0',
  heading: '#C9DDFB',
  tint: '#1F4462',
  wash: '#152B3D',
  ground: '#10161C',
  surface: '#1B242D',
  line: '#3A4753',
  text: '#ECEFF1',
  muted: '#AEB8C1',
  success: '#6FD493',
  successWash: '#12301D',
  danger: '#FF938D',
  dangerWash: '#3D1715',
  warning: '#FFDD94',
  warningWash: '#4A3508',
};

// tone: [foreground, background]
export const TONES = {
  info: ['accent', 'wash'],
  neutral: ['muted', 'surface'],
  success: ['success', 'successWash'],
  warning: ['warning', 'warningWash'],
  danger: ['danger', 'dangerWash'],
};
