import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="chip" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { textTransform: 'uppercase', letterSpacing: 0.6 } });
