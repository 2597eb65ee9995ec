import type { ReactElement } from 'react';

import { Banner, Button, Section, Sheet, SheetHeader } from '@/components/ui';
import { useReportForm } from '@/lib/reports/useReportForm';
import { useReportMarker } from '@/lib/reports/useReportMarker';

import { DiscardGuard } from './DiscardGuard';
import { DuplicateSheet } from './DuplicateSheet';
import { MarkerPicker } from './MarkerPicker';
import { MissingPosition } from './MissingPosition';
import { NoteField } from './NoteField';
import { ReportFormScreen } from './ReportFormScreen';
import { TypePicker } from './TypePicker';

export function NewReportForm(): ReactElement {
  const { initialPosition, marker, isLocating, moveMarker, resetMarker } = useReportMarker();
  const { formik, submitError, clearSubmitError } = useReportForm(marker);
  const { values, errors, isSubmitting } = formik;

  const footer = (
    <>
      {submitError?.kind === 'refused' && <Banner icon="alert" message={submitError.message} />}
      <Button icon="send" label="Post report" isLoading={isSubmitting} onPress={() => formik.handleSubmit()} />
    </>
  );

  function resetMarkerAndError(): void {
    clearSubmitError();
    resetMarker();
  }

  return (
    <>
      <ReportFormScreen footer={footer}>
        <TypePicker
          value={values.type}
          onChange={(type) => {
            clearSubmitError();
            void formik.setFieldValue('type', type);
          }}
        />
        <Section title="Where">
          {initialPosition && marker ? (
            <MarkerPicker
              center={initialPosition}
              marker={marker}
              type={values.type}
              onMove={(coordinate) => {
                clearSubmitError();
                moveMarker(coordinate);
              }}
              onReset={resetMarkerAndError}
            />
          ) : (
            <MissingPosition isLocating={isLocating} onRetry={resetMarkerAndError} />
          )}
        </Section>
        <NoteField value={values.note} error={errors.note} onChange={formik.handleChange('note')} />
      </ReportFormScreen>

      {submitError?.kind === 'duplicate' && (
        <DuplicateSheet existingId={submitError.existingId} onClose={clearSubmitError} />
      )}
      {submitError?.kind === 'device_moved' && marker && (
        <Sheet hasBackdrop hasBottomInset onClose={clearSubmitError}>
          <SheetHeader title="Keep the pin there?" subtitle="You've moved on since you started this report." />
          <Button
            icon="send"
            label="Keep it and post"
            onPress={() => {
              moveMarker(marker);
              formik.handleSubmit();
            }}
          />
          <Button variant="secondary" icon="crosshairs-gps" label="Move it to me" onPress={resetMarkerAndError} />
        </Sheet>
      )}
      <DiscardGuard
        title="Discard this report?"
        isEnabled={values.note.trim() !== '' && !isSubmitting && submitError?.kind !== 'duplicate'}
      />
    </>
  );
}
