export const peakSchema = [];
