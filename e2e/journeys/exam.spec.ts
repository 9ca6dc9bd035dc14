import type { Question } from '../../src/domain/exam/question';
import { answerQuestion, getDisplayedQuestion } from '../actions/exam';
import { expect, test } from '../fixtures';

test('a candidate buys the unlock, takes a mock exam across a reload, and reviews it', async ({
  app,
  page,
}) => {
  const missedQuestions: Question[] = [];

  /** Answers every tenth question wrongly. */
  async function answerQuestions(firstNumber: number, lastNumber: number) {
    for (let questionNumber = firstNumber; questionNumber <= lastNumber; questionNumber += 1) {
      await expect(
        page.getByRole('progressbar', { name: `Question ${questionNumber} of 80` }),
      ).toBeVisible();
      if (questionNumber % 10 === 0) missedQuestions.push(await answerQuestion(page, 'wrong'));
      else await answerQuestion(page, 'correct');
      await app.pressExactButton(questionNumber < 80 ? 'Next' : 'Finish');
    }
  }

  await test.step('buy the unlock', async () => {
    await app.launch({ profile: { mode: 'candidate' } });
    await app.pressButton(/Mock Exam.*Locked/);
    await app.pressButton(/^Unlock for/);
    await app.pressButton('Start mock exam');
  });

  await test.step('answer the first half', () => answerQuestions(1, 40));

  await test.step('resume on the same question after a reload', async () => {
    await app.pressExactButton('Flag');
    const question = await answerQuestion(page, 'correct');
    await page.reload();
    await app.pressButton('Resume mock exam');
    expect(await getDisplayedQuestion(page)).toBe(question);
    await expect(page.getByRole('radio').nth(question.correctIndex)).toBeChecked();
    await app.pressExactButton('Next');
  });

  await test.step('answer the second half', () => answerQuestions(42, 80));

  await test.step('submit', async () => {
    await expect(
      page.getByRole('button', { name: 'Question 41, answered, flagged' }),
    ).toBeVisible();
    await app.pressButton('Submit exam');
    await expect(app.getText('You answered every question.')).toBeVisible();
    await app.pressButton('Submit and see results');
    await expect(app.getText('72/80')).toBeVisible();
    await expect(app.getText('You reached the passing mark')).toBeVisible();
  });

  await test.step('review the wrong answers', async () => {
    await app.pressButton('Review 8 wrong answers');
    for (const question of missedQuestions) {
      await expect(app.getText(question.en.explanation)).toBeVisible();
      await app.pressButton(/^(Next|Done)$/);
    }
    await expect(app.getText('72/80')).toBeVisible();
    await app.pressExactButton('Done');
    await expect(app.getText('Overall accuracy on 80 answers')).toBeVisible();
    await expect(app.getText('Last score: 90%')).toBeVisible();
  });
});

test('choosing an exam date sizes the daily set', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date('2027-01-09T12:00:00-05:00'));
  await app.launch({ profile: { mode: 'candidate' }, purchases: ['examUnlock'] });
  await app.pressButton('Set your exam date');
  await app.selectCalendarDay(new Date(2027, 0, 19));
  await expect(app.getText('10 days to go')).toBeVisible();
  await expect(app.getText('Practice · 40 questions today')).toBeVisible();
});
