import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePhotoUri } from '../../hooks/useDrafts';

interface Props {
  fileName: string | undefined;
}

/** A thumbnail that covers its parent. It renders nothing without a photo. */
export function DraftPhoto({ fileName }: Props) {
  const uri = usePhotoUri(fileName);
  if (!uri) return null;
  // A disk cache would keep a copy after the draft is deleted.
  return <Image aria-hidden source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />;
}
