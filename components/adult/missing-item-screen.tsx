import { EmptyState } from '@/components/ui/empty-state';
import { AdultScreen, ScrollingContent } from './adult-screen';

interface MissingItemScreenProps {
  screenTitle: string;
  title: string;
  body: string;
}

/** Stands in for an editor whose route names no card or set. */
export function MissingItemScreen({ screenTitle, ...props }: MissingItemScreenProps) {
  return (
    <AdultScreen title={screenTitle}>
      <ScrollingContent>
        <EmptyState {...props} />
      </ScrollingContent>
    </AdultScreen>
  );
}
