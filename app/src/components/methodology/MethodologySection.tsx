import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../ui';

interface Props extends Pick<ViewProps, 'onLayout' | 'children'> {
  title: string;
}

export function MethodologySection({ title, onLayout, children }: Props) {
  return (
    <View onLayout={onLayout} style={styles.section}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 12, paddingTop: 4, paddingBottom: 12 } });
