import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, spacing, type TextColor } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  color?: TextColor;
  /** Replaces the chevron; null shows nothing. */
  accessory?: ReactNode;
}

export function ListRow({ title, description, icon, color, accessory, ...touchableProps }: ListRowProps) {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </View>
      {accessory === undefined ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : accessory}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 1 },
}));
