import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider,
  type MD3Theme,
} from 'react-native-paper';

import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS, type Colors } from '@/constants/theme';

const fonts = configureFonts({
  config: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts,
    colors: { ...baseTheme.colors, ...colors },
  };
}

const LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS);
const DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS);

/** The theme of the phone's colour scheme, even inside a theme scope. */
export function useSystemTheme(): MD3Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** For what is dark in both themes, such as the capture bar and the markup toolbar. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactElement {
  return <ThemeProvider theme={DARK_THEME}>{children}</ThemeProvider>;
}

/** For what is white in both themes, such as the signature pad. */
export function LightThemeScope({ children }: PropsWithChildren): ReactElement {
  return <ThemeProvider theme={LIGHT_THEME}>{children}</ThemeProvider>;
}
