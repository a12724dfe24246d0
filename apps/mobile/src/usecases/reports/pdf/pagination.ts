/** Markup that is never split between pages. Heights are CSS pixels. */
export type Block = {
  html: string;
  height: number;
  /** Set when `html` is a table row. */
  table?: Table;
};

/** `openingHtml` includes the header, and starts the table again on each page. */
export type Table = { openingHtml: string; headerHeight: number };

/** Distributes `blocks`, in order, over pages of `pageHeight`. */
export function paginateBlocks(blocks: Block[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];
  let usedHeight = 0;
  for (const block of blocks) {
    const headerHeight = block.table?.headerHeight ?? 0;
    const addedHeight = block.height + (block.table === page.at(-1)?.table ? 0 : headerHeight);
    if (page.length > 0 && usedHeight + addedHeight > pageHeight) {
      pages.push(page);
      page = [block];
      usedHeight = headerHeight + block.height;
    } else {
      page.push(block);
      usedHeight += addedHeight;
    }
  }
  return [...pages, page];
}

/** The markup of one page's blocks, with each run of rows inside its table. */
export function renderBlocks(blocks: Block[]): string {
  return blocks
    .map(({ html, table }, index) => {
      if (!table) return html;
      const opening = table === blocks[index - 1]?.table ? "" : `${table.openingHtml}<tbody>`;
      const closing = table === blocks[index + 1]?.table ? "" : "</tbody></table>";
      return opening + html + closing;
    })
    .join("");
}
