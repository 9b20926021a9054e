import type { PermissionName } from '../../ports/permissions';
import type { AppThunk } from '../../store/createRuntime';
import {
  permissionDenied,
  permissionsChecked,
} from '../../store/slices/permissionsSlice';
import { callPort } from '../callPort';

export function checkPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    try {
      dispatch(permissionsChecked(await ports.permissions.checkAll()));
    } catch (error) {
      ports.crashReporter.reportError(error);
    }
  };
}

/** Shows the system prompt of each name in turn. */
export function requestPermissions(
  names: PermissionName[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    for (const name of names) {
      const status = await ports.permissions
        .request(name)
        .catch((error: unknown) => ports.crashReporter.reportError(error));
      if (status !== 'granted') {
        dispatch(permissionDenied(name));
      }
      await dispatch(checkPermissions());
    }
  };
}

export function openPermissionSettings(name: PermissionName): AppThunk {
  return (_dispatch, _getState, { ports }) =>
    callPort(ports, () => ports.permissions.openSettings(name));
}
