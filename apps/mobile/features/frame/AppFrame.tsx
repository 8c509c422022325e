import { router, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AccountContext, useRuntime } from '../../runtime';
import { ModalSheets, PALETTES, shieldLastTap, TapShield, ThemeContext, Toasts } from '../../ui';
import { SignedIn } from '../account';
import { useAutoTheme } from './useAutoTheme';

/** Navigating to the map from another screen would mount a second one. */
const open = (path: string) => (path === '/' ? router.dismissTo(path) : router.navigate(path));

/** What surrounds every screen: the account, the theme, the stack, modal sheets and toasts. */
export function AppFrame() {
  const { session, device } = useRuntime();
  const account = useStore(session.store, (state) => state.account);
  const theme = useAutoTheme(account);
  const ground = { flex: 1, backgroundColor: PALETTES[theme].ground };

  useEffect(() => device.notifications.onTap(open), [device]);

  return (
    <AccountContext value={account}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView style={ground}>
          <StatusBar style={theme === 'night' ? 'light' : 'dark'} />
          <TapShield>
            <Stack
              screenOptions={{ headerShown: false, contentStyle: ground }}
              screenListeners={{ state: shieldLastTap }}
              screenLayout={({ route, children }) =>
                route.name === 'sign-in' ? children : <SignedIn>{children}</SignedIn>
              }
              layout={({ state, children }) => (
                <>
                  {children}
                  {account && <ModalSheets screenKey={state.routes[state.index]?.key} />}
                </>
              )}
            />
            <Toasts />
          </TapShield>
        </GestureHandlerRootView>
      </ThemeContext>
    </AccountContext>
  );
}
