import { useCallback, useImperativeHandle, useEffect, useState } from 'react';
import { View } from 'react-native';

const initialState = { permission: 'granted', answerToRequest: 'granted', photoCount: 0 };

/** Set `permission` to `granted`, `denied` or `undetermined` before rendering. */
export const fakeCamera = { ...initialState };

export function resetFakeCamera() {
  Object.assign(fakeCamera, initialState);
}

function readPermission() {
  return { status: fakeCamera.permission, granted: fakeCamera.permission === 'granted' };
}

function useCameraPermissions() {
  const [permission, setPermission] = useState(readPermission);
  const refreshPermission = useCallback(() => setPermission(readPermission()), []);
  const requestPermission = useCallback(() => {
    fakeCamera.permission = fakeCamera.answerToRequest;
    setPermission(readPermission());
  }, []);
  return [permission, requestPermission, refreshPermission];
}

function CameraView({ ref, onCameraReady, ...cameraProps }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({
      uri: `file:///camera/${++fakeCamera.photoCount}.jpg`,
      width: 3000,
      height: 4000,
    }),
  }));
  useEffect(() => {
    onCameraReady?.();
  }, [onCameraReady]);
  return <View testID="camera" {...cameraProps} />;
}

export const expoCameraMock = { CameraView, useCameraPermissions };
