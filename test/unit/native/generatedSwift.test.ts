import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { buildGeneratedSources } from '../../../scripts/swift/generatedSources';
import { parsePathData } from '../../../scripts/swift/svgShapes';

describe('generated Swift', () => {
  it.each(Object.entries(buildGeneratedSources()))('%s is current', (filePath, source) => {
    expect(readFileSync(filePath, 'utf8'), 'Run `npm run generate:swift`').toBe(source);
  });

  it('completes horizontal and vertical lines from the current point', () => {
    expect(parsePathData('M10 20H30V40')).toEqual([
      { name: 'move', coordinates: [10, 20] },
      { name: 'line', coordinates: [30, 20] },
      { name: 'line', coordinates: [30, 40] },
    ]);
  });

  it('rejects a path command that the Swift renderer lacks', () => {
    expect(() => parsePathData('M0 0l5 5')).toThrow('Unsupported path command "l5 5"');
  });
});
