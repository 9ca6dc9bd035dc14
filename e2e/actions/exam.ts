import { expect, type Page } from '@playwright/test';

import { getWrongIndex } from '../../dev/sampleExamProgress';
import { getQuestionByText } from '../../test/factories/exam';

export async function getDisplayedQuestion(page: Page) {
  return getQuestionByText(
    await page.getByTestId('question-text').filter({ visible: true }).textContent(),
  );
}

/** Chooses an option of the displayed question, and returns that question. */
export async function answerQuestion(page: Page, choice: 'correct' | 'wrong') {
  const question = await getDisplayedQuestion(page);
  const option = page
    .getByRole('radio')
    .nth(choice === 'correct' ? question.correctIndex : getWrongIndex(question));
  await option.click();
  await expect(option).toBeChecked();
  return question;
}
