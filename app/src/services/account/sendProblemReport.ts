import { accountApi } from '../../api/accountApi';
import { sendRequest } from '../../api/sendRequest';
import type { AppThunk } from '../../store/createRuntime';
import { reportDraftChanged } from '../../store/slices/problemReportSlice';

/** Sends the draft, and clears it only on success. */
export function sendProblemReport(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    await dispatch(
      sendRequest(accountApi.endpoints.createProblemReport, {
        text: getState().problemReport.draft,
        appVersion: ports.deviceInfo.appVersion,
      }),
    );
    dispatch(reportDraftChanged(''));
  };
}
