import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getCircleStyle, radius, spacing } from '@/src/theme';
import { AppText } from './AppText';
import { GlassPanel } from './GlassPanel';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TABS = {
  index: { label: 'Home', icon: 'home' },
  explore: { label: 'Explore', icon: 'map' },
  fieldbook: { label: 'Fieldbook', icon: 'book' },
  learn: { label: 'Learn', icon: 'school' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function renderTab(routeName: keyof typeof TABS): ReactElement {
    const { label, icon } = TABS[routeName];
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'accent' : 'textMuted';
    return (
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        <AppText variant="footnote" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <LinearGradient colors={['transparent', colors.page]} style={StyleSheet.absoluteFill} />
      <GlassPanel role="tablist" style={styles.bar}>
        {renderTab('index')}
        {renderTab('explore')}
        <Touchable
          aria-label="Capture evidence"
          onPress={() => router.navigate('/capture')}
          style={styles.captureButton}
        >
          <Icon name="camera" size={24} color="onAccent" />
        </Touchable>
        {renderTab('fieldbook')}
        {renderTab('learn')}
      </GlassPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: spacing.md },
  bar: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  tab: { flex: 1, height: '100%', alignItems: 'center', justifyContent: 'center' },
  captureButton: {
    ...getCircleStyle(50),
    marginHorizontal: spacing.xs,
    backgroundColor: colors.accent,
  },
});
