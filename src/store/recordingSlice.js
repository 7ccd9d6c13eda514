export const recordingReducer = (state = {}) => state;

export const initializeRecording = () => async () => {};
