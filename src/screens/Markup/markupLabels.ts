import type { Mark, MarkupColor } from 'src/types/markup';
import type { EditorTool } from './useMarkupEditor';

export const TOOL_LABELS: Record<EditorTool, string> = {
  select: 'Select',
  pen: 'Pen',
  arrow: 'Arrow',
  circle: 'Circle',
  rectangle: 'Rectangle',
};

export const COLOR_LABELS: Record<MarkupColor, string> = {
  red: 'Red',
  yellow: 'Yellow',
  blue: 'Blue',
  white: 'White',
};

/** "Photo with red circle, yellow arrow", for screen readers. */
export function describeMarks(marks: readonly Mark[]): string {
  const names = marks.map(
    ({ color, tool }) => `${color} ${tool === 'pen' ? 'line' : tool}`,
  );
  return `Photo with ${names.join(', ') || 'no marks'}`;
}
