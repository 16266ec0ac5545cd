import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { i18n } from '@/lib/i18n/i18n';
import { ServicesContext } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';
import { createAppStore } from '@/lib/store/store';
import { ThemeScope, useScheme } from './ui/theme-scope';
import { useAppLifecycle } from './use-app-lifecycle';

function AppShell({ children }: { children: ReactNode }) {
  const isReady = useAppLifecycle();
  const scheme = useScheme();

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeScope className="flex-1 bg-screen">{children}</ThemeScope>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </GestureHandlerRootView>
  );
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [store] = useState(() => createAppStore(services));

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <AppShell>{children}</AppShell>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
