import { Stack } from 'expo-router';
import { useColors } from '@/components/ui/theme-scope';
import { useAppSelector } from '@/lib/store/hooks';

export { ErrorScreen as ErrorBoundary } from '@/components/error-screen';

export default function RootLayout() {
  const isAdultUnlocked = useAppSelector((state) => state.session.isAdultUnlocked);
  const contentStyle = { backgroundColor: useColors().screen };

  // Only one mode's routes exist at a time, so neither Back nor a link crosses the gate.
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false, contentStyle }}
    >
      <Stack.Protected guard={!isAdultUnlocked}>
        <Stack.Screen name="index" />
        <Stack.Screen name="part/[partId]" />
      </Stack.Protected>
      <Stack.Protected guard={isAdultUnlocked}>
        <Stack.Screen name="adult" />
      </Stack.Protected>
    </Stack>
  );
}
