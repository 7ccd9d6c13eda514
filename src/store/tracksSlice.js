export const tracksReducer = (state = {}) => state;

export const initializeTracks = () => async () => {};
