import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { useTabBarOffset } from '../components/layout/useBottomClearance';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { SyncIndicator } from '../screens/sync/SyncIndicator';
import { FLOATING_SHADOW, getTint } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { getTabRouteName, TAB_ICONS, TAB_NAMES } from './tabs';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useTabBarOffset();

  function selectTab(index: number, routeName: string): void {
    // The active tab's stack responds to this event by returning to its root.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(routeName);
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <View style={styles.scrim} />
      <View role="tablist" style={styles.capsule}>
        {TAB_NAMES.map((name, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => selectTab(index, getTabRouteName(name))}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon
                name={TAB_ICONS[name][isActive ? 'activeIcon' : 'icon']}
                color={color}
                size={22}
              />
              <Text
                variant="caption"
                weight={isActive ? 600 : 500}
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.label}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <SyncIndicator />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: SPACING.md },
  // Hides content that scrolls past the capsule's lower half.
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: SIZES.tabBar / 2,
    bottom: 0,
    backgroundColor: colors.background,
  },
  capsule: {
    flexDirection: 'row',
    height: SIZES.tabBar,
    padding: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.full,
  },
  activeTab: { backgroundColor: getTint(colors.text, 0.08) },
  label: { minWidth: 38, textAlign: 'center', letterSpacing: -0.2 },
}));
