import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { AppText, Icon, Touchable } from '../components/ui';
import { applyOpacity, defineStyles, fills, radii } from '../theme';
import type { TabRoutes } from './routes';
import { TabBarFade } from './TabBarFade';

const tabIcons = { Scanner: 'scan', History: 'time', Search: 'search', Settings: 'settings' } as const;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const highlightIndex = useSharedValue(state.index);
  useEffect(() => {
    highlightIndex.set(withSpring(state.index, { duration: 400, dampingRatio: 0.8 }));
  }, [highlightIndex, state.index]);
  const highlightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${highlightIndex.get() * 100}%` }],
  }));

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.anchor, { paddingBottom: Math.max(insets.bottom, 10) + 4 }]}
    >
      {state.routes[state.index]?.name !== 'Scanner' && <TabBarFade />}
      <View role="tablist" style={styles.bar}>
        <Animated.View
          style={[styles.highlight, { width: `${100 / state.routes.length}%` }, highlightStyle]}
        />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const color = isSelected ? 'selected' : 'textSecondary';

          function selectTab() {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!event.defaultPrevented) navigation.navigate(name);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`}
                size={22}
                color={color}
              />
              <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.05}>
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    marginHorizontal: 16,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 6px 20px rgba(11, 7, 22, 0.22)',
  },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: applyOpacity(colors.selected, 0.4),
    backgroundColor: applyOpacity(fills.selected, 0.16),
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 11 },
}));
