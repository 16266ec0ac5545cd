import { useLocalSearchParams } from 'expo-router';
import { SetEditorScreen } from '@/components/set-editor/set-editor-screen';

export default function EditSetRoute() {
  const { setId } = useLocalSearchParams<{ setId: string }>();

  return <SetEditorScreen setId={setId} />;
}
