import {FONT_FAMILY} from '../../src/components/Fonts';

function buildTextStyle(fontSize, lineHeight, fontWeight, letterSpacing = 0) {
  return {fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight, letterSpacing};
}

export const TYPOGRAPHY = {
  display: buildTextStyle(36, 42, '700', -0.8),
  headline: buildTextStyle(28, 34, '700', -0.5),
  title: buildTextStyle(22, 28, '700', -0.3),
  subtitle: buildTextStyle(16, 22, '600'),
  input: buildTextStyle(16, 22, '400'),
  body: buildTextStyle(15, 20, '400'),
  bodyStrong: buildTextStyle(15, 20, '600'),
  caption: buildTextStyle(13, 18, '400'),
  captionStrong: buildTextStyle(13, 18, '600'),
  label: buildTextStyle(12, 16, '600'),
};
