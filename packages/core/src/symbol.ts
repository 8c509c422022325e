/** How a kind of thing is named and drawn, the same on the map's pins and on the screens. */
export interface MapSymbol {
  label: string;
  /** Dark enough for white to stand on it at 4.5:1. */
  color: string;
  /** An SVG path on a 24-unit grid, stroked 2 wide with round ends, like the app's other icons. */
  glyph: string;
}

export const keysOf = <Key extends string>(table: Record<Key, unknown>): Key[] =>
  Object.keys(table) as Key[];
