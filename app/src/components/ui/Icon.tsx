import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme, type TextColor } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  /** A theme token, or a hexadecimal color for an icon on a fill. */
  color?: TextColor | `#${string}`;
}

export function Icon({ name, size = 20, color = 'text' }: Props) {
  const colors: Partial<Record<string, string>> = useTheme().colors;
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
