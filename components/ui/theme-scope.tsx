import { vars } from 'nativewind';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';
import type { PartId } from '@/lib/content/types';
import { useSetting } from '@/lib/store/hooks';
import palette from '@/lib/theme/palette.json';

type Colors = typeof palette.light.base & typeof palette.light.parts.know;
export type ColorToken = keyof Colors;

function getColors(scheme: 'light' | 'dark', partId?: PartId): Colors {
  const { base, parts } = palette[scheme];
  // Outside a part, the part tokens take the app's own hue.
  const partColors = partId
    ? parts[partId]
    : { part: base['primary-muted'], 'part-border': base.border, 'part-foreground': base.primary };
  return { ...base, ...partColors };
}

const ColorsContext = createContext(getColors('light'));

export function useScheme(): 'light' | 'dark' {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  if (appearance !== 'system') return appearance;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

/** Token values for props that take a colour rather than a class. */
export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** A view that defines the colour tokens for its children, in the hue of `partId` if given. */
export function ThemeScope({ partId, children, ...props }: ViewProps & { partId?: PartId }) {
  const scheme = useScheme();
  const colors = useMemo(() => getColors(scheme, partId), [scheme, partId]);
  const variables = useMemo(() => vars(colors), [colors]);

  return (
    <ColorsContext value={colors}>
      <View {...props} style={variables}>
        {children}
      </View>
    </ColorsContext>
  );
}
