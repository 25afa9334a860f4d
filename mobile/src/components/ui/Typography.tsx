import { Children, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { detectScript, getMaxFontScale, getTextStyle, type TextVariant } from '@/theme/textStyles';
import { useTheme } from '@/theme/useTheme';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

/** The font follows the text and not the app's language, because riders write in any script. */
export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const { colors } = useTheme();
  const text = Children.toArray(textProps.children)
    .filter((child) => typeof child === 'string')
    .join('');
  const maxFontScale = getMaxFontScale(variant);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      // Android scales `lineHeight` past `maxFontSizeMultiplier`.
      allowFontScaling={maxFontScale > 1}
      {...textProps}
      style={[
        getTextStyle(variant, detectScript(text)),
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
