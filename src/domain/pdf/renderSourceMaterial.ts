import escapeHtml from 'lodash/escape';

import {
  formatSourceMaterial,
  type SourceMaterial,
  type SourceMaterialOf,
} from '../sourceMaterial';
import { renderSection } from './renderBlocks';

export function renderSourceMaterial(material: SourceMaterial): string {
  const blocks = material.kind === 'chart' ? [renderChartTable(material)] : renderProse(material);
  return renderSection('Source material', blocks);
}

function renderProse(material: SourceMaterial): string[] {
  return formatSourceMaterial(material)
    .split('\n\n')
    .map((paragraph) => `<p class="source">${escapeHtml(paragraph)}</p>`);
}

function renderChartTable({ title, unit, categories, series }: SourceMaterialOf<'chart'>): string {
  const rows = categories.map((category, index) =>
    renderRow('td', [
      category,
      ...series.map(({ values }) => values[index]?.toLocaleString('en-GB') ?? ''),
    ]),
  );
  return `<p class="source">${escapeHtml(`${title} (${unit})`)}</p>
    <table>${renderRow('th', ['', ...series.map(({ name }) => name)])}${rows.join('')}</table>`;
}

function renderRow(cellTagName: 'th' | 'td', texts: string[]): string {
  const cells = texts.map((text) => `<${cellTagName}>${escapeHtml(text)}</${cellTagName}>`);
  return `<tr>${cells.join('')}</tr>`;
}
