import {useEffect} from 'react';
import {GpxImportSheet} from '../components/GpxImportSheet';
import {useGpxImport} from '../hooks/useGpxImport';
import {useServices} from '../services/ServicesContext';

const FILE_URL_PATTERN = /^(file|content):/;

/** Imports the GPX files that other apps open with Kufe, at launch or while it runs. */
export function IncomingFileHandler() {
  const {documentPicker, links} = useServices();
  const gpxImport = useGpxImport();
  const {importFile} = gpxImport;

  useEffect(() => {
    function handleUrl(url) {
      if (FILE_URL_PATTERN.test(url ?? '')) {
        importFile(documentPicker.resolveFile(url));
      }
    }
    links.getInitialUrl().then(handleUrl, () => {
      // A launch URL that cannot be read is a launch without a file.
    });
    return links.subscribe(handleUrl);
  }, [documentPicker, importFile, links]);

  return <GpxImportSheet gpxImport={gpxImport} />;
}
