import { createTheme, type SurfaceName } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const { colors, textColors } = createTheme(scheme === 'dark', false);

  test.each(Object.keys(textColors) as SurfaceName[])('text on %s meets WCAG AA', (surface) => {
    const failures = Object.entries(textColors[surface]).filter(
      ([, color]) => getContrastRatio(color, colors[surface]) < MIN_TEXT_CONTRAST
    );
    expect(failures).toEqual([]);
  });
});
