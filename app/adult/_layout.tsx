import { Stack } from 'expo-router';
import { useColors } from '@/components/ui/theme-scope';
import { useAppDispatch } from '@/lib/store/hooks';
import { noticeChanged } from '@/lib/store/slices/session';

export default function AdultLayout() {
  const dispatch = useAppDispatch();
  const contentStyle = { backgroundColor: useColors().screen };

  return (
    <Stack
      // iOS 26 otherwise swipes back from anywhere, which takes over a held button or the slider.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, contentStyle }}
      screenListeners={{ focus: () => dispatch(noticeChanged(null)) }}
    />
  );
}
