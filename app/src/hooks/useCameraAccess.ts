import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useIsForeground } from './useIsForeground';

export type CameraAccess = 'loading' | 'granted' | 'undecided' | 'denied';

export function useCameraAccess(): { access: CameraAccess; requestAccess: () => void } {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const isForeground = useIsForeground();

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground, refreshPermission]);

  const accessByStatus = { granted: 'granted', denied: 'denied', undetermined: 'undecided' } as const;
  return {
    access: permission ? accessByStatus[permission.status] : 'loading',
    requestAccess: () => void requestPermission(),
  };
}
