import {Path, Text} from 'react-native-svg';
import {FONT_FAMILY} from '../../../src/components/Fonts';

export function ShapeList({shapes}) {
  return shapes.map(({tag, text, ...attributes}, index) =>
    tag === 'text' ? (
      <Text key={index} fontFamily={FONT_FAMILY} {...attributes}>
        {text}
      </Text>
    ) : (
      <Path key={index} {...attributes} />
    ),
  );
}
