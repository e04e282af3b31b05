export type MarkupTool = 'pen' | 'arrow' | 'circle' | 'rectangle';

export type MarkupColor = 'red' | 'yellow' | 'blue' | 'white';

/** A position on the upright photo, normalised to 0..1 on both axes. */
export interface Point {
  x: number;
  y: number;
}

export interface Mark {
  tool: MarkupTool;
  color: MarkupColor;
  /**
   * `pen`: the stroke. `arrow`: tail and head. `circle` and `rectangle`: two
   * opposite corners of the bounding box.
   */
  points: Point[];
}
