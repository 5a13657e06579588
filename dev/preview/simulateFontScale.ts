import { Dimensions } from 'react-native';
import { typography, type TextVariant } from '../../src/theme/typography';

const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = { display: 1.5, tab: 1.25 };

/** Approximates the system's text size, which a browser does not report, by scaling the tokens. */
export const simulateFontScale = (fontScale: number): void => {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const [variant, token] of Object.entries(typography)) {
    const scale = Math.min(fontScale, MAX_SCALE_BY_VARIANT[variant as TextVariant] ?? Infinity);
    Object.assign(token, {
      fontSize: token.fontSize * scale,
      lineHeight: token.lineHeight * scale,
    });
  }
};
