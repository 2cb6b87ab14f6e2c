import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type ReportForm, reportFormSchema } from '../../domain/reports';
import { useAppDispatch, useAppSelector } from '../../store';
import { type ReportDraft, saveReportDraft } from '../../store/reportDraftSlice';
import { useCurrentUser } from '../auth/useCurrentUser';

const COUNTDOWN_INTERVAL_MS = 1000;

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
    resolver: valibotResolver(reportFormSchema),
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
  const nextPostAt = useReportDraft()?.nextPostAt ?? 0;
  const [waitSeconds, setWaitSeconds] = useState(0);

  useEffect(() => {
    const update = (): void =>
      setWaitSeconds(Math.max(0, Math.ceil((nextPostAt - Date.now()) / 1000)));
    update();
    const timer = setInterval(update, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [nextPostAt]);

  return waitSeconds;
}
