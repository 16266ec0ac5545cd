import { Text } from './text';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" className="-mb-2 px-1 font-semibold text-sm text-muted-foreground">
      {title}
    </Text>
  );
}
