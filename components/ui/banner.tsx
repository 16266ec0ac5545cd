import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/theme/class-names';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  title: string;
  body: string;
  isError?: boolean;
  action?: BannerAction;
  onClose?: () => void;
}

export function Banner({ title, body, isError = false, action, onClose }: BannerProps) {
  const { t } = useTranslation();

  return (
    <View
      role="alert"
      className={mergeClasses(
        'gap-3 rounded-card border p-4',
        isError ? 'border-destructive bg-destructive-muted' : 'border-primary bg-primary-muted',
      )}
    >
      <View className="flex-row items-start gap-3">
        <Icon
          icon={isError ? CircleAlert : Info}
          color={isError ? 'destructive' : 'primary'}
          size={22}
        />
        <View className="flex-1 gap-0.5">
          <Text className="font-semibold">{title}</Text>
          <Text className="text-sm">{body}</Text>
        </View>
        {onClose && (
          <Button
            variant="ghost"
            icon={X}
            label={t('common.close')}
            isLabelHidden
            className="-m-3"
            onPress={onClose}
          />
        )}
      </View>
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}
