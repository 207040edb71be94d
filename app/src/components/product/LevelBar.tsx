import { View } from 'react-native';
import { applyOpacity, defineStyles, fills } from '../../theme';

const penaltyColors = [fills.excellent, fills.good, fills.mediocre, fills.poor];
const bonusColors = [0.25, 0.5, 0.75, 1].map((opacity) => applyOpacity(fills.excellent, opacity));
const markerSize = 14;

/** Four bands with a marker at `level`, from 0 to 1. The row's text states the same level. */
export function LevelBar({ level, isBonus }: { level: number; isBonus: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {(isBonus ? bonusColors : penaltyColors).map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.band, { backgroundColor }]} />
      ))}
      <View style={styles.markerTrack}>
        <View style={[styles.marker, { left: `${level * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: { height: markerSize, flexDirection: 'row', alignItems: 'center', gap: 3, marginTop: 6 },
  band: { flex: 1, height: 6, borderRadius: 3 },
  markerTrack: { position: 'absolute', top: 0, left: -3, right: markerSize - 3 },
  marker: {
    width: markerSize,
    height: markerSize,
    borderRadius: markerSize / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
