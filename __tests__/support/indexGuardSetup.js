import './indexGuard';

jest.mock('firebase/firestore', () =>
  require('./indexGuard').guardClientQueries(jest.requireActual('firebase/firestore')),
);
