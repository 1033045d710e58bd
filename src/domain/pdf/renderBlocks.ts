import escapeHtml from 'lodash/escape';

import { addDirectionMarks, detectTextDirection } from '../text/detectTextDirection';

/** For text that can be in the learner's own language. */
export function renderDirectionalText(tagName: string, className: string, text: string): string {
  const direction = detectTextDirection(text);
  const content = escapeHtml(direction === 'rtl' ? addDirectionMarks(text) : text);
  return `<${tagName} class="${className}" dir="${direction}">${content}</${tagName}>`;
}

/**
 * Empty when there are no `blocks`. WebKit ignores `break-after`, so the heading shares a box with
 * the first block to stay on the same page as it.
 */
export function renderSection(heading: string, blocks: string[]): string {
  const [firstBlock, ...otherBlocks] = blocks;
  if (firstBlock === undefined) return '';
  return `<section>
    <div class="unbroken"><h2>${heading}</h2>${firstBlock}</div>
    ${otherBlocks.join('')}
  </section>`;
}
