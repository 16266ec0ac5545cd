import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { SoundToggle } from '@/components/child/sound-toggle';
import { Button } from '@/components/ui/button';
import { SafeArea } from '@/components/ui/safe-area';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/ui/text';
import { useIsKeyboardVisible } from '@/components/ui/use-is-keyboard-visible';
import { isShortWindow } from '@/components/ui/window-size';
import { NoticeBanner } from './notice-banner';

interface AdultScreenProps {
  title: string;
  hasBackButton?: boolean;
  /** The main action, which stays clear of the keyboard and the safe area. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every adult screen. `children` must scroll: a list, or `ScrollingContent`. */
export function AdultScreen({ title, hasBackButton = true, footer, children }: AdultScreenProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  // Collapsed rather than unmounted, because the footer has state.
  const isFooterCollapsed = useIsKeyboardVisible() && isShortWindow(windowSize);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <SafeArea className="bg-screen">
        <View className="w-full max-w-content flex-1 self-center">
          <View className="flex-row items-center gap-1 px-4 py-2">
            {hasBackButton && (
              <Button
                variant="ghost"
                icon={ChevronLeft}
                label={t('common.back')}
                isLabelHidden
                className="-ml-3"
                onPress={() => router.back()}
              />
            )}
            <Text
              role="heading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="flex-1 font-bold text-xl"
            >
              {title}
            </Text>
            <SoundToggle isAdultMode />
          </View>
          <View className="flex-1">{children}</View>
          <NoticeBanner />
        </View>
        {footer && (
          <View className={isFooterCollapsed ? 'h-0 overflow-hidden' : 'border-t border-border'}>
            <View className="w-full max-w-content gap-1 self-center px-4 py-3">{footer}</View>
          </View>
        )}
      </SafeArea>
    </KeyboardAvoidingView>
  );
}

export function ScrollingContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-4 pb-4 pt-1">
      {children}
    </ScrollView>
  );
}

/** Props that every virtualized list of an adult screen shares. */
export const ADULT_LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 },
  keyboardShouldPersistTaps: 'handled',
  // The default keeps the first visible row in position, which scrolls a filtered list at random.
  maintainVisibleContentPosition: { disabled: true },
} as const;
