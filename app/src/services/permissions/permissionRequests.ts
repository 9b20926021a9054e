import type { PermissionName } from '../../ports/permissions';
import type { AppThunk } from '../../store/createRuntime';
import { permissionsChecked } from '../../store/slices/permissionsSlice';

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
      await ports.permissions
        .request(name)
        .catch((error: unknown) => ports.crashReporter.reportError(error));
      await dispatch(checkPermissions());
    }
  };
}

export function openPermissionSettings(
  name: PermissionName,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { ports }) =>
    ports.permissions
      .openSettings(name)
      .catch((error: unknown) => ports.crashReporter.reportError(error));
}
