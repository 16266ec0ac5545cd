import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { CardPicture } from '@/components/ui/card-picture';
import { ConfirmationDialog } from '@/components/ui/confirmation';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { getCardText } from '@/lib/content/locale';
import type { Card } from '@/lib/content/types';
import { useAppDispatch, useAppSelector, useLocale } from '@/lib/store/hooks';
import { selectIsRecorderBusy, selectPhoto } from '@/lib/store/selectors';
import { deleteMedia } from '@/lib/store/thunks/media';
import { replacePhoto, type PhotoSource } from '@/lib/store/thunks/photos';
import { playCard, stopPlayback } from '@/lib/store/thunks/playback';
import { PreviewDialog } from './preview-dialog';

const MAX_PICTURE_SIDE = 280;
// Keeps the sentence in view above the Record button on a short screen.
const PICTURE_TO_WINDOW_RATIO = 0.23;

export function PicturePanel({ card }: { card: Card }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { height } = useWindowDimensions();
  const photo = useAppSelector((state) => selectPhoto(state, card.id));
  const isRecorderBusy = useAppSelector(selectIsRecorderBusy);
  const [step, setStep] = useState<'source' | 'picking' | 'preview' | 'reset' | null>(null);
  const isBusy = isRecorderBusy || step === 'picking';
  const side = Math.min(MAX_PICTURE_SIDE, Math.round(height * PICTURE_TO_WINDOW_RATIO));

  async function pickFrom(source: PhotoSource) {
    setStep('picking');
    await dispatch(replacePhoto(card.id, source));
    setStep(null);
  }

  function closePreview() {
    dispatch(stopPlayback());
    setStep(null);
  }

  return (
    <Panel className="gap-3 p-4 pb-2">
      <View
        className="self-center overflow-hidden rounded-card bg-picture"
        style={{ width: side, height: side }}
      >
        <CardPicture card={card} />
      </View>
      <Text role="heading" className="text-center font-bold text-lg">
        {getCardText(card, locale)}
      </Text>
      {/* Inline, because iOS cannot present its picker while a dialog is being dismissed. */}
      {step === 'source' && !isBusy ? (
        <View className="gap-1">
          <ButtonRow>
            <Button
              icon={Camera}
              label={t('editor.takePhoto')}
              onPress={() => void pickFrom('camera')}
            />
            <Button
              icon={Images}
              label={t('editor.pickPhoto')}
              onPress={() => void pickFrom('library')}
            />
          </ButtonRow>
          <Button variant="ghost" label={t('common.cancel')} onPress={() => setStep(null)} />
        </View>
      ) : (
        <View className="gap-1">
          <ButtonRow>
            <Button
              variant="outline"
              icon={Camera}
              label={t(step === 'picking' ? 'common.saving' : 'editor.replace')}
              disabled={isBusy}
              onPress={() => setStep('source')}
            />
            <Button
              variant="outline"
              icon={Play}
              label={t('editor.preview')}
              disabled={isBusy}
              onPress={() => {
                setStep('preview');
                dispatch(playCard(card));
              }}
            />
          </ButtonRow>
          <Button
            variant="ghost"
            icon={RotateCcw}
            label={t('editor.reset')}
            disabled={isBusy || !photo}
            onPress={() => setStep('reset')}
          />
        </View>
      )}
      {step === 'preview' && <PreviewDialog card={card} onClose={closePreview} />}
      {step === 'reset' && photo && (
        <ConfirmationDialog
          title={t('editor.resetTitle')}
          body={t('editor.resetBody')}
          confirmLabel={t('editor.resetConfirm')}
          onConfirm={() => void dispatch(deleteMedia({ type: 'photo', data: photo }))}
          onClose={() => setStep(null)}
        />
      )}
    </Panel>
  );
}
