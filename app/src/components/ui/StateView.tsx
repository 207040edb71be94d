import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SceneArt, type SceneName } from '../illustrations/SceneArt';
import { AppText } from './AppText';

interface Props {
  scene: SceneName;
  title: string;
  message?: string;
  /** The action, and anything else below the message. */
  children?: ReactNode;
}

/** Below this height, a full-size illustration would push the action off the screen. */
const compactWindowHeight = 660;

/** An empty, locked or error state: an illustration, one sentence and one action. */
export function StateView({ scene, title, message, children }: Props) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <SceneArt name={scene} size={height < compactWindowHeight ? 104 : Math.min(220, height * 0.25)} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, paddingVertical: 12 },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320, gap: 10, marginTop: 12 },
});
