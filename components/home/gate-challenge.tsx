import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { mergeClasses } from '@/lib/theme/class-names';

const DIGIT_COUNT = 3;
const KEYPAD_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

/** Distinct digits, so that tapping one key repeatedly never passes. */
function createDigits(): number[] {
  const digits = new Set<number>();
  while (digits.size < DIGIT_COUNT) digits.add(1 + Math.floor(Math.random() * 9));
  return [...digits];
}

export function GateChallenge({ onPass, onClose }: { onPass: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  const [expectedDigits, setExpectedDigits] = useState(createDigits);
  const [enteredDigits, setEnteredDigits] = useState<number[]>([]);
  const [isRetry, setIsRetry] = useState(false);
  const digitWords = t('gate.digitWords').split(' ');
  const challenge = expectedDigits.map((digit) => digitWords[digit]).join(', ');
  useAnnouncement(isRetry ? `${t('gate.retry')} ${challenge}` : undefined);

  function enterDigit(digit: number) {
    const digits = [...enteredDigits, digit];
    if (digits.length < DIGIT_COUNT) {
      setEnteredDigits(digits);
    } else if (digits.join() === expectedDigits.join()) {
      onPass();
    } else {
      setExpectedDigits(createDigits());
      setEnteredDigits([]);
      setIsRetry(true);
    }
  }

  return (
    <Dialog title={t('menu.title')} onClose={onClose}>
      <Text className="text-muted-foreground">{t(isRetry ? 'gate.retry' : 'gate.challenge')}</Text>
      <Text testID="gate-words" className="text-center font-bold text-2xl text-primary">
        {challenge}
      </Text>
      <View className="flex-row justify-center gap-3">
        {expectedDigits.map((digit, index) => (
          <View
            key={digit}
            className={mergeClasses(
              'size-3.5 rounded-full border-2 border-primary',
              index < enteredDigits.length ? 'bg-primary' : 'bg-transparent',
            )}
          />
        ))}
      </View>
      <View className="gap-2">
        {KEYPAD_ROWS.map((row, index) => (
          <View key={index} className="flex-row gap-2">
            {row.map((digit) => (
              <Button
                key={digit}
                variant="outline"
                size="large"
                label={String(digit)}
                className="flex-1"
                onPress={() => enterDigit(digit)}
              />
            ))}
          </View>
        ))}
      </View>
      <Button variant="ghost" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
