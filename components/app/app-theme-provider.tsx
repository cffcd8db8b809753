import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';

import { useSystemTheme } from '@/components/ui/paper-theme';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Follows the system's colour scheme, and renders nothing until the bundled fonts are ready. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const paperTheme = useSystemTheme();
  const navigationTheme = paperTheme.dark ? DarkTheme : DefaultTheme;
  const { background } = paperTheme.colors;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <PaperProvider theme={paperTheme}>
      <ThemeProvider value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
