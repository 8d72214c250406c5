import type { Nodes, PhrasingContent, RootContent } from 'mdast';
import { fromMarkdown } from 'mdast-util-from-markdown';
import type { Block, Detail, Letter, Span } from '../../src/catalogue/schema';
import { plainText } from '../../src/catalogue/spans';
import { ContentError } from './content-error';
import { curlQuotes } from './quotes';

const LONGEST_GREETING = 60;
const LONGEST_SIGN_OFF = 100;

/** Finds what a link points to, or says why it cannot. */
export type FindDetail = (address: string) => Detail | { readonly fault: string };

export function parseLetter(file: string, markdown: string, findDetail: FindDetail): Letter {
  const faultAt = (node: Nodes, cause: string) => new ContentError(`${file}:${node.position?.start.line}`, cause);
  const unsupported = (node: Nodes) =>
    faultAt(node, `a letter cannot hold Markdown of the kind "${node.type}" here; a backslash keeps a mark as text`);

  function spansOf(nodes: readonly PhrasingContent[], marks: Omit<Span, 'text'>, newline: string): Span[] {
    return nodes.flatMap((node) => {
      switch (node.type) {
        case 'text':
          return { text: node.value.replaceAll('\n', newline).replace(/[ \t]+/g, ' '), ...marks };
        case 'break':
          return { text: newline, ...marks };
        case 'emphasis':
        case 'strong':
          return spansOf(node.children, { ...marks, [node.type]: true }, newline);
        case 'link': {
          const detail = findDetail(node.url);
          if ('fault' in detail) throw faultAt(node, detail.fault);
          return spansOf(node.children, { ...marks, detail }, newline);
        }
        default:
          throw unsupported(node);
      }
    });
  }

  function lineOf(node: Nodes, newline = ' '): Span[] {
    if (node.type !== 'paragraph') throw unsupported(node);
    const spans = spansOf(node.children, {}, newline);
    return spans.map((span, i) => ({ ...span, text: curlQuotes(span.text, spans[i - 1]?.text.at(-1)) }));
  }

  function blockOf(node: RootContent): Block {
    switch (node.type) {
      case 'blockquote':
        return { kind: 'verse', stanzas: node.children.map((stanza) => lineOf(stanza, '\n')) };
      case 'list':
        return {
          kind: 'list',
          start: node.start ?? null,
          items: node.children.flatMap((item) => item.children.map((paragraph) => lineOf(paragraph))),
        };
      case 'thematicBreak':
        return { kind: 'pause' };
      default:
        return { kind: 'paragraph', line: lineOf(node) };
    }
  }

  return arrange(file, fromMarkdown(markdown).children.map(blockOf));
}

const textOf = (block: Block | undefined): string => (block?.kind === 'paragraph' ? plainText(block.line) : '');

function linesOf(block: Block): Span[][] {
  switch (block.kind) {
    case 'paragraph':
      return [block.line];
    case 'verse':
      return block.stanzas;
    case 'list':
      return block.items;
    case 'pause':
      return [];
  }
}

const hasLink = (blocks: readonly Block[]) =>
  blocks.some((block) =>
    linesOf(block)
      .flat()
      .some((span) => span.detail),
  );

/** Divides the blocks into greeting, body, sign-off and postscript. */
function arrange(file: string, blocks: readonly Block[]): Letter {
  const postscriptAt = blocks.findIndex((block) => /^P\.? ?S\b/i.test(textOf(block)));
  if (postscriptAt < 0) throw new ContentError(file, 'the letter needs a paragraph that starts "P.S."');
  const postscript = blocks.slice(postscriptAt);
  const above = blocks.slice(0, postscriptAt);
  if (postscript.some(({ kind }) => kind !== 'paragraph')) {
    throw new ContentError(file, 'the postscript can hold only paragraphs');
  }
  if (!hasLink(postscript)) throw new ContentError(file, 'the postscript needs a link such as [the gull](#gull)');
  if (hasLink(above)) throw new ContentError(file, 'only the postscript can hold a link');

  const [first] = above;
  const last = above.at(-1);
  if (last?.kind !== 'paragraph' || textOf(last).length > LONGEST_SIGN_OFF) {
    throw new ContentError(file, `a sign-off of at most ${LONGEST_SIGN_OFF} characters must precede the postscript`);
  }
  const greets = first?.kind === 'paragraph' && textOf(first).endsWith(',') && textOf(first).length <= LONGEST_GREETING;
  const body = above.slice(greets ? 1 : 0, -1);
  if (body.length === 0) throw new ContentError(file, 'the letter has no body');
  return { greeting: greets ? first.line : null, body, signOff: last.line, postscript: postscript.flatMap(linesOf) };
}
