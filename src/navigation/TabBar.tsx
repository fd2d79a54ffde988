import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTabBarOffset } from '../hooks/useBottomInset';
import { colors, radii, sizes, spacing, withOpacity } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, Icon> = {
  HomeTab: House,
  PlanTab: CalendarDays,
  HistoryTab: ChartLine,
  CoachTab: MessageCircle,
};

/** The floating pill. Screens leave room for it with `useBottomInset`. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.frame, { paddingBottom: useTabBarOffset() }]}>
      <LinearGradient
        colors={[withOpacity('canvas', 0), withOpacity('canvas', 0.9), colors.canvas]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.pill}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const TabIcon = TAB_ICONS[name];
          const isSelected = index === state.index;
          const color = isSelected ? 'action' : 'text';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <TabIcon size={22} color={colors[color]} />
              <Text
                weight="semibold"
                color={color}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.gap,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  pill: {
    width: '100%',
    maxWidth: 340,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.divider },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0 },
});
