export interface HtmlElement {
  tag: 'div' | 'p';
  className?: string;
  /** CSS values by property. */
  style?: Record<string, string>;
  innerHtml: string;
}

export function renderElement({
  tag,
  className,
  style = {},
  innerHtml,
}: HtmlElement): string {
  let css = '';
  for (const property in style) {
    css += `${property}:${style[property]};`;
  }
  const classAttribute = className ? ` class="${className}"` : '';
  const styleAttribute = css ? ` style="${css}"` : '';
  return `<${tag}${classAttribute}${styleAttribute}>${innerHtml}</${tag}>`;
}
