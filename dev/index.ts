import './preview.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/components/app-root';
import { cancelCoveredClicks } from './cancel-covered-clicks';
import { createBrowserServices } from './services/browser-services';

cancelCoveredClicks();
void createBrowserServices().then((services) =>
  registerRootComponent(() => createElement(App, { services })),
);
