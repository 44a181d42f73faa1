import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast(foreground: string, background: string): number {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones }: Theme): [string, string][] {
  const pairs: [string, string][] = [[colors.onPrimary, colors.primary]];
  const textColors = [colors.text, colors.textSecondary, ...Object.values(tones).map((tone) => tone.text)];
  for (const background of [colors.background, colors.surface, colors.fill]) {
    for (const textColor of textColors) pairs.push([textColor, background]);
  }
  for (const tone of Object.values(tones)) {
    pairs.push([tone.onSolid, tone.solid], [tone.text, tone.tint], [colors.text, tone.tint]);
  }
  return pairs;
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('gives all text in the %s theme a contrast of at least 4.5', (_name, theme) => {
  const failingPairs = listTextPairs(theme).filter(
    (pair) => !(computeContrast(...pair) >= MIN_TEXT_CONTRAST),
  );

  expect(failingPairs).toEqual([]);
});
