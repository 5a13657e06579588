import { writeFileSync } from 'node:fs';
import { buildGeneratedSources } from './swift/generatedSources';

// Writes the Swift copies of the companion's artwork, the palette and the widget's text.

for (const [filePath, source] of Object.entries(buildGeneratedSources())) {
  writeFileSync(filePath, source);
}
