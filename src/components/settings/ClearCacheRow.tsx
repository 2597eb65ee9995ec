import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog, ListRow } from '@/components/ui';
import { clearCachedData } from '@/lib/queries/persistence';
import { showToast } from '@/lib/toast';

export function ClearCacheRow(): ReactElement {
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useMutation({
    mutationFn: () => clearCachedData(queryClient),
    onSuccess: () => showToast({ message: 'Cached data cleared' }),
    onError: () => showToast({ message: "Couldn't clear cached data", detail: 'Please try again.', tone: 'poor' }),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow
        icon="broom"
        title="Clear cached data"
        subtitle="Saved weather, alerts and incidents"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Clear cached data?"
        message="Nothing will show offline until it loads again. Your destination, settings and unsent reports stay."
        confirmLabel="Clear"
        isDestructive
        isLoading={clearing.isPending}
        onConfirm={() => clearing.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
