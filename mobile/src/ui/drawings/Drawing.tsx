// A decorative line drawing, for products without a photo and for empty states.
import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { drawingColors } from '@/theme';

import { DRAWING_PATHS, type DrawingPath, VIEW_BOX } from './drawingPaths';

export type DrawingName = keyof typeof DRAWING_PATHS;

interface DrawingProps {
  name: DrawingName;
  /** The width. The height is four fifths of it. */
  size?: number;
}

export const Drawing = memo(function Drawing({
  name,
  size = VIEW_BOX.width,
}: DrawingProps): ReactElement {
  const paths: DrawingPath[] = DRAWING_PATHS[name];
  return (
    <Svg
      aria-hidden
      width={size}
      height={(size * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <G strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
        {paths.map(({ data, fill, stroke = 'outline' }) => (
          <Path
            key={data}
            d={data}
            fill={fill ? drawingColors[fill] : 'none'}
            fillRule="evenodd"
            stroke={drawingColors[stroke]}
          />
        ))}
      </G>
    </Svg>
  );
});
