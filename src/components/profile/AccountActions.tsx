import { useState, type ReactElement } from 'react';

import { ConfirmDialog, ListGroup, ListRow } from '@/components/ui';
import { colors } from '@/constants/theme';
import { describeError } from '@/lib/api/errorMessages';
import { formatCount } from '@/lib/formatting';
import { useDeleteAccount, useSignOut } from '@/lib/queries/account';
import { usePendingReports } from '@/lib/stores/reportQueue';
import { showToast } from '@/lib/toast';

export function AccountActions(): ReactElement {
  const unsentCount = usePendingReports().length;
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [dialog, setDialog] = useState<'sign_out' | 'delete_account' | null>(null);

  async function deleteAccount(): Promise<void> {
    try {
      await deletion.mutateAsync();
      showToast({ message: 'Account deleted' });
    } catch (error) {
      setDialog(null);
      showToast({ message: "Couldn't delete your account", detail: describeError(error), tone: 'poor' });
    }
  }

  return (
    <>
      <ListGroup title="Account">
        <ListRow
          icon="logout"
          title="Sign out"
          trailing={null}
          onPress={unsentCount > 0 ? () => setDialog('sign_out') : signOut}
        />
        <ListRow
          icon="account-remove"
          iconColor={colors.poor}
          title="Delete account"
          titleColor={colors.poor}
          trailing={null}
          onPress={() => setDialog('delete_account')}
        />
      </ListGroup>
      <ConfirmDialog
        isDestructive
        isVisible={dialog === 'sign_out'}
        title="Sign out?"
        message={`Signing out discards ${formatCount(unsentCount, 'unsent report')}.`}
        confirmLabel="Discard and sign out"
        onConfirm={signOut}
        onCancel={() => setDialog(null)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={dialog === 'delete_account'}
        isLoading={deletion.isPending}
        title="Delete your account?"
        message="Your name, your reports and your answers are deleted for good. This can't be undone."
        confirmLabel="Delete for good"
        onConfirm={() => void deleteAccount()}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
