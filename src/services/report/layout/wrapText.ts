import { escape as escapeHtml } from 'html-escaper';
import { measureText } from './measureText';
import type { TextStyleName } from './textStyles';

/** A word with the spaces that follow it, or the indentation of a paragraph. */
const WORD_PATTERN = /[^ ]+ *| +/g;

/** A character with its combining marks, skin tone and joined emoji. */
const GRAPHEME_PATTERN = /.(?:[\p{M}\p{Emoji_Modifier}]|\u200D.){0,8}/gu;

/** Text within which no line breaks. */
interface Token {
  html: string;
  width: number;
  /** Trailing spaces may hang beyond the end of a line. */
  spaceWidth: number;
}

/** Keeps one blank line at most, so that blank lines cannot fill a page. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/[\n\u2028\u2029]/)
    .map(paragraph => paragraph.replace(/\p{Cc}/gu, ' ').trimEnd())
    .filter(
      (paragraph, index, paragraphs) =>
        paragraph !== '' || paragraphs[index - 1] !== '',
    );
}

/** Greedy line breaking. */
function groupIntoLines(tokens: Token[], maxWidth: number): Token[] {
  const lines: Token[] = [];
  for (const token of tokens) {
    const line = lines.at(-1);
    if (line && line.width + line.spaceWidth + token.width <= maxWidth) {
      line.html += token.html;
      line.width += line.spaceWidth + token.width;
      line.spaceWidth = token.spaceWidth;
    } else {
      lines.push({ ...token });
    }
  }
  return lines;
}

function createToken(text: string, styleName: TextStyleName): Token {
  const word = text.trimEnd();
  return {
    html: escapeHtml(text),
    width: measureText(word, styleName),
    spaceWidth: measureText(text.slice(word.length), styleName),
  };
}

function tokenizeWord(
  word: string,
  styleName: TextStyleName,
  maxWidth: number,
): Token[] {
  const token = createToken(word, styleName);
  if (token.width <= maxWidth) {
    return [token];
  }
  // Without the `breakable` class, an engine prefers to break at hyphens and
  // slashes, and needs more lines than this function counts.
  const graphemeTokens = word
    .match(GRAPHEME_PATTERN)!
    .map(grapheme => createToken(grapheme, styleName));
  return groupIntoLines(graphemeTokens, maxWidth).map(fragment => ({
    ...fragment,
    html: `<span class="breakable">${fragment.html}</span>`,
  }));
}

function wrapParagraph(
  paragraph: string,
  styleName: TextStyleName,
  maxWidth: number,
): string[] {
  if (measureText(paragraph, styleName) <= maxWidth) {
    return [escapeHtml(paragraph)];
  }
  const tokens = paragraph
    .match(WORD_PATTERN)!
    .flatMap(word => tokenizeWord(word, styleName, maxWidth));
  return groupIntoLines(tokens, maxWidth).map(line => line.html);
}

/**
 * Returns the escaped HTML of each estimated line. Only the last line of a
 * paragraph ends in a line feed, so the layout engine reflows consecutive
 * lines, into the same number of lines or fewer.
 */
export function wrapText(
  text: string,
  styleName: TextStyleName,
  maxWidth: number,
): string[] {
  return splitParagraphs(text).flatMap(paragraph => {
    const lines = wrapParagraph(paragraph, styleName, maxWidth);
    lines[lines.length - 1] += '\n';
    return lines;
  });
}
