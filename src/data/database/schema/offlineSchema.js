// No foreign keys: a saved run outlives a catalog refresh.
export const offlineSchema = [
  // A row exists only once the map and every picture are stored.
  'CREATE TABLE saved_runs (run_id TEXT PRIMARY KEY, saved_run_json TEXT NOT NULL)',
  // A row that is still here at launch is a download that was interrupted.
  'CREATE TABLE pending_downloads (run_id TEXT PRIMARY KEY)',
];
