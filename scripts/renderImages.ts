import { chromium } from '@playwright/test';
import { drawCompanionSvg, drawSilhouetteSvg } from '../src/components/companion/companionArt';
import { palettes } from '../src/theme/colors';
import { findChromium } from './chromium';

// Renders the icons and the splash image in assets/images from the companion's artwork.

interface ImageDefinition {
  fileName: string;
  sizePx: number;
  svg: string;
  /** The fraction of the image that the artwork covers. */
  scale: number;
  background?: string;
}

const { heroStart, heroEnd } = palettes.light;
const companionSvg = drawCompanionSvg({ stage: 'flame', face: 'gentle', look: 'classic' });
const heroGradient = `linear-gradient(150deg, ${heroStart}, ${heroEnd})`;

// Android masks an adaptive icon to the central 61% of the image.
const IMAGES: ImageDefinition[] = [
  { fileName: 'icon.png', sizePx: 1024, svg: companionSvg, scale: 1.02, background: heroGradient },
  { fileName: 'adaptive-icon.png', sizePx: 1024, svg: companionSvg, scale: 0.68 },
  { fileName: 'monochrome-icon.png', sizePx: 1024, svg: drawSilhouetteSvg(), scale: 0.56 },
  { fileName: 'notification-icon.png', sizePx: 96, svg: drawSilhouetteSvg(), scale: 1.08 },
  { fileName: 'splash.png', sizePx: 720, svg: companionSvg, scale: 1 },
];

const renderImages = async (): Promise<void> => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { fileName, sizePx, svg, scale, background = 'transparent' } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<body style="margin:0;overflow:hidden;height:100vh;background:${background}"><div style="scale:${scale}">${svg}</div>`,
    );
    await page.screenshot({ path: `assets/images/${fileName}`, omitBackground: true });
  }
  await browser.close();
};

void renderImages();
