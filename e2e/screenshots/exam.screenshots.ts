import type { TFunction } from 'i18next';

import { addCalendarDays, toNewYorkDate } from '../../src/domain/calendarDate';
import { answerQuestion } from '../actions/exam';
import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

/** The screen scrolls to the feedback with an animation. */
function waitForFeedback(app: AppPage, t: TFunction) {
  return expect(app.getText(t('exam.question.source', { citation: '' }))).toBeInViewport();
}

test('free preview', async ({ app, page, capture, t }) => {
  await app.launch({ profile: { mode: 'candidate' } });
  await expect(app.getText(t('exam.home.noDate'))).toBeVisible();
  await capture('exam-home-free');
  await app.pressButton(t('exam.home.byTopic'));
  await capture('exam-topics-free');
  await app.pressButton(t('exam.categories.accessibility'));
  await answerQuestion(page, 'wrong');
  await waitForFeedback(app, t);
  await capture('exam-practice-free');
  await app.pressButton(t('exam.practice.next'));
  await answerQuestion(page, 'correct');
  await app.pressButton(t('exam.practice.finish'));
  await capture('exam-practice-summary');
});

test('first use of the unlock', async ({ app, page, capture, t }) => {
  await app.launch({ profile: { mode: 'candidate' }, purchases: ['examUnlock'] });
  await expect(app.getText(t('exam.home.noDate'))).toBeVisible();
  await capture('exam-home-first-use');
  await app.pressButton(t('exam.weakTopics.title'));
  await capture('exam-weak-topics-empty');
  await app.pressExactButton(t('common.back'));
  await app.pressButton(t('exam.history.title'));
  await expect(app.getText(t('exam.history.empty.title'))).toBeVisible();
  await capture('exam-history-empty');
  await app.pressButton(t('exam.mock.take'));
  await capture('exam-mock-instructions');
  await app.pressButton(t('exam.mock.start'));
  for (const choice of ['wrong', 'correct', 'correct'] as const) {
    await answerQuestion(page, choice);
    await app.pressExactButton(t('exam.pager.next'));
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  }
  await answerQuestion(page, 'correct');
  await app.pressExactButton(t('exam.mock.flag'));
  await expect(page.getByRole('button', { name: t('exam.mock.flagged') })).toBeVisible();
  await capture('exam-mock-question');
  await app.pressExactButton(t('exam.pager.next'));
  await app.pressExactButton(t('common.close'));
  await capture('exam-mock-leave');
  await app.pressButton(t('exam.mock.leave.action'));
  await app.pressButton(t('exam.mock.take'));
  await capture('exam-mock-instructions-unfinished');
  await app.pressButton(t('exam.mock.resume'));
  await app.pressButton(t('exam.mock.grid.open'));
  await capture('exam-mock-grid');
  await app.pressButton(t('exam.mock.submit'));
  await capture('exam-mock-confirmation');
  await app.pressButton(t('exam.mock.keepWorking'));

  await page.clock.setSystemTime(Date.now() + 25 * 60 * 60_000);
  await app.returnToForeground();
  await expect(app.getText(t('exam.mock.expired.title'))).toBeVisible();
  await capture('exam-mock-expired');
  await app.runDevAction('Refund exam unlock');
  await expect(app.getText(t('exam.locked.title'))).toBeVisible();
  await capture('exam-locked');
});

test('study in progress', async ({ app, page, capture, t }) => {
  const examDate = addCalendarDays(toNewYorkDate(new Date()), 21);
  await app.launch({ profile: { mode: 'candidate', examDate }, purchases: ['examUnlock'] });
  await app.runRestartingDevAction('Add five mock results');
  await expect(app.getText(t('exam.home.accuracyBasis', { count: 400 }))).toBeVisible();
  await capture('exam-home');
  await app.pressButton(t('exam.home.changeDate', { date: '' }));
  await page.getByRole('button', { name: t('common.removeDate') }).hover();
  await capture('exam-date-picker');
  await app.pressExactButton(t('common.close'));
  await app.pressButton(t('exam.weakTopics.title'));
  await capture('exam-weak-topics');
  await app.pressExactButton(t('common.back'));

  await app.pressButton(t('exam.home.byTopic'));
  await capture('exam-topics');
  await app.pressButton(t('exam.categories.geography'));
  await capture('exam-practice-question');
  await answerQuestion(page, 'wrong');
  await waitForFeedback(app, t);
  await capture('exam-practice-wrong');
  await app.pressButton(t('exam.practice.next'));
  await answerQuestion(page, 'correct');
  await waitForFeedback(app, t);
  await capture('exam-practice-correct');
  await app.pressExactButton(t('common.close'));
  await app.pressExactButton(t('common.back'));

  await app.pressButton(t('exam.history.title'));
  await capture('exam-history');
  await app.pressButton(/^82%/);
  await expect(app.getText('66/80')).toBeVisible();
  await capture('exam-results-passing');
  await app.pressButton(t('exam.results.review', { count: 14 }));
  await capture('exam-review');
});

test('time running out', async ({ app, page, capture, t }) => {
  await page.clock.install();
  await app.launch({ profile: { mode: 'candidate' }, purchases: ['examUnlock'] });
  await app.runRestartingDevAction('Add a mock with one minute left');
  await expect(app.getText(t('exam.mock.unfinished'))).toBeVisible();
  await capture('exam-home-unfinished');
  await app.pressButton(t('exam.mock.resume'));
  await answerQuestion(page, 'correct');
  await capture('exam-mock-last-minute');
  await page.clock.fastForward('01:00');
  await expect(app.getText(t('exam.results.timedOut'))).toBeVisible();
  await capture('exam-results-timed-out');
  await app.pressButton(t('exam.results.review', { count: 79 }));
  await capture('exam-review-unanswered');
});

test('database unavailable', async ({ app, page, capture, t }) => {
  const abortDatabaseLoad = await app.blockDatabaseLoad();
  await app.launch({ profile: { mode: 'candidate' } });
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('exam-home-loading');
  abortDatabaseLoad();
  await expect(app.getText(t('common.loadFailed.title'))).toBeVisible();
  await capture('exam-home-error');
});
