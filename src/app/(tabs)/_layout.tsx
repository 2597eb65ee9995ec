import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { colors, fontFamilies } from '@/constants/theme';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: '(map)', title: 'Map', icon: 'map' },
  { name: 'weather', title: 'Weather', icon: 'weather-partly-cloudy' },
  { name: 'forecast', title: 'Forecast', icon: 'steering' },
  { name: 'profile', title: 'Profile', icon: 'account-circle' },
  { name: 'settings', title: 'Settings', icon: 'cog' },
];

export default function TabLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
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
  label: { flexShrink: 0, fontFamily: fontFamilies.medium, fontSize: 11, fontWeight: 'normal' },
});
