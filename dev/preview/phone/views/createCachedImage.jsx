import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getObjectUrl} from '../../getObjectUrl';
import {FillImage} from './FillImage';

/** Creates a `CachedImage` that keeps each download in the device's storage. */
export function createCachedImage(http, device) {
  const cache = device.storage.getBucket('imageCache');

  function getLocalUri(uri) {
    if (!uri.startsWith('http')) {
      return uri;
    }
    return cache.has(uri) ? getObjectUrl(cache.get(uri)) : null;
  }

  async function downloadImage(uri) {
    const response = await http.fetch(uri);
    if (!response.headers.get('Content-Type')?.startsWith('image/')) {
      throw new Error(`GET ${uri} returned status ${response.status} and no image.`);
    }
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (!device.getState().isStorageFull) {
      cache.set(uri, bytes);
    }
    return getObjectUrl(bytes);
  }

  return function CachedImage({uri, onError, style}) {
    const [download, setDownload] = useState(null);
    const localUri = download?.uri === uri ? download.localUri : getLocalUri(uri);
    const isLoaded = localUri !== null;
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
      if (isLoaded) {
        return undefined;
      }
      let isCurrent = true;
      downloadImage(uri).then(
        objectUrl => isCurrent && setDownload({uri, localUri: objectUrl}),
        () => isCurrent && reportError(),
      );
      return () => {
        isCurrent = false;
      };
    }, [uri, isLoaded]);

    return (
      <View testID="cached-image" style={[styles.container, style]}>
        {isLoaded ? <FillImage src={localUri} onError={onError} /> : null}
      </View>
    );
  };
}

const styles = StyleSheet.create({container: {overflow: 'hidden'}});
