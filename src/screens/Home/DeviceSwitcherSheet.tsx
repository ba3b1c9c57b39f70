import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { api } from '@/api/api';
import type { Device } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ModalSheet } from '@/components/ModalSheet';
import { Pill } from '@/components/Pill';
import { Skeleton } from '@/components/Skeleton';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { NO_FIX_APPEARANCE } from '@/constants/deviceStatus';
import { deviceSelected } from '@/store/devicesSlice';
import { useAppDispatch } from '@/store/hooks';

type DeviceListStatus = 'loading' | 'failed' | 'loaded';

/** Reloads the devices on mount, because the stored list's statuses may be hours old. */
function useDeviceRefresh(): DeviceListStatus {
  const [listDevices, { isSuccess, isError, isFetching }] = api.useLazyListDevicesQuery();
  useEffect(() => void listDevices(), [listDevices]);
  if (isFetching) return 'loading';
  if (isError) return 'failed';
  return isSuccess ? 'loaded' : 'loading';
}

interface DeviceStatusPillProps {
  device: Device;
  listStatus: DeviceListStatus;
}

function DeviceStatusPill({ device, listStatus }: DeviceStatusPillProps): ReactElement {
  if (device.isExpired) return <Pill tone="danger" icon="calendar-remove" label="Expired" />;
  if (listStatus === 'loading') return <Skeleton className="h-[31px] w-24 rounded-full" />;
  if (listStatus === 'failed') {
    return <Pill tone="warning" icon="cloud-off-outline" label="Status unknown" />;
  }
  if (device.lastFixAt === null) return <Pill {...NO_FIX_APPEARANCE} />;
  return <StatusPill status={device.status} />;
}

interface DeviceSwitcherSheetProps {
  devices: Device[];
  selectedImei: string;
  onClose: () => void;
}

export function DeviceSwitcherSheet({
  devices,
  selectedImei,
  onClose,
}: DeviceSwitcherSheetProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const listStatus = useDeviceRefresh();

  return (
    <ModalSheet title="Your devices" onClose={onClose}>
      <View role="radiogroup" className="gap-2">
        {devices.map((device) => {
          const isSelected = device.imei === selectedImei;
          return (
            <Pressable
              key={device.imei}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                dispatch(deviceSelected(device.imei));
                onClose();
              }}
              className={`flex-row items-center gap-3 rounded-card border-2 px-3 py-2.5 active:opacity-70 ${isSelected ? 'border-ink bg-card' : 'border-page bg-page'}`}
            >
              <Avatar kind="device" avatarUrl={device.avatarUrl} size={48} />
              <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                  <Text variant="strong">{device.nickname}</Text>
                  <DeviceStatusPill device={device} listStatus={listStatus} />
                </View>
                {device.address !== null && (
                  <Text variant="caption" color="muted" numberOfLines={1}>
                    {device.address}
                  </Text>
                )}
              </View>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'ink' : 'disabled'}
              />
            </Pressable>
          );
        })}
      </View>
      <Button
        variant="secondary"
        icon="plus"
        label="Add Device"
        onPress={() => {
          onClose();
          navigation.navigate('AddDevice');
        }}
      />
    </ModalSheet>
  );
}
