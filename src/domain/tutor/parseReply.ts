import unescapeHtml from 'lodash/unescape';
import type { Token, Tokens } from 'marked';

interface Emphasis {
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
}

export interface ReplySpan extends Emphasis {
  text: string;
}

export type ReplyBlock =
  | { kind: 'paragraph'; spans: ReplySpan[] }
  | { kind: 'listItem'; marker: string; blocks: ReplyBlock[] };

const EMPHASIS_BY_TOKEN_TYPE = new Map<string, Emphasis>([
  ['strong', { isBold: true }],
  ['heading', { isBold: true }],
  ['em', { isItalic: true }],
  ['codespan', { isItalic: true }],
  ['del', { isStruck: true }],
]);

/** Reads the lists and emphasis in a Markdown reply. Links, images and HTML stay plain text. */
export function parseReply(reply: string): ReplyBlock[] {
  // marked compiles about a hundred patterns as it loads, which should not delay start-up.
  const { Lexer }: typeof import('marked') = require('marked');
  try {
    return Lexer.lex(reply).flatMap(convertBlock);
  } catch {
    // Thousands of nested markers overflow the stack, and a stored reply must always open.
    return [{ kind: 'paragraph', spans: [{ text: reply }] }];
  }
}

function convertBlock(token: Token): ReplyBlock[] {
  if (token.type === 'space' || token.type === 'hr' || token.type === 'checkbox') return [];
  if (token.type === 'blockquote') return token.tokens?.flatMap(convertBlock) ?? [];
  if (token.type !== 'list') return [{ kind: 'paragraph', spans: convertInline(token, {}) }];
  return token.items.map((item: Tokens.ListItem, index: number): ReplyBlock => ({
    kind: 'listItem',
    marker: token.ordered ? `${token.start + index}.` : '•',
    blocks: item.tokens.flatMap(convertBlock),
  }));
}

function convertInline(token: Token, parentEmphasis: Emphasis): ReplySpan[] {
  const emphasis = { ...parentEmphasis, ...EMPHASIS_BY_TOKEN_TYPE.get(token.type) };
  if ('tokens' in token && token.tokens) {
    return token.tokens.flatMap((child) => convertInline(child, emphasis));
  }
  return [{ ...emphasis, text: getDisplayText(token) }];
}

function getDisplayText(token: Token): string {
  if (token.type === 'br') return '\n';
  if (token.type === 'text') return unescapeHtml(token.text);
  return 'text' in token ? token.text : token.raw;
}
