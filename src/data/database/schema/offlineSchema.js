export const offlineSchema = [];
