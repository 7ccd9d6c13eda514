import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {requestPermission, selectPermissionStatus} from '../store/permissionsSlice';

/** Returns a permission's status and actions. `request` resolves with the new status. */
export function usePermission(name) {
  const dispatch = useDispatch();
  const {permissions} = useServices();
  const status = useSelector(state => selectPermissionStatus(state, name));
  const request = useCallback(() => dispatch(requestPermission(name)), [dispatch, name]);
  const openSettings = useCallback(() => permissions.openSettings(), [permissions]);
  return {status, isGranted: status === 'granted', request, openSettings};
}
