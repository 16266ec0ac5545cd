import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { Text } from './text';

interface ConfirmationProps {
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

/** The content of a dialog that asks before a destructive action. */
export function Confirmation(props: ConfirmationProps) {
  const { body, confirmLabel, cancelLabel, onConfirm, onClose } = props;
  const { t } = useTranslation();

  return (
    <>
      <Text className="text-muted-foreground">{body}</Text>
      <ButtonRow>
        <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </ButtonRow>
    </>
  );
}

export function ConfirmationDialog({ title, ...props }: ConfirmationProps & { title: string }) {
  return (
    <Dialog title={title} onClose={props.onClose}>
      <Confirmation {...props} />
    </Dialog>
  );
}
