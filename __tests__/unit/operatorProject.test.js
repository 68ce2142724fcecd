import { resolveProject } from '../../scripts/lib/connectProject';

afterEach(() => jest.restoreAllMocks());

test.each([
  [{}, { projectId: 'demo-flambeau', isEmulator: true }],
  [{ project: 'demo-other' }, { projectId: 'demo-other', isEmulator: true }],
  [
    { project: 'flambeau-prod', emulator: true },
    { projectId: 'flambeau-prod', isEmulator: true },
  ],
  [{ project: 'flambeau-prod' }, { projectId: 'flambeau-prod', isEmulator: false }],
])('the options %j select %j', (options, expected) => {
  jest.replaceProperty(process, 'env', {});

  expect(resolveProject(options)).toMatchObject(expected);
});

test('a named project is refused while an emulator variable would redirect its writes', () => {
  jest.replaceProperty(process, 'env', { FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080' });

  expect(() => resolveProject({ project: 'flambeau-prod' })).toThrow('FIRESTORE_EMULATOR_HOST is set');
});
