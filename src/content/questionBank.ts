import type { Question, QuestionsById } from '../domain/exam/question';
import accessibility from './questions/accessibility.json';
import driverConduct from './questions/driverConduct.json';
import faresAndPayment from './questions/faresAndPayment.json';
import geography from './questions/geography.json';
import licensingAndPenalties from './questions/licensingAndPenalties.json';
import passengerService from './questions/passengerService.json';
import trafficSafety from './questions/trafficSafety.json';
import vehicleRequirements from './questions/vehicleRequirements.json';

// JSON imports type `category` as string. The tests of the bank check its values.
export const questionBank = [
  ...accessibility,
  ...driverConduct,
  ...faresAndPayment,
  ...geography,
  ...licensingAndPenalties,
  ...passengerService,
  ...trafficSafety,
  ...vehicleRequirements,
] as readonly Question[];

export const previewQuestions = questionBank.filter((question) => question.previewFree);

export const questionsById: QuestionsById = new Map(
  questionBank.map((question) => [question.id, question]),
);
