import { widget } from '../../src/i18n/locales/en/widget';
import { palettes, type ColorName, type ThemeName } from '../../src/theme/colors';
import { buildCompanionSource } from './companionSource';
import { formatColor, formatSwitch } from './swiftSyntax';

const COLOR_NAMES: ColorName[] = [
  'background',
  'surface',
  'surfaceMuted',
  'text',
  'textMuted',
  'primary',
  'onPrimary',
  'accent',
  'held',
  'onHeld',
  'slipped',
  'onSlipped',
  'heroStart',
  'heroEnd',
  'cravingStart',
  'cravingEnd',
  'onCraving',
  'cravingGlow',
];

const formatPalette = (theme: ThemeName): string => {
  const fields = COLOR_NAMES.map(
    (name) => `    ${name}: Color(rgb: ${formatColor(palettes[theme][name])})`,
  );
  return `  static let ${theme} = Palette(\n${fields.join(',\n')}\n  )`;
};

const buildPaletteSource = (): string =>
  [
    'import SwiftUI',
    `struct Palette {\n${COLOR_NAMES.map((name) => `  let ${name}: Color`).join('\n')}`,
    formatPalette('light'),
    `${formatPalette('dark')}\n}`,
  ].join('\n\n');

const buildTextKeySource = (): string => {
  const keys = Object.keys(widget) as (keyof typeof widget)[];
  return [
    `enum TextKey: String {\n${keys.map((key) => `  case ${key}`).join('\n')}`,
    `${formatSwitch('defaultValue: String', keys, (key) => JSON.stringify(widget[key]))}\n}`,
  ].join('\n\n');
};

const addHeader = (origin: string, source: string): string =>
  `// Generated from ${origin} by \`npm run generate:swift\`. Do not edit.\n\n${source}\n`;

/** Returns the text of each generated Swift file by its path from the repository root. */
export const buildGeneratedSources = (): Record<string, string> => ({
  'modules/shared-store/ios/Core/TextKey.generated.swift': addHeader(
    'src/i18n/locales/en/widget.ts',
    buildTextKeySource(),
  ),
  'targets/common/Palette.generated.swift': addHeader('src/theme/colors.ts', buildPaletteSource()),
  'targets/common/CompanionArt.generated.swift': addHeader(
    'src/components/companion/companionArt.ts',
    buildCompanionSource(),
  ),
});
