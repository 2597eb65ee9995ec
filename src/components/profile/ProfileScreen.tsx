import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { Banner, OfflineBanner, ScrollScreen } from '@/components/ui';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useOwnIncidents, useProfile } from '@/lib/queries/account';
import { useSession } from '@/lib/stores/session';

import { AccountActions } from './AccountActions';
import { OwnIncidentList } from './OwnIncidentList';
import { PendingReportList } from './PendingReportList';
import { ProfileHeader } from './ProfileHeader';
import { SignedOutProfile } from './SignedOutProfile';

export function ProfileScreen(): ReactElement {
  return useSession() ? <SignedInProfile /> : <SignedOutProfile />;
}

function SignedInProfile(): ReactElement {
  const isOnline = useIsOnline();
  const profile = useProfile();
  const ownIncidents = useOwnIncidents();

  const { refetch: refetchProfile } = profile;
  const { refetch: refetchIncidents } = ownIncidents;
  const refreshAccount = useCallback(
    () => Promise.all([refetchProfile({ cancelRefetch: false }), refetchIncidents({ cancelRefetch: false })]),
    [refetchProfile, refetchIncidents],
  );
  useFocusEffect(useCallback(() => void refreshAccount(), [refreshAccount]));

  return (
    <ScrollScreen onRefresh={async () => isOnline && refreshAccount()}>
      <OfflineBanner updatedAtMs={profile.dataUpdatedAt} />
      {isOnline && (profile.isError || ownIncidents.isError) && (
        <Banner icon="alert" message="Couldn't refresh" action={{ label: 'Retry', onPress: refreshAccount }} />
      )}
      <ProfileHeader profile={profile.data} />
      <PendingReportList />
      <OwnIncidentList query={ownIncidents} />
      <AccountActions />
    </ScrollScreen>
  );
}
