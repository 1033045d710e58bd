/** One line of text in a photo. Positions are in pixels from the photo's top left corner. */
export interface RecognizedLine {
  text: string;
  /** The line's own top left corner, which in a tilted line differs from its bounding box's. */
  left: number;
  top: number;
  width: number;
  height: number;
  /** How far the line falls for each pixel to the right. Level when absent. */
  slope?: number;
}
