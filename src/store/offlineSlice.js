export const offlineReducer = (state = {}) => state;

export const initializeOffline = () => async () => {};

const NO_IDS = [];
const NO_PATHS = {};
export const selectSavedRunIds = () => NO_IDS;
export const selectSavedImagePaths = () => NO_PATHS;
