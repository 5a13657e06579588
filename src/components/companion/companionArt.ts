import type { Character, Look } from '../../domain/schemas';
import type { Stage } from '../../domain/stage';
import { companionColors, lookColors } from '../../theme/colors';

// The companion as SVG markup in a 200 × 200 view box. The app, the Android widget and the
// generated icons all draw it from here.

export type Face = Character | 'calm' | 'happy';

export interface CompanionAppearance {
  stage: Stage;
  face: Face;
  look: Look;
}

/** The layers from back to front. The app animates them separately. */
export interface CompanionLayers {
  glow: string;
  flame: string;
  stand: string;
  sparkles: string;
}

interface StageShape {
  outline: string;
  scale: number;
  baseY: number;
  glow: { y: number; radius: number };
  sparkles: [x: number, y: number, radius: number][];
  stand?: string;
}

const { face: ink, eyeHighlight, cheek, darkWood, lightWood, woodEnd, brass } = companionColors;

const LARGE_OUTLINE =
  'M102 4C100 28 118 40 120 62C127 56 131 47 131 36C146 54 150 74 148 94C154 91 158 86 160 79C166 94 168 108 168 122C168 155 138 174 100 174C62 174 32 155 32 122C32 110 35 99 40 88C43 95 47 99 52 101C48 80 54 60 66 46C67 56 71 63 77 67C74 42 84 18 102 4Z';
const CORE_OUTLINE =
  'M101 84C106 102 134 112 134 141C134 161 119 171 100 171C81 171 66 161 66 141C66 114 94 106 101 84Z';
const FULL_GLOW = { y: 104, radius: 96 };
const BEACON_RAY_ANGLES = [-78, -52, -26, 26, 52, 78];

// prettier-ignore
const STAGE_SHAPES: Record<Stage, StageShape> = {
  spark: {
    outline: 'M104 46C106 74 146 92 146 130C146 157 126 174 100 174C74 174 54 157 54 130C54 96 92 82 104 46Z',
    scale: 0.66,
    baseY: 152,
    glow: { y: 114, radius: 72 },
    sparkles: [[54, 88, 9], [148, 104, 7], [134, 62, 5]],
  },
  flicker: {
    outline: 'M108 26C108 58 150 84 150 128C150 156 128 174 100 174C72 174 50 156 50 128C50 110 58 96 66 82C69 91 73 96 79 98C78 70 90 44 108 26Z',
    scale: 0.76,
    baseY: 162,
    glow: { y: 112, radius: 84 },
    sparkles: [[150, 78, 7]],
  },
  flame: {
    outline: 'M104 12C102 40 126 54 128 82C135 78 139 71 140 62C152 80 158 102 158 124C158 155 133 174 100 174C67 174 42 155 42 124C42 104 51 88 60 72C62 82 66 89 72 92C68 60 80 30 104 12Z',
    scale: 0.86,
    baseY: 172,
    glow: FULL_GLOW,
    sparkles: [[42, 64, 6], [156, 46, 7]],
  },
  bonfire: {
    outline: LARGE_OUTLINE,
    scale: 0.9,
    baseY: 170,
    glow: FULL_GLOW,
    sparkles: [[34, 58, 7], [164, 40, 8]],
    stand:
      `<rect x="38" y="167" width="124" height="17" rx="8.5" fill="${darkWood}" transform="rotate(9 100 176)"/>` +
      `<rect x="38" y="167" width="124" height="17" rx="8.5" fill="${lightWood}" transform="rotate(-9 100 176)"/>` +
      `<ellipse cx="46" cy="184" rx="5" ry="6.4" fill="${woodEnd}" transform="rotate(-9 46 184)"/>`,
  },
  beacon: {
    outline: LARGE_OUTLINE,
    scale: 0.78,
    baseY: 146,
    glow: FULL_GLOW,
    sparkles: [],
    stand:
      `<path d="M50 148H150C147 166 128 174 110 176L114 190H86L90 176C72 174 53 166 50 148Z" fill="${lightWood}"/>` +
      `<rect x="44" y="142" width="112" height="11" rx="5.5" fill="${brass}"/>` +
      `<rect x="72" y="188" width="56" height="9" rx="4.5" fill="${brass}"/>`,
  },
};

const drawEye = (x: number): string =>
  `<ellipse cx="${x}" cy="138" rx="4.6" ry="6" fill="${ink}"/><circle cx="${x + 1.5}" cy="135.6" r="1.7" fill="${eyeHighlight}"/>`;

const drawCheek = (x: number): string =>
  `<ellipse cx="${x}" cy="149" rx="6" ry="3.6" fill="${cheek}" opacity="0.45"/>`;

const drawLines = (path: string): string =>
  `<path d="${path}" stroke="${ink}" stroke-width="3.2" stroke-linecap="round" fill="none"/>`;

const EYES = drawEye(86) + drawEye(114);
const CHEEKS = drawCheek(77) + drawCheek(123);

const FACES: Record<Face, string> = {
  gentle: EYES + CHEEKS + drawLines('M93 150Q100 157 107 150'),
  sergeant: EYES + drawLines('M78 126L93 131M122 126L107 131M93 154H107'),
  sassy:
    drawEye(86) +
    CHEEKS +
    drawLines('M108 139Q114 134 120 139M79 126Q85 122 92 125M93 153Q103 157 110 149'),
  calm:
    CHEEKS +
    drawLines('M80 138Q86 144 92 138M108 138Q114 144 120 138') +
    `<ellipse cx="100" cy="154" rx="3.4" ry="4" fill="${ink}"/>`,
  happy:
    CHEEKS +
    drawLines('M80 140Q86 132 92 140M108 140Q114 132 120 140') +
    `<path d="M91 148H109Q108 160 100 160Q92 160 91 148Z" fill="${ink}"/>`,
};

const drawSparkle = ([x, y, radius]: StageShape['sparkles'][number], color: string): string => {
  const curve = `Q${x} ${y}`;
  return `<path d="M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z" fill="${color}"/>`;
};

const drawRay = (angle: number, color: string): string =>
  `<path d="M100 14V2" stroke="${color}" stroke-width="5" stroke-linecap="round" transform="rotate(${angle} 100 96)"/>`;

/** `idPrefix` keeps the gradient ids of several companions in one document apart. */
export const drawCompanionLayers = (
  { stage, face, look }: CompanionAppearance,
  idPrefix = 'companion',
): CompanionLayers => {
  const { outline, scale, baseY, glow, sparkles, stand = '' } = STAGE_SHAPES[stage];
  const { tip, base, core } = lookColors[look];
  const rayAngles = stage === 'beacon' ? BEACON_RAY_ANGLES : [];
  return {
    glow:
      `<defs><radialGradient id="${idPrefix}Glow"><stop offset="0" stop-color="${base}" stop-opacity="0.42"/><stop offset="1" stop-color="${base}" stop-opacity="0"/></radialGradient></defs>` +
      `<circle cx="100" cy="${glow.y}" r="${glow.radius}" fill="url(#${idPrefix}Glow)"/>`,
    flame:
      `<defs><linearGradient id="${idPrefix}Flame" x1="0" y1="0" x2="0" y2="1"><stop offset="0" stop-color="${tip}"/><stop offset="1" stop-color="${base}"/></linearGradient></defs>` +
      `<g transform="translate(100 ${baseY}) scale(${scale}) translate(-100 -174)">` +
      `<path d="${outline}" fill="url(#${idPrefix}Flame)"/><path d="${CORE_OUTLINE}" fill="${core}"/>${FACES[face]}</g>`,
    stand,
    sparkles:
      sparkles.map((sparkle) => drawSparkle(sparkle, base)).join('') +
      rayAngles.map((angle) => drawRay(angle, base)).join(''),
  };
};

export const wrapInSvg = (markup: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">${markup}</svg>`;

export const drawCompanionSvg = (appearance: CompanionAppearance, idPrefix?: string): string => {
  const { glow, flame, stand, sparkles } = drawCompanionLayers(appearance, idPrefix);
  return wrapInSvg(glow + flame + stand + sparkles);
};

/** The flame in one colour, for icons that the system tints. */
export const drawSilhouetteSvg = (): string =>
  wrapInSvg(
    `<g transform="translate(0 7)" fill="${eyeHighlight}"><path d="${STAGE_SHAPES.flame.outline}"/></g>`,
  );
