import {
  buildDetailsText,
  createDraft,
  getMessageLength,
  isReplyAddressAccepted,
  MAX_DETAILS_LENGTH,
} from './supportReport';

test.each(['', '  ', ' ana@example.com ', "o'neil+tlc@mail.example.org", 'josé@example.com'])(
  'the reply address %j is accepted',
  (text) => expect(isReplyAddressAccepted(text)).toBe(true),
);

test.each([
  'ana',
  'ana@example',
  'ana@example..com',
  'ana@example,com',
  'ana maria@example.com',
  'ana@example.com\nBcc: luis@example.com',
])('the reply address %j is rejected', (text) => expect(isReplyAddressAccepted(text)).toBe(false));

test('the message length counts code points without outer whitespace, as the server does', () => {
  expect(getMessageLength(' 🚕a \n')).toBe(2);
});

test.each([
  ['general', false],
  ['checkResult', false],
  ['question', true],
] as const)('a new %s report attaches its details: %s', (topic, expected) => {
  expect(createDraft({ topic }).inputs.attachesDetails).toBe(expected);
});

test("the subject's details follow the lines about the app", () => {
  expect(buildDetailsText(['a', 'b'], { topic: 'question', details: 'c' })).toBe('a\nb\n\nc');
});

test('oversized details are cut between code points', () => {
  const details = '🚕'.repeat(MAX_DETAILS_LENGTH + 1);
  expect(buildDetailsText([], { topic: 'checkResult', details })).toBe(
    `${'🚕'.repeat(MAX_DETAILS_LENGTH - 1)}…`,
  );
});
