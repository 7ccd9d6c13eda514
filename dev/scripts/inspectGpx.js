// Usage: npm run -s inspect:gpx -- FILE...
import {inspectGpxFile} from './inspectGpxFile';
import {printFileReports} from './printFileReports';

printFileReports('inspect:gpx', filePath =>
  inspectGpxFile(filePath, cause => console.error(`${filePath}: ${cause}`)),
);
