// Reads the subset of SVG that src/components/companion/companionArt.ts emits.

type Attributes = Record<string, string | undefined>;

export interface SvgShape {
  tag: string;
  attributes: Attributes;
}

export interface PathCommand {
  name: 'move' | 'line' | 'quad' | 'curve' | 'close';
  coordinates: number[];
}

const COMMAND_FORMATS: Record<string, { name: PathCommand['name']; argumentCount: number }> = {
  M: { name: 'move', argumentCount: 2 },
  L: { name: 'line', argumentCount: 2 },
  H: { name: 'line', argumentCount: 1 },
  V: { name: 'line', argumentCount: 1 },
  Q: { name: 'quad', argumentCount: 4 },
  C: { name: 'curve', argumentCount: 6 },
  Z: { name: 'close', argumentCount: 0 },
};

export const parseNumbers = (text: string): number[] =>
  Array.from(text.matchAll(/-?[\d.]+/g), ([match]) => Number(match));

/** Returns the elements outside `<defs>` in document order. */
export const listSvgShapes = (markup: string): SvgShape[] =>
  Array.from(
    markup.replace(/<defs>.*?<\/defs>/g, '').matchAll(/<(\w+)([^>]*)>/g),
    ([, tag = '', attributeText = '']) => ({
      tag,
      attributes: Object.fromEntries(
        Array.from(attributeText.matchAll(/([\w-]+)="([^"]*)"/g), ([, name, value]) => [
          name,
          value,
        ]),
      ),
    }),
  );

/** Converts horizontal and vertical lines to plain lines. */
export const parsePathData = (pathData: string): PathCommand[] => {
  let currentPoint = [0, 0];
  return Array.from(pathData.matchAll(/([a-z])([^a-z]*)/gi), ([text, letter = '', values = '']) => {
    const format = COMMAND_FORMATS[letter];
    let coordinates = parseNumbers(values);
    if (coordinates.length !== format?.argumentCount) {
      throw new Error(`Unsupported path command "${text}"`);
    }
    if (letter === 'H') coordinates = [...coordinates, ...currentPoint.slice(1)];
    if (letter === 'V') coordinates = [...currentPoint.slice(0, 1), ...coordinates];
    currentPoint = coordinates.slice(-2);
    return { name: format.name, coordinates };
  });
};
