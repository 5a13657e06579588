import { describe, expect, it } from 'vitest';
import { palettes } from '../../../src/theme/colors';

const SURFACES = ['background', 'surface', 'surfaceMuted'];
const HERO_SURFACES = ['heroStart', 'heroEnd'];

const SURFACES_BY_TEXT = {
  text: SURFACES,
  textMuted: SURFACES,
  primary: SURFACES,
  accent: SURFACES,
  destructive: SURFACES,
  onPrimary: ['primary', 'destructive'],
  onHeld: ['held', 'medalStart', 'medalEnd'],
  onSlipped: ['slipped'],
  onHero: HERO_SURFACES,
  onHeroMuted: HERO_SURFACES,
  held: HERO_SURFACES,
};

const listPairs = (surfacesByColor) =>
  Object.entries(surfacesByColor).flatMap(([color, surfaces]) =>
    surfaces.map((surface) => [color, surface]),
  );

/** The relative luminance as WCAG 2 defines it. */
const getLuminance = (hexColor: string) => {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (firstColor: string, secondColor: string) => {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(['light', 'dark'])('the %s theme', (themeName) => {
  const palette = palettes[themeName];

  it.each(listPairs(SURFACES_BY_TEXT))('has 4.5:1 for %s text on %s', (color, surface) => {
    expect(getContrast(palette[color], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(
    listPairs({
      outline: ['background', 'surface'],
      chartMuted: ['surface'],
      onCraving: ['cravingStart', 'cravingEnd'],
    }),
  )('has 3:1 for %s graphics on %s', (color, surface) => {
    expect(getContrast(palette[color], palette[surface])).toBeGreaterThanOrEqual(3);
  });
});

describe('the craving session', () => {
  it.each(['text', 'textMuted'])('has 4.5:1 for %s on its glow', (color) => {
    expect(getContrast(palettes.dark[color], palettes.dark.cravingGlow)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
