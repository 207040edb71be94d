import { useState } from 'react';

/** The torch turns off when the camera stops, and stays off when it resumes. */
export function useTorch(isCameraActive: boolean) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (!isCameraActive && isTorchOn) setIsTorchOn(false);
  return { isTorchOn, toggleTorch: () => setIsTorchOn(!isTorchOn) };
}
