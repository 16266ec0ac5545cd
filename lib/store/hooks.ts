import { useDispatch, useSelector } from 'react-redux';
import type { Locale } from '@/lib/content/locale';
import type { Settings } from '@/lib/storage/schemas';
import { selectLocale, selectSettings } from './selectors';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppSelector((state) => selectSettings(state)[name]);
}

export function useLocale(): Locale {
  return useAppSelector(selectLocale);
}
