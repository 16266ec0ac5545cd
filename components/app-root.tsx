import '@/global.css';
import { ExpoRoot } from 'expo-router';
import type { Services } from '@/lib/services/types';
import { AppProviders } from './app-providers';

const routeContext = require.context('../app', true, /\.tsx?$/);

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
