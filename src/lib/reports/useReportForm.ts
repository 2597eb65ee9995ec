import { router } from 'expo-router';
import { useFormik, type FormikProps } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { describeFailure, formatRetryAdvice } from '@/lib/api/errorMessages';
import type { ReportType } from '@/lib/api/generated';
import { useLocateDevice } from '@/lib/hooks/useLocateDevice';
import { CITY_ZOOM } from '@/lib/map/camera';
import { returnToMap } from '@/lib/navigation';
import { removeReport } from '@/lib/stores/reportQueue';
import { useSessionStore } from '@/lib/stores/session';
import { centerMap } from '@/lib/stores/viewport';
import { showToast } from '@/lib/toast';
import { collectErrors, normalizeText, validateNote } from '@/lib/validation';

import type { PendingReport } from './pendingReport';
import { announceSendResult } from './reportMessages';
import { checkMarker, type ReportMarker } from './rules';
import { useSubmitReport } from './useSubmitReport';

interface ReportValues {
  type: ReportType | null;
  note: string;
}

/** Why Submit left the user on the form. */
type SubmitError =
  { kind: 'device_moved' } | { kind: 'duplicate'; existingId: string } | { kind: 'refused'; message: string };

interface ReportForm {
  formik: FormikProps<ReportValues>;
  submitError: SubmitError | null;
  clearSubmitError: () => void;
}

/** Returns null when the queue is going to send `report` with no decision from the user. */
function findSubmitError({ status, lastFailure }: PendingReport): SubmitError | null {
  if (lastFailure?.existingId) {
    return { kind: 'duplicate', existingId: lastFailure.existingId };
  }
  if (lastFailure?.code === 'rate_limited') {
    return {
      kind: 'refused',
      message: `You can post 10 reports an hour. ${formatRetryAdvice(lastFailure.retryAfterMs)}`,
    };
  }
  return status === 'rejected' && lastFailure ? { kind: 'refused', message: describeFailure(lastFailure) } : null;
}

function leaveForm(marker: ReportMarker): void {
  if (useSessionStore.getState().session) {
    centerMap(marker, CITY_ZOOM);
    returnToMap();
  } else {
    router.replace('/auth/sign-in');
  }
}

/** The state of the Report screen's form, which posts a report at `marker`. */
export function useReportForm(marker: ReportMarker | null): ReportForm {
  const locateDevice = useLocateDevice();
  const submitReport = useSubmitReport();
  const [submitError, setSubmitError] = useState<SubmitError | null>(null);

  const isFormOpenRef = useRef(false);
  useEffect(() => {
    isFormOpenRef.current = true;
    return () => {
      isFormOpenRef.current = false;
    };
  }, []);

  async function submitValues({ type, note }: ReportValues): Promise<SubmitError | null> {
    if (!type) {
      return { kind: 'refused', message: 'Choose what you see first.' };
    }
    const position = await locateDevice();
    if (!position || !marker) {
      return { kind: 'refused', message: "Can't post without your current location. Try again in a moment." };
    }
    const markerStatus = checkMarker(marker, position);
    if (markerStatus === 'needs_confirmation') {
      return { kind: 'device_moved' };
    }
    if (markerStatus === 'approximate') {
      return { kind: 'refused', message: 'Drag the pin to the exact spot first.' };
    }
    if (markerStatus === 'too_far') {
      return { kind: 'refused', message: 'Move the pin closer to you first.' };
    }

    const result = await submitReport({
      type,
      note: normalizeText(note) || undefined,
      lat: marker.lat,
      lng: marker.lng,
      isMarkerMoved: marker.isMoved,
      deviceLat: position.lat,
      deviceLng: position.lng,
    });

    // If the user closed the screen during the request, a refused report stays in Profile with its reason.
    const isFormOpen = isFormOpenRef.current;
    if (isFormOpen && !result.isPosted) {
      const error = findSubmitError(result.report);
      if (error) {
        removeReport(result.report.localId);
        return error;
      }
    }
    announceSendResult(result);
    if (isFormOpen) leaveForm(marker);
    return null;
  }

  const formik = useFormik<ReportValues>({
    initialValues: { type: null, note: '' },
    validate: ({ note }) => collectErrors({ note: validateNote(note) }),
    // Returning no promise keeps `isSubmitting` set while the screen closes, so a second tap cannot post again.
    onSubmit: (values, { setSubmitting }) => {
      Keyboard.dismiss();
      setSubmitError(null);
      void submitValues(values).then((error) => {
        // The user can close the screen while it waits for a position.
        if (error && !isFormOpenRef.current) showToast({ message: 'Report not posted', tone: 'poor' });
        setSubmitError(error);
        setSubmitting(error === null);
      });
    },
  });

  return { formik, submitError, clearSubmitError: () => setSubmitError(null) };
}
