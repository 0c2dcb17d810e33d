import { createContext, useContext, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

const PaletteContext = createContext(lightPalette);

export function PaletteProvider({ children }: PropsWithChildren) {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds the light and dark style sheets once, and returns a hook that selects between them. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create<Styles>(buildStyles(darkPalette));
  return function useStyles() {
    return usePalette().isDark ? darkStyles : lightStyles;
  };
}
