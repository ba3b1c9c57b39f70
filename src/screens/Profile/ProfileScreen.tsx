import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { api } from '@/api/api';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Skeleton } from '@/components/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TabScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';

import { AlertDeliveryCard } from './AlertDeliveryCard';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ProfileHeader } from './ProfileHeader';
import { SignOutRow } from './SignOutRow';

function HeaderPlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  return (
    <View className="items-center gap-4">
      <View className="rounded-full bg-card p-1">
        <Avatar kind="user" avatarUrl={null} size={96} />
      </View>
      {isLoading && (
        <View accessible aria-label="Loading your profile" className="items-center gap-3">
          <Skeleton className="h-7 w-36 rounded-full" />
          <Skeleton className="h-4 w-48 rounded-full" />
        </View>
      )}
    </View>
  );
}

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const user = useAppSelector((state) => state.account.user);
  const { isFetching, refetch } = api.useGetAccountQuery();

  return (
    <View className="flex-1 bg-brand" style={{ paddingTop: insets.top }}>
      {/* Otherwise it takes the first tap on a sheet, its descendant, to close the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} className="bg-page">
        <View className="items-center rounded-b-sheet bg-brand px-gutter pb-6 pt-4">
          {user ? <ProfileHeader user={user} /> : <HeaderPlaceholder isLoading={isFetching} />}
        </View>
        <View className="gap-4 px-gutter pb-6 pt-4">
          {!isOnline && <OfflineBanner />}
          {isOnline && !user && !isFetching && (
            <>
              <Banner tone="danger" icon="cloud-alert" message="Couldn’t load your profile." />
              <Button icon="refresh" label="Try again" onPress={refetch} />
            </>
          )}
          {(user || isFetching) && <AlertDeliveryCard />}
          <Card title="Account">
            <ListRow
              title="Add Device"
              leading={<IconTile icon="plus" tone="neutral" />}
              onPress={() => navigation.navigate('AddDevice')}
            />
            <ListRow
              title="Change password"
              leading={<IconTile icon="lock-outline" tone="neutral" />}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <ListRow
              title="About"
              leading={<IconTile icon="information-outline" tone="neutral" />}
              onPress={() => navigation.navigate('About')}
            />
          </Card>
          <Card>
            <SignOutRow />
            <DeleteAccountRow />
          </Card>
        </View>
      </ScrollView>
    </View>
  );
}
