import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { colors, fontFamilies } from '@/constants/theme';
import { useBlockedReportCount } from '@/lib/stores/reportQueue';

interface Tab {
  name: string;
  title: string;
  icon: IconName;
  unsentCount?: number;
}

export default function TabLayout(): ReactElement {
  const blockedReportCount = useBlockedReportCount();
  const tabs: Tab[] = [
    { name: '(map)', title: 'Map', icon: 'map' },
    { name: 'weather', title: 'Weather', icon: 'weather-partly-cloudy' },
    { name: 'forecast', title: 'Forecast', icon: 'steering' },
    { name: 'profile', title: 'Profile', icon: 'account-circle', unsentCount: blockedReportCount },
    { name: 'settings', title: 'Settings', icon: 'cog' },
  ];

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {tabs.map(({ name, title, icon, unsentCount }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: unsentCount || undefined,
            tabBarAccessibilityLabel: unsentCount ? `${title} tab, ${unsentCount} not sent` : `${title} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? colors.accent : colors.textSecondary} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  badge: { backgroundColor: colors.poor, color: colors.onAccent, fontFamily: fontFamilies.bold, fontSize: 11 },
  label: { flexShrink: 0, fontFamily: fontFamilies.medium, fontSize: 11, fontWeight: 'normal' },
});
