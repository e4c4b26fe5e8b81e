import { escapeMarkdown, plainText } from '@stemlark/domain/richText/text';

/**
 * The text as a student reads it. Most outside texts are only escaped, and undoing that spares the
 * hundreds of megabytes that parsing a large bank takes.
 */
export function shownText(markdown: string): string {
  const unescaped = markdown.replace(/\\(.)/gs, '$1');
  return escapeMarkdown(unescaped) === markdown ? unescaped : plainText(markdown);
}
