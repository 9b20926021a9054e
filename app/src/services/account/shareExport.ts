import { format } from 'date-fns/format';
import { accountApi } from '../../api/accountApi';
import { sendRequest } from '../../api/sendRequest';
import type { AppThunk } from '../../store/createRuntime';
import { callPort } from '../callPort';
import { ARCHIVES_DIRECTORY } from '../recording/paths';
import { ARCHIVE_LIFETIME_MS } from '../recording/saveCopy';

/** Writes the export as a JSON file and opens the share sheet. */
export function shareExport(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const { files } = ports;
    const accountExport = await dispatch(
      sendRequest(accountApi.endpoints.exportAccount, { pin }),
    );
    const timestamp = format(accountExport.exportedAt, 'yyyy-MM-dd-HHmm');
    // A launch and the end of the session also empty this directory.
    const path = `${ARCHIVES_DIRECTORY}/bavn-data-${timestamp}.json`;
    await files.writeText(path, JSON.stringify(accountExport, null, 2));
    setTimeout(
      () => callPort(ports, () => files.remove(path)),
      ARCHIVE_LIFETIME_MS,
    );
    await files.share(path, 'application/json');
  };
}
