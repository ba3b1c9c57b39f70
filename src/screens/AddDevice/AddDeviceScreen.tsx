import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormNotice } from '@/components/FormNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { ScreenProps } from '@/navigation/types';
import { NICKNAME_MAX_LENGTH } from '@/utils/fieldSchemas';
import { formatImei, IMEI_LENGTH, normalizeImei } from '@/utils/imei';

import { ScannerCard } from './ScannerCard';
import { useAddDeviceForm } from './useAddDeviceForm';

export function AddDeviceScreen({ navigation }: ScreenProps<'AddDevice'>): ReactElement {
  const form = useAddDeviceForm();
  const imei = useWatch({ control: form.control, name: 'imei' });

  function fillScannedImei(scannedImei: string): void {
    form.setValue('imei', formatImei(scannedImei), { shouldValidate: true });
    form.setFocus('nickname');
  }

  return (
    <ScrollScreen
      title="Add Device"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Save"
          isDisabled={!form.formState.isValid || !form.isOnline}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FormNotice isOnline={form.isOnline} errorMessage={form.errorMessage} />
      <ScannerCard onScan={fillScannedImei} />
      <FormField
        control={form.control}
        name="imei"
        label="Or type the device ID (IMEI)"
        icon="identifier"
        placeholder="15 digits"
        counter={`${normalizeImei(imei).length}/${IMEI_LENGTH}`}
        inputMode="numeric"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('nickname')}
      />
      <FormField
        control={form.control}
        name="nickname"
        label="Nickname"
        icon="motorbike"
        placeholder="Your bike’s name"
        characterLimit={NICKNAME_MAX_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </ScrollScreen>
  );
}
