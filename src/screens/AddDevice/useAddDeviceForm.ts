import { StackActions, useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { api } from '@/api/api';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { selectDevices } from '@/store/devicesSlice';
import { useAppSelector } from '@/store/hooks';
import { playSuccessHaptic } from '@/utils/feedback';
import { imeiSchema, nicknameSchema } from '@/utils/fieldSchemas';

const addDeviceSchema = z.object({ imei: imeiSchema, nickname: nicknameSchema });

export function useAddDeviceForm(): ApiForm<z.infer<typeof addDeviceSchema>> {
  const navigation = useNavigation();
  const isFirstDevice = useAppSelector((state) => !selectDevices(state)?.length);
  const [bindDevice] = api.useBindDeviceMutation();

  return useApiForm({
    schema: addDeviceSchema,
    defaultValues: { imei: '', nickname: '' },
    errorFields: {
      device_not_found: 'imei',
      device_already_bound: 'imei',
      device_already_owned: 'imei',
    },
    onSubmit: async (bindDeviceRequest) => {
      await bindDevice({ bindDeviceRequest }).unwrap();
      playSuccessHaptic();
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
      if (isFirstDevice) navigation.navigate('AlertSetup');
    },
  });
}
