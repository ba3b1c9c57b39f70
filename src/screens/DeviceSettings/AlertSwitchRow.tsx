import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import type { AlarmType, Device } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ALARM_APPEARANCE } from '@/constants/alarmTypes';
import { showErrorToast } from '@/utils/feedback';

import { Toggle } from './Toggle';

interface AlertSwitchRowProps {
  device: Device;
  type: AlarmType;
  isDisabled: boolean;
}

/** Shows the new value while it is being saved, and the stored one again if the save fails. */
export function AlertSwitchRow({ device, type, isDisabled }: AlertSwitchRowProps): ReactElement {
  const [updateDevice, { isLoading, originalArgs }] = api.useUpdateDeviceMutation();
  const savingValue = isLoading ? originalArgs?.updateDeviceRequest.alertPrefs?.[type] : undefined;
  const { label, icon, tone } = ALARM_APPEARANCE[type];

  async function saveValue(isOn: boolean): Promise<void> {
    const { error } = await updateDevice({
      imei: device.imei,
      updateDeviceRequest: { alertPrefs: { [type]: isOn } },
    });
    if (error) showErrorToast(getErrorMessage(error));
  }

  return (
    <ListRow
      title={label}
      leading={<IconTile icon={icon} tone={tone} size={38} />}
      trailing={
        <Toggle
          accessibilityLabel={`${label} alerts`}
          isOn={savingValue ?? device.alertPrefs[type]}
          isDisabled={isDisabled || isLoading}
          onChange={saveValue}
        />
      }
    />
  );
}
