import type { EssaySummary } from '../../domain/essaySummary';
import type { EssayChain, HistorySection } from '../../domain/history';

type Row =
  | { type: 'essay'; key: string; summary: EssaySummary; isEarlierVersion: boolean }
  | { type: 'versionToggle'; key: string; chain: EssayChain; isExpanded: boolean };

/** The list is flat so that it can be virtualised. `isFirst` and `isLast` round a card's corners. */
export type HistoryItem =
  { type: 'heading'; key: string; title: string } | (Row & { isFirst: boolean; isLast: boolean });

export function buildHistoryItems(
  sections: HistorySection[],
  expandedChainIds: string[],
): HistoryItem[] {
  return sections.flatMap(({ title, chains }): HistoryItem[] => {
    const rows = chains.flatMap((chain) =>
      buildRows(chain, expandedChainIds.includes(chain.latest.chainId)),
    );
    return [
      { type: 'heading', key: `heading:${title}`, title },
      ...rows.map((row, index) => ({
        ...row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}

function buildRows(chain: EssayChain, isExpanded: boolean): Row[] {
  const buildEssayRow = (summary: EssaySummary): Row => ({
    type: 'essay',
    key: summary.id,
    summary,
    isEarlierVersion: summary !== chain.latest,
  });
  if (chain.earlierVersions.length === 0) return [buildEssayRow(chain.latest)];
  return [
    buildEssayRow(chain.latest),
    { type: 'versionToggle', key: `versions:${chain.latest.chainId}`, chain, isExpanded },
    ...(isExpanded ? chain.earlierVersions.map(buildEssayRow) : []),
  ];
}
