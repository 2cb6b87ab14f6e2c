import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type Report, type ReportForm, upsertReport } from '../../domain/reports';
import { ApiError } from '../../lib/apiError';
import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { useAppDispatch } from '../../store';
import { clearReportDraft, setNextPostTime } from '../../store/reportDraftSlice';
import { useUpdateReports } from './useReportsQuery';

/** The queries whose rows show a report count. */
const COUNTING_QUERY_KEYS = [['trains'], ['timetable']];

export function usePostReportMutation(
  tripId: string,
): UseMutationResult<Report, Error, ReportForm> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const updateReports = useUpdateReports(tripId);
  return useMutation({
    mutationFn: (body) =>
      getResponseData(api.POST('/trains/{tripId}/reports', { params: { path: { tripId } }, body })),
    onSuccess(report) {
      dispatch(clearReportDraft());
      void updateReports((reports) => upsertReport(reports, report));
      COUNTING_QUERY_KEYS.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
    },
    onError(error) {
      const waitSeconds = error instanceof ApiError && error.response.retryAfterSeconds;
      if (waitSeconds) dispatch(setNextPostTime(Date.now() + waitSeconds * 1000));
    },
  });
}

export function useFlagReportMutation({
  id,
  tripId,
}: Report): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const updateReports = useUpdateReports(tripId);
  return useMutation({
    mutationFn: async () => {
      await getResponseData(api.POST('/reports/{id}/flags', { params: { path: { id } } }));
    },
    onSuccess: () =>
      void updateReports((reports) =>
        reports.map((report) => (report.id === id ? { ...report, isFlagged: true } : report)),
      ),
  });
}
