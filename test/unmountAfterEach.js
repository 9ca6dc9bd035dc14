/* global afterEach */
const { cleanupAsync } = require('@testing-library/react-native/pure');

// Testing Library's own hook yields to the event loop before it unmounts. A pending timer, such as
// the tab navigator's, can then set state outside `act`. This hook must be registered before it.
afterEach(cleanupAsync);
