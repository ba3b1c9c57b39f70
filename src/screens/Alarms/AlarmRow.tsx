import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Alarm } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ALARM_APPEARANCE } from '@/constants/alarmTypes';
import { formatAlarmLocation } from '@/utils/alarmText';
import { formatDay, formatTime } from '@/utils/formatTime';

interface AlarmRowProps {
  alarm: Alarm;
  /** Set on the first alarm of a day. */
  dayHeading?: string;
  isLastOfDay: boolean;
  isNicknameShown: boolean;
  onPress: (alarmId: string) => void;
}

export const AlarmRow = memo(function AlarmRow({
  alarm,
  dayHeading,
  isLastOfDay,
  isNicknameShown,
  onPress,
}: AlarmRowProps): ReactElement {
  const { label, icon, tone } = ALARM_APPEARANCE[alarm.type];
  const location = formatAlarmLocation(alarm);
  const time = formatTime(alarm.ts);
  const accessibilityLabel = [
    label,
    isNicknameShown && alarm.nickname,
    `${formatDay(alarm.ts)} ${time}`,
    location,
    !alarm.read && 'unread',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View className="px-gutter">
      {dayHeading !== undefined && (
        <Text role="heading" variant="label" color="muted" className="pb-2 pt-4">
          {dayHeading}
        </Text>
      )}
      <View
        className={`bg-card px-4 ${dayHeading ? 'rounded-t-card' : 'rounded-t-none'} ${isLastOfDay ? 'rounded-b-card' : 'rounded-b-none'}`}
      >
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onPress(alarm.id)}
          className="flex-row items-center gap-3 py-3.5 active:opacity-60"
        >
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <Text variant="strong">{label}</Text>
            {isNicknameShown && (
              <Text variant="captionStrong" color="neutralText" numberOfLines={1}>
                {alarm.nickname}
              </Text>
            )}
            <Text variant="caption" color="muted" numberOfLines={2}>
              {location}
            </Text>
          </View>
          <View className="items-end gap-1.5">
            <Text
              variant={alarm.read ? 'caption' : 'captionStrong'}
              color={alarm.read ? 'muted' : 'ink'}
              maxFontSizeMultiplier={1.4}
            >
              {time}
            </Text>
            <View
              className={`h-2.5 w-2.5 rounded-full ${alarm.read ? 'bg-transparent' : 'bg-danger'}`}
            />
          </View>
        </Pressable>
        {!isLastOfDay && <View className="h-px bg-border" />}
      </View>
    </View>
  );
});
