import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/components/app-root';
import { createDeviceServices } from '@/lib/device/device-services';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
