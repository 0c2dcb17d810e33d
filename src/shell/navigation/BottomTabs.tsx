import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountScreen } from '@/features/account';
import { AppsScreen } from '@/features/apps';
import { GroupListScreen } from '@/features/group-list';
import { RelevantScreen } from '@/features/relevant';
import { useTotalUnread } from '@/features/unread';
import type { TabParams } from '@/shared/navigation/routes';
import { TEXT_VARIANTS, usePalette } from '@/shared/theme';
import { formatUnreadCount, Icon } from '@/shared/ui';

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = {
  Groups: 'chatbubbles',
  Relevant: 'sparkles',
  Apps: 'grid',
  Profile: 'person',
} as const;

const Tab = createBottomTabNavigator<TabParams>();

function getBadgeOptions(unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) return {};
  const count = formatUnreadCount(unreadCount);
  return { tabBarBadge: count, tabBarAccessibilityLabel: `Relevant, ${count} unread` };
}

export function BottomTabs() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const relevantCount = useTotalUnread('relevant');
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: palette.muted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: TEXT_VARIANTS.meta,
        tabBarLabelPosition: 'below-icon',
        tabBarBadgeStyle: { fontSize: 11, fontWeight: '700' },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={24}
            color={focused ? 'accent' : 'muted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Groups" component={GroupListScreen} />
      <Tab.Screen
        name="Relevant"
        component={RelevantScreen}
        options={getBadgeOptions(relevantCount)}
      />
      <Tab.Screen name="Apps" component={AppsScreen} />
      <Tab.Screen name="Profile" component={AccountScreen} />
    </Tab.Navigator>
  );
}
