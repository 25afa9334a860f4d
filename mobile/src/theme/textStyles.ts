import type { TextStyle } from 'react-native';

import type { FONT_ASSETS } from './fontAssets';

type FontRole = 'condensed' | 'regular' | 'strong';
export type Script = 'latin' | 'thai';

interface TextVariantDefinition {
  font: FontRole;
  size: number;
  /** Sets the text in upper case with this letter spacing, in scripts that have case. */
  capsSpacing?: number;
}

const FONT_FAMILIES: Record<Script, Record<FontRole, keyof typeof FONT_ASSETS>> = {
  latin: {
    condensed: 'Oswald_600SemiBold',
    regular: 'Archivo_400Regular',
    strong: 'Archivo_600SemiBold',
  },
  thai: {
    condensed: 'Kanit_500Medium',
    regular: 'NotoSansThai_400Regular',
    strong: 'NotoSansThai_600SemiBold',
  },
};

/** Below these ratios a phone crops stacked Vietnamese and Thai marks. */
const LINE_HEIGHT_RATIOS: Record<Script, number> = { latin: 1.38, thai: 1.55 };
/** Kanit is much wider than Oswald at the same size. */
const THAI_TITLE_SCALE = 0.86;

const TEXT_VARIANTS = {
  hero: { font: 'condensed', size: 104 },
  title: { font: 'condensed', size: 34 },
  figure: { font: 'condensed', size: 30 },
  heading: { font: 'condensed', size: 26 },
  smallFigure: { font: 'condensed', size: 23 },
  smallHeading: { font: 'condensed', size: 22 },
  subheading: { font: 'condensed', size: 19 },
  eyebrow: { font: 'condensed', size: 12, capsSpacing: 1.2 },
  largeStrong: { font: 'strong', size: 18 },
  input: { font: 'regular', size: 16 },
  body: { font: 'regular', size: 15 },
  bodyStrong: { font: 'strong', size: 15 },
  caption: { font: 'regular', size: 13 },
  captionStrong: { font: 'strong', size: 13 },
  label: { font: 'regular', size: 11, capsSpacing: 1.1 },
  condensedLabel: { font: 'condensed', size: 11, capsSpacing: 0.5 },
  tab: { font: 'strong', size: 11 },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function detectScript(text: string): Script {
  // The range leaves out U+0E3F, the baht sign, which also appears in Latin text.
  return /[\u0E01-\u0E3A\u0E40-\u0E5B]/.test(text) ? 'thai' : 'latin';
}

function getFontSize({ font, size, capsSpacing }: TextVariantDefinition, script: Script): number {
  if (script === 'latin') return size;
  if (capsSpacing) return size + 1;
  return font === 'condensed' ? Math.round(size * THAI_TITLE_SCALE) : size;
}

export function getTextStyle(variant: TextVariant, script: Script): TextStyle {
  const definition: TextVariantDefinition = TEXT_VARIANTS[variant];
  const fontSize = getFontSize(definition, script);
  return {
    fontFamily: FONT_FAMILIES[script][definition.font],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIOS[script]),
    ...(definition.capsSpacing !== undefined &&
      script === 'latin' && { textTransform: 'uppercase', letterSpacing: definition.capsSpacing }),
  };
}

/** Large type is already legible, and has no room to grow as much as body text. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'hero') return 1;
  return TEXT_VARIANTS[variant].size > 20 || variant === 'tab' ? 1.3 : 2;
}
