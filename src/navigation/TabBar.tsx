import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'map-marker-radius', unselected: 'map-marker-radius-outline' },
  Alarms: { selected: 'bell', unselected: 'bell-outline' },
  Profile: { selected: 'account-circle', unselected: 'account-circle-outline' },
};

function Badge({ count }: { count: number }): ReactElement {
  return (
    <View className="absolute -top-1 left-8 min-w-[20px] items-center rounded-full bg-danger px-1 py-px">
      <Text variant="captionStrong" color="card" allowFontScaling={false} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
  unreadAlarmCount,
}: BottomTabBarProps & { unreadAlarmCount: number }): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[name as keyof TabParamList];
        const badgeCount = name === 'Alarms' ? unreadAlarmCount : 0;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 pt-2 active:opacity-60"
          >
            <View
              className={`h-8 w-16 items-center justify-center rounded-full ${isSelected ? 'bg-brand' : 'bg-transparent'}`}
            >
              <Icon
                name={isSelected ? icons.selected : icons.unselected}
                color={isSelected ? 'ink' : 'muted'}
              />
              {badgeCount > 0 && <Badge count={badgeCount} />}
            </View>
            <Text
              variant="captionStrong"
              color={isSelected ? 'ink' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
