import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

const messageDurationMs = 3500;
const actionDurationMs = 7000;

/** Keeps the snackbar above the floating tab bar and pinned footers. */
const bottomOffset = 92;

const SnackbarContext = createContext<(content: SnackbarContent | null) => void>(() => undefined);

/** Returns a function that shows a short message above every screen, or hides it when passed null. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeoutId = setTimeout(
      () => setContent(null),
      content.action ? actionDurationMs : messageDurationMs,
    );
    return () => clearTimeout(timeoutId);
  }, [content]);

  function runAction() {
    setContent(null);
    content?.action?.onPress();
  }

  return (
    <SnackbarContext value={setContent}>
      {children}
      {content && (
        <View style={[styles.anchor, { bottom: insets.bottom + bottomOffset }]}>
          <Animated.View entering={FadeInDown.duration(180)} style={styles.snackbar}>
            <AppText style={styles.message}>{content.message}</AppText>
            {content.action && <TextButton label={content.action.label} onPress={runAction} />}
          </Animated.View>
        </View>
      )}
    </SnackbarContext>
  );
}

const useStyles = defineStyles((colors) => ({
  anchor: { position: 'absolute', left: spacing.screen, right: spacing.screen, pointerEvents: 'box-none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 18,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 6px 20px rgba(11, 7, 22, 0.28)',
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: 14 },
}));
