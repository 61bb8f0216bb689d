import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '@presentation/base/theme/theme';
import { strings } from '@presentation/i18n/strings';
import { createLinking } from './linking';
import type { StackParams } from './routes';
import { STACK_PRESENTATION } from './scene';
import { renderScreenBoundary } from './screen-boundary';

export const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_TITLES = new Map<string | undefined, string>(Object.entries(strings.screenTitles));

function formatDocumentTitle(_options: unknown, route: { name: string } | undefined): string {
  return [SCREEN_TITLES.get(route?.name), strings.common.appName].filter(Boolean).join(' · ');
}

interface RootStackProps {
  paths: LinkingOptions<StackParams>['config'];
  /** Stack.Screen elements. */
  children: ReactNode;
}

export function RootStack({ paths, children }: RootStackProps): ReactElement {
  const { colors, scheme } = useTheme();
  const linking = useMemo(() => createLinking(paths), [paths]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.line,
        notification: colors.primary,
      },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ formatter: formatDocumentTitle }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
        screenLayout={renderScreenBoundary}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
