import type { AnalysedEssay, Essay } from '../essay';
import type { ExamMode } from '../examModes';
import type { Task } from '../practice/task';

export function createDraft(id: string, mode: ExamMode, now: number): Essay {
  return {
    id,
    title: '',
    mode,
    promptText: '',
    body: '',
    wordCount: 0,
    source: 'typed',
    chainId: id,
    version: 1,
    status: 'draft',
    createdAt: now,
    updatedAt: now,
  };
}

export function createTaskDraft(id: string, task: Task, now: number): Essay {
  return {
    ...createDraft(id, task.mode, now),
    title: task.title,
    promptText: task.prompt,
    sourceMaterial: task.sourceMaterial,
    taskId: task.id,
  };
}

export function createRevision(
  id: string,
  parent: AnalysedEssay,
  version: number,
  now: number,
): Essay {
  const { title, promptText, sourceMaterial, body, wordCount, source, taskId, chainId } = parent;
  return {
    ...createDraft(id, parent.mode, now),
    title,
    promptText,
    sourceMaterial,
    body,
    wordCount,
    source,
    taskId,
    chainId,
    version,
    parentEssayId: parent.id,
    revision: { parentBody: body, openCorrections: parent.feedback.corrections },
  };
}

/**
 * True when `draft` holds none of the learner's work: it is blank, or has the content of
 * `template`, the new draft that the Editor started with.
 */
export function isUntouched(draft: Essay, template: Essay | undefined): boolean {
  const fields = ['title', 'promptText', 'body'] as const;
  if (fields.every((field) => draft[field].trim() === '')) return true;
  return (
    fields.every((field) => draft[field].trim() === template?.[field].trim()) &&
    draft.mode === template?.mode &&
    draft.revision?.openCorrections.length === template.revision?.openCorrections.length
  );
}
