import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/icon';
import { useAppDispatch, useSetting } from '@/lib/store/hooks';
import { unlockAdultMode } from '@/lib/store/thunks/lifecycle';
import { GateChallenge } from './gate-challenge';
import { ProgressRing } from './progress-ring';

const GATE_HOLD_MS = 3000;
// The default of 10 pt is less than a finger drifts in three seconds.
const MAX_DRIFT_DISTANCE = 60;

export function AdultGate() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requiresChallenge = useSetting('gateChallenge');
  const [isHolding, setIsHolding] = useState(false);
  const [isChallengeOpen, setIsChallengeOpen] = useState(false);

  function completeHold() {
    setIsHolding(false);
    if (requiresChallenge) setIsChallengeOpen(true);
    else dispatch(unlockAdultMode());
  }

  const holdGesture = Gesture.LongPress()
    .withTestId('adult-gate')
    .runOnJS(true)
    .minDuration(GATE_HOLD_MS)
    .maxDistance(MAX_DRIFT_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsHolding(true))
    .onStart(completeHold)
    .onFinalize(() => setIsHolding(false));

  return (
    <>
      <GestureDetector gesture={holdGesture}>
        <View
          accessible
          role="button"
          aria-label={t('menu.title')}
          accessibilityHint={t('gate.holdHint')}
          // Not the default action, which a child who uses a switch would trigger.
          accessibilityActions={[{ name: 'longpress', label: t('gate.open') }]}
          onAccessibilityAction={completeHold}
          collapsable={false}
          className="size-14 items-center justify-center"
        >
          <Icon icon={Settings} color="control" />
          {isHolding && <ProgressRing size={56} durationMs={GATE_HOLD_MS} />}
        </View>
      </GestureDetector>
      {isChallengeOpen && (
        <GateChallenge
          onPass={() => dispatch(unlockAdultMode())}
          onClose={() => setIsChallengeOpen(false)}
        />
      )}
    </>
  );
}
