import { Stack } from 'expo-router';
import { useColors } from '@/components/ui/theme-scope';
import { useAppDispatch } from '@/lib/store/hooks';
import { noticeChanged } from '@/lib/store/slices/session';

export default function AdultLayout() {
  const dispatch = useAppDispatch();
  const contentStyle = { backgroundColor: useColors().screen };

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle }}
      screenListeners={{ focus: () => dispatch(noticeChanged(null)) }}
    />
  );
}
