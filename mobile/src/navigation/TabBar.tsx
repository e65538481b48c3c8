import {
  mdiCog,
  mdiCogOutline,
  mdiCompass,
  mdiCompassOutline,
  mdiMap,
  mdiMapMarkerPath,
  mdiMapOutline,
} from '@mdi/js';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../styles/createStyleHook';
import { RADIUS, SPACING } from '../styles/theme';

const TABS = [
  { name: 'Map', labelKey: 'map', icon: mdiMapOutline, selectedIcon: mdiMap },
  { name: 'Tours', labelKey: 'tours', icon: mdiCompassOutline, selectedIcon: mdiCompass },
  {
    name: 'MyRoutes',
    labelKey: 'myRoutes',
    icon: mdiMapMarkerPath,
    selectedIcon: mdiMapMarkerPath,
  },
  { name: 'Settings', labelKey: 'settings', icon: mdiCogOutline, selectedIcon: mdiCog },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, labelKey, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index].name === name;
        const label = t(`common.tabs.${labelKey}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                path={isSelected ? selectedIcon : icon}
                color={isSelected ? 'onPrimary' : 'textMuted'}
              />
            </View>
            {/* As in the system's tab bar, labels keep their size; a long press enlarges them. */}
            <AppText
              variant="caption"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: 6, gap: 2 },
  indicator: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primary },
}));
