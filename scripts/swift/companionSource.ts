import { drawCompanionLayers, type Face } from '../../src/components/companion/companionArt';
import { CHARACTERS, LOOKS } from '../../src/domain/schemas';
import { STAGES, type Stage } from '../../src/domain/stage';
import { lookColors } from '../../src/theme/colors';
import { listSvgShapes, parseNumbers, parsePathData, type SvgShape } from './svgShapes';
import { formatColor, formatSwitch } from './swiftSyntax';

const FACES: Face[] = [...CHARACTERS, 'calm', 'happy'];

/** The flame layer is a group of the outline, the core and then the face. */
const FACE_START_INDEX = 3;

/** The paints that follow the look, by their SVG value in the classic look. */
const LOOK_PAINTS: Record<string, string> = {
  'url(#companionGlow)': '.glow',
  'url(#companionFlame)': '.flame',
  [lookColors.classic.base]: '.base',
  [lookColors.classic.core]: '.core',
};

const formatGeometry = ({ tag, attributes }: SvgShape): string => {
  const { d = '', x, y, width, height, cx, cy, r, rx = r, ry = r } = attributes;
  switch (tag) {
    case 'circle':
    case 'ellipse':
      return `.ellipse(${cx}, ${cy}, ${rx}, ${ry})`;
    case 'rect':
      return `.roundedRect(${x}, ${y}, ${width}, ${height}, ${rx})`;
    case 'path': {
      const commands = parsePathData(d).map(({ name, coordinates }) =>
        name === 'close' ? '.close' : `.${name}(${coordinates.join(', ')})`,
      );
      return `.path([${commands.join(', ')}])`;
    }
    default:
      throw new Error(`Unsupported SVG element <${tag}>`);
  }
};

const formatTransforms = (transform = ''): string => {
  const steps = Array.from(
    transform.matchAll(/(\w+)\(([^)]*)\)/g),
    ([, name, values = '']) => `.${name}(${parseNumbers(values).join(', ')})`,
  );
  return `[${steps.join(', ')}]`;
};

const formatShape = (shape: SvgShape): string => {
  const { fill = '', stroke, opacity, transform, 'stroke-width': strokeWidth } = shape.attributes;
  const color = stroke ?? fill;
  const fields = [
    `geometry: ${formatGeometry(shape)}`,
    `paint: ${LOOK_PAINTS[color] ?? `.color(${formatColor(color)})`}`,
    opacity && `opacity: ${opacity}`,
    strokeWidth && `strokeWidth: ${strokeWidth}`,
    transform && `transforms: ${formatTransforms(transform)}`,
  ];
  return `ArtShape(${fields.filter(Boolean).join(', ')})`;
};

const formatShapes = (shapes: SvgShape[]): string =>
  ['[', ...shapes.map((shape) => `  ${formatShape(shape)},`), ']'].join('\n');

const formatStageArt = (stage: Stage): string => {
  const layers = drawCompanionLayers({ stage, face: 'gentle', look: 'classic' });
  const [group, ...flame] = listSvgShapes(layers.flame).slice(0, FACE_START_INDEX);
  const fields = [
    `glow: ${formatShapes(listSvgShapes(layers.glow))}`,
    `flame: ${formatShapes(flame)}`,
    `flameTransforms: ${formatTransforms(group?.attributes.transform)}`,
    `foreground: ${formatShapes(listSvgShapes(layers.stand + layers.sparkles))}`,
  ];
  return `StageArt(\n${fields.join(',\n').replace(/^/gm, '  ')}\n)`;
};

const formatFaceShapes = (face: Face): string => {
  const layers = drawCompanionLayers({ stage: 'flame', face, look: 'classic' });
  return formatShapes(listSvgShapes(layers.flame).slice(FACE_START_INDEX));
};

export const buildCompanionSource = (): string =>
  [
    `extension Stage {\n${formatSwitch('art: StageArt', STAGES, formatStageArt)}\n}`,
    `extension Face {\n${formatSwitch('shapes: [ArtShape]', FACES, formatFaceShapes)}\n}`,
    `extension Look {\n${formatSwitch('colors: LookColors', LOOKS, (look) => {
      const { tip, base, core } = lookColors[look];
      return `LookColors(tip: ${formatColor(tip)}, base: ${formatColor(base)}, core: ${formatColor(core)})`;
    })}\n}`,
  ].join('\n\n');
