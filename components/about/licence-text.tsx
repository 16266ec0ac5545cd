import { Text } from '@/components/ui/text';

export function LicenceText({ text }: { text: string }) {
  return (
    <Text accessibilityLanguage="en" className="text-xs text-muted-foreground">
      {text}
    </Text>
  );
}
