import { useFormik } from 'formik';
import { useEffect, type ReactElement } from 'react';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Button, Hint } from '@/components/ui';
import type { Incident } from '@/lib/api/generated';
import { zReportType } from '@/lib/api/generated/zod.gen';
import { closeScreen } from '@/lib/navigation';
import { useUpdateIncident } from '@/lib/queries/incidents';
import { showToast } from '@/lib/toast';
import { collectErrors, normalizeText, validateNote } from '@/lib/validation';

import { DiscardGuard } from './DiscardGuard';
import { NoteField } from './NoteField';
import { ReportFormScreen } from './ReportFormScreen';
import { TypePicker } from './TypePicker';

export function EditReportForm({ incident }: { incident: Incident }): ReactElement {
  const update = useUpdateIncident(incident.id);
  const formik = useFormik({
    initialValues: { type: zReportType.catch('other').parse(incident.type), note: incident.note ?? '' },
    validate: ({ note }) => collectErrors({ note: validateNote(note) }),
    onSubmit: ({ type, note }) => update.mutate({ type, note: normalizeText(note) }),
  });

  // An effect, so that the discard guard is already off when the screen closes.
  useEffect(() => {
    if (!update.isSuccess) return;
    showToast({ message: 'Report updated' });
    closeScreen();
  }, [update.isSuccess]);

  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button icon="check" label="Save changes" isLoading={update.isPending} onPress={() => formik.handleSubmit()} />
    </>
  );

  return (
    <>
      <ReportFormScreen footer={footer}>
        <TypePicker value={formik.values.type} onChange={(type) => void formik.setFieldValue('type', type)} />
        <NoteField value={formik.values.note} error={formik.errors.note} onChange={formik.handleChange('note')} />
        <Hint icon="clock-outline" message="You can edit for 10 minutes after posting." />
      </ReportFormScreen>
      <DiscardGuard title="Discard your changes?" isEnabled={formik.dirty && !update.isSuccess} />
    </>
  );
}
