import { configure } from '@testing-library/react-native';

// Queries wait for a real server, which runs OCR.
configure({ asyncUtilTimeout: 15_000 });

// HTTP responses update the stores at any time, so updates outside act() are expected.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
