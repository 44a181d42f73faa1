import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// A screen test waits for SQLite, sync and navigation, which can take longer than the default second.
configure({ asyncUtilTimeout: 10_000 });

// The library's own cleanup first yields to the event loop, where timers of lists and tabs would fire outside `act`.
afterEach(cleanupAsync);
