/** A recognized word and its bounds, in pixels from the photo's top left corner. */
export interface WordBox {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}
