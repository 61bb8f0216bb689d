import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { ColorScheme } from '@application/app-services';
import { DialogOutlet } from '@presentation/base/feedback/dialog-outlet';
import { ToastOutlet } from '@presentation/base/feedback/toast-outlet';
import { ThemeContext, THEMES } from '@presentation/base/theme/theme';
import { FONT_SOURCES } from '@presentation/base/theme/typography';
import { completeLaunch } from './launch';

interface AppShellProps {
  /** Null follows the system. */
  preferredScheme: ColorScheme | null;
  /** The splash screen stays until this is true. */
  isReady: boolean;
  children: ReactNode;
}

/** Provides what every screen relies on: fonts, theme, safe areas, gestures, dialogs and toasts. */
export function AppShell({ preferredScheme, isReady, children }: AppShellProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preferredScheme ?? systemScheme];
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const areFontsSettled = areFontsLoaded || fontError !== null;

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);
  useEffect(() => {
    if (isReady && areFontsSettled) completeLaunch();
  }, [isReady, areFontsSettled]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
          <DialogOutlet />
          {areFontsSettled && children}
          <ToastOutlet />
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
