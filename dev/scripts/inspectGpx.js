// Usage: npm run -s inspect:gpx -- FILE...
import {inspectGpxFile} from './inspectGpxFile';

async function printReports(filePaths) {
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run -s inspect:gpx -- FILE...');
  }
  for (const filePath of filePaths) {
    const report = await inspectGpxFile(filePath, cause => console.error(`${filePath}: ${cause}`));
    console.log(JSON.stringify(report));
  }
}

printReports(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
