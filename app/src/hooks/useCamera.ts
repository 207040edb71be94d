import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useAppContext } from './useAppContext';
import { useIsForeground } from './useIsForeground';

export type CameraUnavailableReason = 'undecided' | 'denied' | 'failed';

interface Camera {
  /** Null while the camera is usable or its permission is still loading. */
  unavailableReason: CameraUnavailableReason | null;
  /** True while the preview should be mounted: usable, on the focused screen and in the foreground. */
  isActive: boolean;
  /** Asks for the permission, opens the system settings or retries, according to `unavailableReason`. */
  enableCamera: () => void;
  reportMountError: () => void;
}

const reasonsByPermission = { granted: null, denied: 'denied', undetermined: 'undecided' } as const;

export function useCamera(): Camera {
  const { services } = useAppContext();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground, refreshPermission]);

  const permissionReason = permission && reasonsByPermission[permission.status];
  const unavailableReason = hasFailed ? 'failed' : permissionReason;

  function enableCamera() {
    if (unavailableReason === 'undecided') void requestPermission();
    else if (unavailableReason === 'denied') void services.openSystemSettings();
    else setHasFailed(false);
  }

  return {
    unavailableReason,
    isActive: permission !== null && unavailableReason === null && isFocused && isForeground,
    enableCamera,
    reportMountError: () => setHasFailed(true),
  };
}
