import { useLocalSearchParams } from 'expo-router';
import { CardEditorScreen } from '@/components/card-editor/card-editor-screen';

export default function CardEditorRoute() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();

  return <CardEditorScreen cardId={cardId} />;
}
