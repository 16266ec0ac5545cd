import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { i18n } from '@/lib/i18n/i18n';
import { useServices } from '@/lib/services/context';
import { useAppDispatch, useSetting } from '@/lib/store/hooks';
import { selectSettings } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/store';
import { enterBackground, enterForeground, launchApp } from '@/lib/store/thunks/lifecycle';
import { withTimeout } from '@/lib/timeout';

const LAUNCH_TIMEOUT_MS = 5000;

const FONTS = {
  BeVietnamPro_400Regular,
  BeVietnamPro_600SemiBold,
  BeVietnamPro_700Bold,
};

/** Launches the app and follows its state. Returns whether launch has finished. */
export function useAppLifecycle(): boolean {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { system } = useServices();
  const language = useSetting('language');
  const appearance = useSetting('appearance');
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A failure or a stall must not leave the child without a voice behind the splash.
    const loading = Promise.allSettled([dispatch(launchApp()), loadFonts(FONTS)]);
    void withTimeout(loading, LAUNCH_TIMEOUT_MS, null).then(() => {
      // The settings and isReady can commit together, before the layout effect below has run.
      void i18n.changeLanguage(selectSettings(store.getState()).language);
      setIsReady(true);
    });

    const subscription = AppState.addEventListener('change', (status) =>
      dispatch(status === 'active' ? enterForeground() : enterBackground()),
    );
    return () => subscription.remove();
  }, [dispatch, store]);

  // Layout effects, so that no frame is drawn in the previous language or appearance.
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useLayoutEffect(() => system.applyAppearance(appearance), [system, appearance]);

  useEffect(() => {
    if (isReady) system.hideSplash();
  }, [system, isReady]);

  return isReady;
}
