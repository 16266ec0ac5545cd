import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ADULT_LIST_PROPS, AdultScreen } from '@/components/adult/adult-screen';
import { ReturnToChildButton } from '@/components/adult/return-to-child-button';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Panel, PanelSegment } from '@/components/ui/panel';
import type { CardSet } from '@/lib/storage/schemas';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectSet, selectSets } from '@/lib/store/selectors';
import { checkSetLimit } from '@/lib/store/thunks/sets';
import { SetActionsDialog } from './set-actions-dialog';
import { SetRadioRow, SetRow } from './set-row';

export function SetsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sets = useAppSelector(selectSets);
  const [menuSetId, setMenuSetId] = useState<string | null>(null);
  const menuSet = useAppSelector((state) => selectSet(state, menuSetId));
  const listRef = useRef<FlashListRef<CardSet>>(null);
  const previousSetCount = useRef(sets.length);

  // A new set is the last row, which may be out of view.
  useEffect(() => {
    if (sets.length > previousSetCount.current) listRef.current?.scrollToEnd({ animated: true });
    previousSetCount.current = sets.length;
  }, [sets.length]);

  const footer = (
    <ButtonRow>
      <Button
        size="large"
        icon={Plus}
        label={t('sets.newSet')}
        onPress={() => dispatch(checkSetLimit()) && router.navigate('/adult/sets/new')}
      />
      <ReturnToChildButton variant="outline" />
    </ButtonRow>
  );

  return (
    <AdultScreen title={t('sets.title')} footer={footer}>
      <FlashList
        {...ADULT_LIST_PROPS}
        ref={listRef}
        data={sets}
        keyExtractor={(set) => set.id}
        renderItem={({ item, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === sets.length - 1}>
            <SetRow set={item} onOpenMenu={setMenuSetId} />
          </PanelSegment>
        )}
        ListHeaderComponent={
          <View className="pb-4">
            <Panel>
              <SetRadioRow setId={null} title={t('sets.noSet')} />
            </Panel>
          </View>
        }
        ListEmptyComponent={<EmptyState title={t('sets.emptyTitle')} body={t('sets.emptyBody')} />}
      />
      {menuSet && <SetActionsDialog set={menuSet} onClose={() => setMenuSetId(null)} />}
    </AdultScreen>
  );
}
