import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  /** Empty where a button around it has the label. */
  alt: string;
  fit: 'cover' | 'contain';
  onError?: () => void;
}

/** Fills its parent. Children's photos are cached in memory only, so that none stays on the phone after sign-out. */
export function Picture({ uri, alt, fit, onError }: PictureProps) {
  const source = { uri, cacheKey: uri.replace(/\?.*/, '') };
  return (
    <Image
      source={source}
      alt={alt}
      contentFit={fit}
      cachePolicy="memory"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
