export const peaksReducer = (state = {}) => state;

export const refreshPeaks = () => async () => {};
