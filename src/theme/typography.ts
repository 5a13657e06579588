const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMI_BOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const typography = {
  display: { fontFamily: BOLD, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: SEMI_BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: SEMI_BOLD, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  quote: { fontFamily: MEDIUM, fontSize: 19, lineHeight: 27 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 24 },
  message: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 16, letterSpacing: -0.25 },
  tab: { fontFamily: SEMI_BOLD, fontSize: 11, lineHeight: 14 },
  section: {
    fontFamily: SEMI_BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
