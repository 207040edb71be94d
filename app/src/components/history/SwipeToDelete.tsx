import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAppContext } from '../../hooks/useAppContext';
import { fills, radii } from '../../theme';
import { AppText, Icon } from '../ui';

interface Props {
  isEnabled: boolean;
  onDelete: () => void;
  children: ReactNode;
}

const deleteDistance = 120;
const springConfig = { mass: 1, stiffness: 1200 };

/** The action is as wide as the row, so a row released past `deleteDistance` slides out entirely. */
export function SwipeToDelete({ isEnabled, onDelete, children }: Props) {
  const { t } = useTranslation();
  const { services } = useAppContext();

  function renderAction() {
    return (
      <View aria-hidden style={styles.action}>
        <Icon name="trash" color={fills.onPrimary} />
        <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.label}>
          {t('history.actions.delete')}
        </AppText>
      </View>
    );
  }

  return (
    <Swipeable
      enabled={isEnabled}
      rightThreshold={deleteDistance}
      animationOptions={springConfig}
      renderRightActions={renderAction}
      onSwipeableWillOpen={() => services.vibrate('selection')}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.row },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: 18,
    borderRadius: radii.row,
    backgroundColor: fills.danger,
  },
  label: { color: fills.onPrimary },
});
