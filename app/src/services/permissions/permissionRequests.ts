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
  return async (dispatch, getState, { ports }) => {
    for (const name of names) {
      await ports.permissions
        .request(name)
        .catch((error: unknown) => ports.crashReporter.reportError(error));
      await dispatch(checkPermissions());
      if (getState().permissions.statuses?.[name] !== 'granted') {
        dispatch(permissionDenied(name));
      }
    }
  };
}

export function openPermissionSettings(name: PermissionName): AppThunk {
  return (_dispatch, _getState, { ports }) =>
    callPort(ports, () => ports.permissions.openSettings(name));
}
