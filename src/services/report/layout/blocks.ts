import { sumBy } from 'es-toolkit';
import type { Tone } from 'src/theme/colors';
import { renderElement, type HtmlElement } from './htmlElement';
import { TEXT_STYLES, type TextStyleName } from './textStyles';
import { wrapText } from './wrapText';

// Each function here writes a size into the HTML and adds the same size to the
// height, so the two cannot disagree. All sizes are CSS pixels.

/** HTML that is never split across pages. */
export interface Block {
  html: string;
  /** An upper bound of the rendered height. */
  height: number;
  /** Set when `html` is one element that can take a width and padding. */
  element?: HtmlElement;
}

export interface Cell {
  width: number;
  block: Block;
  isRightAligned?: boolean;
}

export const RULE: Block = { html: '<div class="rule"></div>', height: 1 };

export function createElementBlock(
  element: HtmlElement,
  height: number,
): Block {
  return { html: renderElement(element), height, element };
}

/**
 * Sets `property` on the block's own element where that has none, and otherwise
 * on a wrapper. Print time grows with the number of elements.
 */
function addStyle(block: Block, property: string, value: string): Block {
  const element: HtmlElement =
    block.element && block.element.style?.[property] === undefined
      ? block.element
      : { tag: 'div', innerHtml: block.html };
  const style = { ...element.style, [property]: value };
  return createElementBlock({ ...element, style }, block.height);
}

export function createSpacer(height: number): Block {
  return { html: `<div style="height:${height}px"></div>`, height };
}

export function createText(
  text: string,
  styleName: TextStyleName,
  width: number,
  tone?: Tone,
): Block {
  const lines = wrapText(text, styleName, width);
  const className = tone ? `${styleName} ${tone}` : styleName;
  return createElementBlock(
    { tag: 'p', className, innerHtml: lines.join('').trimEnd() },
    lines.length * TEXT_STYLES[styleName].lineHeight,
  );
}

/** Body text as one block per line, so that it can continue on another page. */
export function createBodyLines(text: string, width: number): Block[] {
  const height = TEXT_STYLES.body.lineHeight;
  return wrapText(text, 'body', width).map(html => ({ html, height }));
}

export function padBlock(block: Block, top: number, bottom: number): Block {
  return {
    ...addStyle(block, 'padding', `${top}px 0 ${bottom}px`),
    height: top + block.height + bottom,
  };
}

export function addRuleBelow(block: Block): Block {
  return {
    ...addStyle(block, 'border-bottom', 'var(--rule)'),
    height: block.height + RULE.height,
  };
}

export function sumHeights(blocks: Block[]): number {
  return sumBy(blocks, block => block.height);
}

export function stackBlocks(blocks: Block[]): Block {
  return {
    html: blocks.map(block => block.html).join(''),
    height: sumHeights(blocks),
  };
}

export function createRow(
  cells: Cell[],
  gap: number,
  alignment: 'top' | 'middle' | 'bottom' = 'top',
): Block {
  const cellsHtml = cells.map(({ width, block, isRightAligned }) => {
    const cell = addStyle(block, 'width', `${width}px`);
    return (isRightAligned ? addStyle(cell, 'text-align', 'right') : cell).html;
  });
  return createElementBlock(
    {
      tag: 'div',
      className: `row ${alignment}`,
      style: { gap: `${gap}px` },
      innerHtml: cellsHtml.join(''),
    },
    Math.max(...cells.map(cell => cell.block.height)),
  );
}

export function getColumnWidth(
  rowWidth: number,
  columnCount: number,
  gap: number,
): number {
  return Math.floor((rowWidth - gap * (columnCount - 1)) / columnCount);
}
