import { Tabs } from 'expo-router/js-tabs';
import { TabBar, type Tab } from '@/ui/tab-bar';
import { useIsWide } from '@/ui/theme';

const TABS: Tab[] = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'transactions', title: 'Transactions', icon: 'list' },
  { name: 'budgets', title: 'Budgets', icon: 'gauge' },
  { name: 'bills', title: 'Bills', icon: 'calendar' },
  { name: 'insights', title: 'Insights', icon: 'chart' },
  { name: 'settings', title: 'Settings', icon: 'settings', isRailOnly: true },
];

export function MainTabs() {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar tabs={TABS} {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
