import FastImage from '@d11/react-native-fast-image';

export function CachedImage({uri, onError, style}) {
  return (
    <FastImage
      onError={onError}
      resizeMode={FastImage.resizeMode.cover}
      source={{uri, cache: FastImage.cacheControl.immutable}}
      style={style}
    />
  );
}
