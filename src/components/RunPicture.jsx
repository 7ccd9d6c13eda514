import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {selectOutdatedImagePath, selectSavedImagePaths} from '../store/offlineSlice';
import {createStyleHook, useTheme} from '../theme';

/** A catalog picture, from a saved run's file if there is one. A placeholder lies beneath it. */
export function RunPicture({imageUrl, iconSize = 28, style}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const {config, files, network, views} = useServices();
  const [failedUri, setFailedUri] = useState(null);
  const savedPath = useSelector(
    state =>
      selectSavedImagePaths(state)[imageUrl] ??
      (failedUri && selectOutdatedImagePath(state, imageUrl)),
  );

  useEffect(() => {
    if (failedUri === null) {
      return undefined;
    }
    return network.subscribe(isConnected => isConnected && setFailedUri(null));
  }, [failedUri, network]);

  const uri = savedPath
    ? files.getDisplayUri(`${files.documentsDirectory}/${savedPath}`)
    : `${config.serverUrl}${imageUrl}`;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <MountainSnow size={iconSize} strokeWidth={1.5} color={colors.textSecondary} />
      {uri === failedUri ? null : (
        <views.CachedImage
          uri={uri}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
}));
