import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';

import type { RecognizedLine } from '../domain/ocr/recognizedLine';
import type { TextRecognizer } from './textRecognizer';

/** ML Kit may omit a line's position. The line is then read first, so that its text is not lost. */
const UNKNOWN_FRAME = { left: 0, top: 0, width: 0, height: 0 };

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return blocks.flatMap((block) => block.lines).map(convertLine);
  },
};

function convertLine({ text, cornerPoints, frame = UNKNOWN_FRAME }: TextLine): RecognizedLine {
  if (!cornerPoints) return { text, ...frame };
  const [topLeft, topRight, , bottomLeft] = cornerPoints;
  const width = topRight.x - topLeft.x;
  if (width <= 0) return { text, ...frame };
  return {
    text,
    left: topLeft.x,
    top: topLeft.y,
    width,
    height: bottomLeft.y - topLeft.y,
    slope: (topRight.y - topLeft.y) / width,
  };
}
