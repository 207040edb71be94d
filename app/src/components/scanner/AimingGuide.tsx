import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyOpacity, defineStyles, radii } from '../../theme';
import { AppText } from '../ui';
import { Viewfinder } from './Viewfinder';

const hintDelayMs = 5000;

/** The viewfinder and its caption, which becomes a hint after 5 s without a read. */
export function AimingGuide() {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isHintVisible, setIsHintVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsHintVisible(true), hintDelayMs);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <>
      <Viewfinder />
      <View style={styles.captionArea}>
        <View aria-live="polite" style={styles.caption}>
          <AppText variant="label" isCentered maxFontSizeMultiplier={1.3}>
            {isHintVisible ? t('scanner.hint') : t('scanner.aim')}
          </AppText>
        </View>
      </View>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  // The height fits the longer hint, so the viewfinder does not move when it appears.
  captionArea: { minHeight: 96, paddingTop: 16 },
  caption: {
    maxWidth: 320,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: applyOpacity(colors.background, 0.75),
  },
}));
