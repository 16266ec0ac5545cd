import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Picture } from './picture';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  body?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ title, body, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-6">
      <Picture imageAsset="brand-bird" size={112} />
      <Text role="heading" className="text-center font-bold text-lg">
        {title}
      </Text>
      {body !== undefined && (
        <Text className="max-w-sm text-center text-muted-foreground">{body}</Text>
      )}
      {children && <View className="pt-2">{children}</View>}
    </View>
  );
}
