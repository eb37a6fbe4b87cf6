// A decorative JPEG that fills its frame.
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

interface PhotoImageProps extends Pick<ImageProps, 'style'> {
  jpegBase64: string;
}

export function PhotoImage({ jpegBase64, style }: PhotoImageProps): ReactElement {
  const uri = `data:image/jpeg;base64,${jpegBase64}`;
  // The default disk cache is unencrypted and would outlive sign-out.
  return <Image aria-hidden source={{ uri }} cachePolicy="memory" style={style} />;
}
