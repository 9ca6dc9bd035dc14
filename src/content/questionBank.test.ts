import countBy from 'lodash/countBy';

import { categories, type Question } from '../domain/exam/question';
import { previewQuestions, questionBank, questionsById } from './questionBank';

const languages = ['en', 'es'] as const;

function listFailingIds(isValid: (question: Question) => boolean) {
  return questionBank.filter((question) => !isValid(question)).map(({ id }) => id);
}

function normalizeText(text: string) {
  return text.trim().toLowerCase();
}

test('the bank has at least 400 questions', () => {
  expect(questionBank.length).toBeGreaterThanOrEqual(400);
});

test('ids are unique', () => {
  expect(questionsById.size).toBe(questionBank.length);
});

test('every question has a known category, which prefixes its id', () => {
  expect(
    listFailingIds(
      ({ id, category }) => categories.includes(category) && id.startsWith(`${category}-`),
    ),
  ).toEqual([]);
});

test.each([
  ['geography', 16],
  ['passengerService', 12],
  ['trafficSafety', 12],
  ['licensingAndPenalties', 10],
  ['faresAndPayment', 8],
  ['accessibility', 8],
  ['driverConduct', 8],
  ['vehicleRequirements', 6],
])('the share of %s is %i of 80', (category, expectedCount) => {
  const categorySize = countBy(questionBank, 'category')[category]!;
  expect(Math.round((categorySize * 80) / questionBank.length)).toBe(expectedCount);
});

test('exactly 20 questions are free', () => {
  expect(previewQuestions).toHaveLength(20);
});

test('the free questions cover every category', () => {
  expect(new Set(previewQuestions.map(({ category }) => category))).toEqual(new Set(categories));
});

test('every question has a citation', () => {
  expect(listFailingIds(({ citation }) => citation.trim() !== '')).toEqual([]);
});

test('every answer key is the index of an option', () => {
  expect(listFailingIds(({ correctIndex }) => [0, 1, 2, 3].includes(correctIndex))).toEqual([]);
});

test.each([0, 1, 2, 3])(
  'option %i is correct in 22 to 28 percent of the questions',
  (optionIndex) => {
    const share = countBy(questionBank, 'correctIndex')[optionIndex]! / questionBank.length;
    expect(Math.abs(share - 0.25)).toBeLessThanOrEqual(0.03);
  },
);

describe.each(languages)('in language %s', (language) => {
  test('no text, option or explanation is empty', () => {
    expect(
      listFailingIds((question) => {
        const { text, options, explanation } = question[language];
        return [text, ...options, explanation].every((value) => value.trim() !== '');
      }),
    ).toEqual([]);
  });

  test('question texts are unique', () => {
    const texts = questionBank.map((question) => normalizeText(question[language].text));
    expect(new Set(texts).size).toBe(questionBank.length);
  });

  test('every question has four distinct options', () => {
    expect(
      listFailingIds((question) => {
        const { options } = question[language];
        return options.length === 4 && new Set(options.map(normalizeText)).size === 4;
      }),
    ).toEqual([]);
  });

  test('the correct option is strictly the longest in at most 35 percent of the questions', () => {
    const revealingQuestions = questionBank.filter((question) => {
      const lengths = question[language].options.map((option) => option.length);
      return lengths.filter((length) => length >= lengths[question.correctIndex]!).length === 1;
    });
    expect(revealingQuestions.length / questionBank.length).toBeLessThanOrEqual(0.35);
  });
});

// Options are exempt: place names and amounts are the same in both languages.
test('every text and explanation is translated', () => {
  expect(
    listFailingIds(({ en, es }) => en.text !== es.text && en.explanation !== es.explanation),
  ).toEqual([]);
});
