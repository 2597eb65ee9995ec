import type { ReactElement } from 'react';

import { DisplayNameForm } from '@/components/auth/DisplayNameForm';
import { FormScreen } from '@/components/ui';
import { closeScreen } from '@/lib/navigation';

export default function DisplayNameRoute(): ReactElement {
  return (
    <FormScreen>
      <DisplayNameForm title="Change your name" submitLabel="Save" onSaved={closeScreen} />
    </FormScreen>
  );
}
