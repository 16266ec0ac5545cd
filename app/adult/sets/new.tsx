import { SetEditorScreen } from '@/components/set-editor/set-editor-screen';

export default function NewSetRoute() {
  return <SetEditorScreen setId={null} />;
}
