import { useLocalSearchParams } from 'expo-router';
import { HelpScreen } from '@/components/help/help-screen';

export default function HelpRoute() {
  const { section } = useLocalSearchParams<{ section?: string }>();

  return <HelpScreen expandedSection={section} />;
}
