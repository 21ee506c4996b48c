import {createTheme, useTheme} from '@rneui/themed';
import {darkColors, lightColors} from './variables/colors';

export {makeStyles} from '@rneui/themed';

export const THEMES = {
  light: createTheme({mode: 'light', lightColors, darkColors}),
  dark: createTheme({mode: 'dark', lightColors, darkColors}),
};

export const useColors = () => useTheme().theme.colors;
