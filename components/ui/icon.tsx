import type { LucideIcon } from 'lucide-react-native';
import { useColors, type ColorToken } from './theme-scope';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps) {
  return <Glyph aria-hidden color={useColors()[color]} size={size} />;
}
