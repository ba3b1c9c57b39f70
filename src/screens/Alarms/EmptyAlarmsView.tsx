import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { ALARM_APPEARANCE } from '@/constants/alarmTypes';
import type { AlarmFilter } from '@/store/alarmsSlice';

interface EmptyAlarmsViewProps {
  filter: AlarmFilter;
  onShowAll: () => void;
}

export function EmptyAlarmsView({ filter, onShowAll }: EmptyAlarmsViewProps): ReactElement {
  if (filter === 'all') {
    return (
      <MessageView
        icon="shield-check"
        title="No alarms"
        message="If your bike is shaken, loses power or goes silent, it shows up here."
      />
    );
  }
  const { label, icon } = ALARM_APPEARANCE[filter];
  return (
    <MessageView
      icon={icon}
      title={`No ${label.toLowerCase()} alarms`}
      message="Nothing of this type has been reported."
    >
      <Button variant="secondary" label="Show all alarms" onPress={onShowAll} />
    </MessageView>
  );
}
