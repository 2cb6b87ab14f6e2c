import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type ReportForm, reportFormSchema } from '../../domain/reports';
import { createFormResolver } from '../../lib/formResolver';
import { useAppDispatch, useAppSelector } from '../../store';
import { type ReportDraft, saveReportDraft } from '../../store/reportDraftSlice';
import { useCountdown } from '../app/useCountdown';
import { useCurrentUser } from '../auth/useCurrentUser';

function useReportDraft(): ReportDraft | null {
  const user = useCurrentUser();
  return useAppSelector(({ reportDraft: { draft } }) =>
    draft?.userId === user?.id ? draft : null,
  );
}

/** Returns the Post Report form. It starts from the draft of `tripId`, and saves every change. */
export function useReportForm(tripId: string): UseFormReturn<ReportForm> {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser()?.id;
  const draft = useReportDraft();
  const form = useForm<ReportForm>({
    resolver: createFormResolver(reportFormSchema),
    mode: 'onChange',
    defaultValues: draft?.tripId === tripId ? { type: draft.type, text: draft.text } : { text: '' },
  });
  const { subscribe } = form;

  useEffect(() => {
    if (!userId) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values: { type, text } }) =>
        dispatch(saveReportDraft({ userId, tripId, type, text })),
    });
  }, [subscribe, dispatch, userId, tripId]);

  return form;
}

/** Counts down the seconds that the server's last 429 asked for. Zero when posting is allowed. */
export function usePostWaitSeconds(): number {
  return useCountdown(useReportDraft()?.nextPostAt ?? 0);
}
