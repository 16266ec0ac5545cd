import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Icon } from './icon';
import { Input } from './input';

interface SearchInputProps {
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchInput({ query, onChange, onFocus }: SearchInputProps) {
  const { t } = useTranslation();

  return (
    <Input
      aria-label={t('common.searchCards')}
      placeholder={t('common.searchCards')}
      value={query}
      onChangeText={onChange}
      onFocus={onFocus}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon icon={Search} color="muted-foreground" />}
      trailing={
        query !== '' && (
          <Button
            variant="ghost"
            icon={X}
            label={t('common.clearSearch')}
            isLabelHidden
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
