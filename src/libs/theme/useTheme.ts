import { StyleSheet, useColorScheme } from 'react-native';
import { type Palette, palettes } from './palette';

export const useThemeName = (): 'light' | 'dark' =>
  useColorScheme() === 'dark' ? 'dark' : 'light';

export const usePalette = (): Palette => palettes[useThemeName()];

/** Makes a hook that gives the stylesheet in the present theme. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): (() => Styles) => {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
};
