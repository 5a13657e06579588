import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { SheetProvider } from '../context/SheetContext';
import { TapCooldownProvider } from '../context/TapCooldownContext';
import { ToastHost } from '../context/ToastContext';
import { palettes } from '../theme/colors';
import { useThemeName } from '../theme/ThemeContext';
import { Interruptions } from './Interruptions';
import { RootStack } from './RootStack';

export const RootNavigator = (): ReactNode => {
  const themeName = useThemeName();
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState<string>();
  const updateRouteName = (): void => setRouteName(navigationRef.getCurrentRoute()?.name);

  const navigationTheme = useMemo(() => {
    const baseTheme = themeName === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: palettes[themeName].background },
    };
  }, [themeName]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <StatusBar style={themeName === 'dark' || routeName === 'Craving' ? 'light' : 'dark'} />
      <ToastHost>
        <TapCooldownProvider>
          <SheetProvider>
            <RootStack />
            {routeName && <Interruptions routeName={routeName} />}
          </SheetProvider>
        </TapCooldownProvider>
      </ToastHost>
    </NavigationContainer>
  );
};
