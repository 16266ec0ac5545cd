import { Redirect, useLocalSearchParams } from 'expo-router';
import { PartScreen } from '@/components/card-grid/part-screen';
import { parts } from '@/lib/content/library';

export default function PartRoute() {
  const { partId } = useLocalSearchParams<{ partId: string }>();
  const part = parts.find(({ id }) => id === partId);

  return part ? <PartScreen key={part.id} part={part} /> : <Redirect href="/" />;
}
