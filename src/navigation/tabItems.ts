import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { IconName } from '../components/ui/Icon';
import type { TabParams } from './routes';

interface TabItem {
  name: keyof TabParams;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
}

const ICONS = {
  Home: 'home',
  Sets: 'albums',
  Tutor: 'chatbubble-ellipses',
  Performance: 'stats-chart',
  Settings: 'settings',
} as const satisfies Record<keyof TabParams, IconName>;

/** What the tab bar and the side rail both draw. */
export function tabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  return state.routes.map((route, index) => {
    const name = route.name as keyof TabParams;
    const selected = index === state.index;
    return {
      name,
      selected,
      icon: selected ? ICONS[name] : `${ICONS[name]}-outline`,
      onPress: () => {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!selected && !event.defaultPrevented) navigation.navigate(name);
      },
    };
  });
}
