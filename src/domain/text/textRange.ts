/** UTF-16 indexes into the text as typed. `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}
