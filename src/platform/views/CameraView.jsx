import {useImperativeHandle} from 'react';
import {Camera, CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';

const PHOTO_OPTIONS = {
  // iOS defaults to HEIC, which many mail recipients cannot open.
  containerFormat: 'jpeg',
  // 5 megapixels keep a day's photos within the 20 MB limit of a mail.
  targetResolution: CommonResolutions.QHD_4_3,
  quality: 0.85,
};

export function CameraView({isActive, onUnavailable, style, ref}) {
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({}, {});
        return filePath;
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device="back"
      isActive={isActive}
      onError={() => onUnavailable()}
      outputs={[photoOutput]}
      resizeMode="cover"
      style={style}
    />
  );
}
