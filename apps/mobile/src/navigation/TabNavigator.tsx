import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components';
import { AccountScreen } from '@/features/account';
import { AdvisorScreen } from '@/features/advisor';
import { CommunityScreen } from '@/features/community';
import { ScannerScreen } from '@/features/scanner';
import { colors, sizes, spacing } from '@/theme';

import { LibraryRoute } from './routes/libraryRoutes';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = {
  Scan: { labelKey: 'tabs.scan', icon: 'camera' },
  Advisor: { labelKey: 'tabs.advisor', icon: 'chatbubbles' },
  Library: { labelKey: 'tabs.library', icon: 'library' },
  Community: { labelKey: 'tabs.community', icon: 'people' },
  Account: { labelKey: 'tabs.account', icon: 'person-circle' },
} as const;

/** Five labels share 320 points, so they follow the phone's text size only this far. */
const MAX_LABEL_SCALE = 1.2;

const getTabColor = (isFocused: boolean) => (isFocused ? 'brand' : 'textSecondary');

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const { labelKey, icon } = TABS[name];
    return {
      headerShown: false,
      title: t(labelKey),
      tabBarAccessibilityLabel: t(labelKey),
      tabBarLabelPosition: 'below-icon',
      tabBarStyle: [styles.bar, { height: sizes.header + insets.bottom }],
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={24} color={getTabColor(focused)} />
      ),
      tabBarLabel: ({ focused }) => (
        <Text
          variant={focused ? 'badge' : 'caption'}
          color={getTabColor(focused)}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.label}
        >
          {t(labelKey)}
        </Text>
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Scan" component={ScannerScreen} />
      <Tab.Screen name="Advisor" component={AdvisorScreen} />
      <Tab.Screen name="Library" component={LibraryRoute} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xxs, borderColor: colors.chipOutline, elevation: 0 },
  // Extends into the padding of the library's tab button.
  label: {
    alignSelf: 'stretch',
    maxWidth: '150%',
    marginHorizontal: -spacing.md,
    letterSpacing: -0.2,
  },
});
