import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readProductionConfig } from '../../api/productionConfig';

const exampleSettings = { ...parseEnv(readFileSync('.env.example', 'utf8')) };

afterEach(() => jest.restoreAllMocks());

test('.env.example is a complete configuration of a member build', () => {
  jest.replaceProperty(process, 'env', exampleSettings);
  expect(readProductionConfig()).toMatchObject({ defaultCityId: 'new-orleans', isAdminBuild: false });
});

test.each(Object.keys(exampleSettings).filter((name) => name.startsWith('EXPO_PUBLIC_')))(
  'a missing %s is named',
  (name) => {
    jest.replaceProperty(process, 'env', { ...exampleSettings, [name]: '' });
    expect(readProductionConfig).toThrow(name);
  },
);
