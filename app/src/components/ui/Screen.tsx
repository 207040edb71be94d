import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, spacing } from '../../theme';

interface Props {
  /** Drawn behind everything else, such as a camera preview. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** Stays above the home indicator, the tab bar and the keyboard. */
  footer?: ReactNode;
  /** Pass false for a child that scrolls by itself. It gets no padding and must apply `useBottomInset`. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The height at the bottom that the floating tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const safeAreaInset = useSafeAreaInsets().bottom;
  return useContext(BottomTabBarHeightContext) ?? safeAreaInset;
}

export function Screen({ backdrop, header, footer, isScrollable = true, scrollRef, children }: Props) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
    // The keyboard covers the bottom inset, which the offset subtracts.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      {backdrop}
      <View style={{ paddingTop: topInset }}>{header}</View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.screen + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset + 12 }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.screen, paddingTop: 4 },
  footer: { gap: 8, paddingHorizontal: spacing.screen, paddingTop: 10 },
}));
