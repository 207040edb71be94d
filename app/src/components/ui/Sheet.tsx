import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, fills, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const entryOffset = 320;
const dismissDistance = 90;
const dismissVelocity = 900;
const springConfig = { duration: 350, dampingRatio: 1 };

/**
 * A bottom sheet. iOS cannot present a modal while another one is closing, so change the content of
 * an open sheet instead of opening a second one from it.
 */
export function Sheet({ isOpen, ...panelProps }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={panelProps.onClose}
    >
      {/* An Android modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden onPress={panelProps.onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.container}>
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ title, onClose, footer, children }: Omit<Props, 'isOpen'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(entryOffset);
  useEffect(() => {
    offset.set(withSpring(0, springConfig));
  }, [offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > dismissDistance || velocityY > dismissVelocity) onClose();
      else offset.set(withSpring(0, springConfig));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { marginTop: insets.top + 24, paddingBottom: insets.bottom + 12 }, offsetStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = defineStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: fills.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.screen,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: spacing.screen, paddingTop: 4, paddingBottom: 8 },
  footer: { gap: 8, paddingHorizontal: spacing.screen, paddingTop: 10 },
}));
