import type { PictureProps } from './Picture';

export function Picture({ uri, alt, fit, onError }: PictureProps) {
  const style = { position: 'absolute', width: '100%', height: '100%', objectFit: fit } as const;
  return <img src={uri} alt={alt} loading="lazy" decoding="async" onError={onError} style={style} />;
}
