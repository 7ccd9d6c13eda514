/** Prints one JSON line for each file on the command line. An error ends the run with status 1. */
export async function printFileReports(scriptName, createReport) {
  const filePaths = process.argv.slice(2);
  try {
    if (filePaths.length === 0) {
      throw new Error(`Usage: npm run -s ${scriptName} -- FILE...`);
    }
    for (const filePath of filePaths) {
      console.log(JSON.stringify(await createReport(filePath)));
    }
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
