import {useEffect, useEffectEvent, useImperativeHandle} from 'react';

let photoCount = 0;

/**
 * Gives a `CameraView` stand-in the behavior of the contract.
 *
 * @param {object} device
 * @param {{isActive: boolean, onUnavailable: () => void, ref?: object}} props
 * @param {() => Promise<Uint8Array>} captureJpeg
 */
export function useSimulatedCamera(device, {isActive, onUnavailable, ref}, captureJpeg) {
  const isMissing = device.getState().missingSensors.includes('camera');
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (isMissing) {
      reportUnavailable();
      return undefined;
    }
    return isActive ? device.openCamera() : undefined;
  }, [device, isActive, isMissing]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (isMissing || !isActive || device.getState().permissions.camera !== 'granted') {
        throw new Error('capturePhoto needs an active camera and the camera permission.');
      }
      photoCount += 1;
      return device.writeTemporaryFile(`photo-${photoCount}.jpg`, await captureJpeg());
    },
  }));
}
