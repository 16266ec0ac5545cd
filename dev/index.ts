import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/components/app-root';
import { createBrowserServices } from './services/browser-services';

void createBrowserServices().then((services) =>
  registerRootComponent(() => createElement(App, { services })),
);
