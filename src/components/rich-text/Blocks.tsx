import type { Block, BlockOf } from '@stemlark/domain/richText/document';
import { markdown } from '@stemlark/domain/richText/markdown';
import type { ReactElement, ReactNode } from 'react';
import Markdown, { AstRenderer, type RenderRules } from 'react-native-markdown-display';
import { Divider, List, ListItem, Quote } from './Containers';
import { DisplayFormula } from './DisplayFormula';
import { EvidenceFinder } from './EvidenceFinder';
import { FigureBlock } from './FigureBlock';
import { Table } from './Table';
import { TextLine } from './TextLine';

type Rules = {
  [Type in Block['type']]: (block: BlockOf<Type>, children: ReactNode[]) => ReactNode;
} & {
  body: (root: { children: Block[] }, children: ReactNode[]) => ReactNode;
};

const rules: Rules = {
  // The library gives the root a new key on every render; using it would remount the whole text.
  body: (root, children) => <EvidenceFinder blocks={root.children}>{children}</EvidenceFinder>,
  paragraph: (block) => <TextLine key={block.key} line={block} kind={block.role} />,
  formula: (block) => <DisplayFormula key={block.key} block={block} />,
  figure: (block) => <FigureBlock key={block.key} block={block} />,
  table: (block) => <Table key={`${block.key}:${block.end}`} block={block} />,
  list: (block, children) => <List key={block.key}>{children}</List>,
  item: (block, children) => (
    <ListItem key={block.key} marker={block.marker}>
      {children}
    </ListItem>
  ),
  quote: (block, children) => <Quote key={block.key}>{children}</Quote>,
  divider: (block) => <Divider key={block.key} />,
};

// The library walks any tree of `type` and `children`, and takes one in place of source text, but
// its types know only its own nodes. None of its default rules is kept, so nothing can open a link.
const renderer = new AstRenderer(rules as unknown as RenderRules, {});

export function Blocks({ blocks }: { blocks: Block[] }): ReactElement {
  return (
    <Markdown renderer={renderer} markdownit={markdown}>
      {blocks as unknown as ReactNode}
    </Markdown>
  );
}
