import { screen } from '@testing-library/react-native';

import { buildAnalysedEssay, buildEssay } from '../../../test/fixtures/records';
import { pressButton, renderApp } from '../../../test/support/app/renderApp';
import { seedTaskScores } from '../../../test/support/app/seedTaskScores';

function openTask(taskId, essays = []) {
  return renderApp({ route: 'Task', params: { taskId }, essays });
}

describe('an unlocked task', () => {
  it('shows its tips', async () => {
    await openTask('task-1');

    expect(await screen.findByText('Name the place in your first sentence.')).toBeOnTheScreen();
  });

  it('shows the distance from the best score to the pass mark', async () => {
    await seedTaskScores([49]);
    await openTask('task-1');

    expect(await screen.findByText('1 more point to pass')).toBeOnTheScreen();
  });

  it('opens the Editor with its title', async () => {
    await openTask('task-1');
    await pressButton('Start writing');

    expect(await screen.findByDisplayValue('A place you love')).toBeOnTheScreen();
  });

  it('opens the Editor with a countdown', async () => {
    await openTask('task-1');
    await pressButton('Timed: write for 15 minutes');

    expect(await screen.findByText(/15:00|14:5\d/)).toBeOnTheScreen();
  });

  it('resumes its most recent draft', async () => {
    await openTask('task-1', [
      buildEssay({ id: 'older', taskId: 'task-1', title: 'The park', createdAt: 1000 }),
      buildEssay({ id: 'newer', taskId: 'task-1', title: 'The lake', createdAt: 2000 }),
    ]);
    await pressButton('Continue draft');

    expect(await screen.findByDisplayValue('The lake')).toBeOnTheScreen();
  });

  it('opens the feedback of an earlier answer', async () => {
    await openTask('task-1', [buildAnalysedEssay({ taskId: 'task-1' })]);
    await pressButton(/Feedback/);

    expect(await screen.findByText('A clear position from the first paragraph.')).toBeOnTheScreen();
  });
});

describe('a locked task', () => {
  beforeEach(async () => {
    await openTask('task-12');
    await screen.findByText('Score 60 on task 11 to unlock');
  });

  it('cannot be started', () => {
    expect(screen.queryByRole('button', { name: /Start writing|Timed/ })).toBeNull();
  });

  it('shows its source material', () => {
    expect(screen.getByRole('button', { name: 'Play lecture' })).toBeOnTheScreen();
  });

  it('labels a retired exam format', () => {
    expect(screen.getByText('Former format')).toBeOnTheScreen();
  });

  it('leads to the current task', async () => {
    await pressButton('Go to task 1');

    expect(await screen.findByRole('heading', { name: 'A place you love' })).toBeOnTheScreen();
  });
});
