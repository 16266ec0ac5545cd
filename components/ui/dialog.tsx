import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { SafeArea } from './safe-area';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

interface DialogProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
  /** Ignores a tap outside, for a dialog that holds typed text. */
  isPersistent?: boolean;
}

/**
 * A sheet at the bottom of the screen, shown while mounted. iOS cannot present a modal while it
 * dismisses another, so a flow of several steps changes the content of one dialog.
 */
export function Dialog({ title, children, onClose, isPersistent = false }: DialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope className="flex-1">
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={isPersistent}
          className="absolute inset-0 bg-scrim"
          onPress={onClose}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1">
          <SafeArea pointerEvents="box-none" className="items-center justify-end sm:justify-center">
            <View className="w-full max-w-md shrink p-3" onAccessibilityEscape={onClose}>
              <ScrollView
                className="grow-0 rounded-tile bg-card"
                contentContainerClassName="gap-4 p-5"
                keyboardShouldPersistTaps="handled"
                bounces={false}
              >
                <Text role="heading" className="font-bold text-lg">
                  {title}
                </Text>
                {children}
              </ScrollView>
            </View>
          </SafeArea>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
