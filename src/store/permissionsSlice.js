import {createSlice} from '@reduxjs/toolkit';

const initialState = {location: 'denied', backgroundLocation: 'denied', camera: 'denied'};

const slice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionChecked(state, {payload: {name, status}}) {
      // Android's check reports a blocked permission as denied.
      const isStillBlocked = state[name] === 'blocked' && status === 'denied';
      state[name] = isStillBlocked ? 'blocked' : status;
    },
    permissionRequested(state, {payload: {name, status}}) {
      state[name] = status;
    },
  },
});
const {permissionChecked, permissionRequested} = slice.actions;

export const permissionsReducer = slice.reducer;
export const selectPermissionStatus = (state, name) => state.permissions[name];

export function checkPermissions() {
  return (dispatch, getState, {permissions}) =>
    Promise.all(
      Object.keys(initialState).map(async name => {
        dispatch(permissionChecked({name, status: await permissions.check(name)}));
      }),
    );
}

/** Shows the system prompt if the system still allows it. Resolves with the new status. */
export function requestPermission(name) {
  return async (dispatch, getState, {permissions}) => {
    const status = await permissions.request(name);
    dispatch(permissionRequested({name, status}));
    return status;
  };
}
