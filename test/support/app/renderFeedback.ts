import { buildMarkedEssay } from '../../fixtures/markedEssays';
import { renderApp } from './renderApp';

export function renderFeedback(essay = buildMarkedEssay(), options = {}) {
  return renderApp({
    route: 'Feedback',
    params: { essayId: essay.id },
    essays: [essay],
    ...options,
  });
}
