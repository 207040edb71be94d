import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Screen } from '../../ui';

/** The parts that stay the same while the camera, a taken photo and the permission state alternate. */
export interface CaptureChrome {
  header: ReactNode;
  submitButton: ReactNode;
}

interface Props extends CaptureChrome {
  backdrop?: ReactNode;
  controls: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

export function CaptureLayout({
  controls,
  submitButton,
  isScrollable = false,
  children,
  ...screenProps
}: Props) {
  const footer = (
    <>
      <View style={styles.controls}>{controls}</View>
      {submitButton}
    </>
  );
  return (
    <Screen {...screenProps} isScrollable={isScrollable} footer={footer}>
      {isScrollable ? children : <View style={styles.body}>{children}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 10, paddingHorizontal: spacing.screen, paddingTop: 12 },
  controls: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginBottom: 4,
  },
});
