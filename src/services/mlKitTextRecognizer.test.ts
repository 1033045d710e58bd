import TextRecognition from '@react-native-ml-kit/text-recognition';

import { mlKitTextRecognizer } from './mlKitTextRecognizer';

const FRAME = { left: 17, top: 100, width: 203, height: 50 };

function recognizeLine(line) {
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({ blocks: [{ lines: [line] }] });
  return mlKitTextRecognizer.recognizeLines('file:///page.jpg');
}

it('measures a tilted line from its corners', async () => {
  const cornerPoints = [
    { x: 20, y: 100 },
    { x: 220, y: 120 },
    { x: 217, y: 150 },
    { x: 17, y: 130 },
  ];

  expect(await recognizeLine({ text: 'Cars', frame: FRAME, cornerPoints })).toEqual([
    { text: 'Cars', left: 20, top: 100, width: 200, height: 30, slope: 0.1 },
  ]);
});

it('uses the frame of a line that has no corners', async () => {
  expect(await recognizeLine({ text: 'Cars', frame: FRAME })).toEqual([{ text: 'Cars', ...FRAME }]);
});
