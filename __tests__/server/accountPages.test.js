import { getServerConfig, getWebBaseUrl } from '../../dev/settings';
import { LEGAL_PAGES } from '../../functions/src/http/legalPages';

const config = getServerConfig();
const LEGAL_PATHS = LEGAL_PAGES.map(({ path }) => path);

// Apple and Google do not follow a redirect to an association file.
function fetchPath(path) {
  return fetch(`${getWebBaseUrl()}${path}`, { redirect: 'error' });
}

test('Apple’s association file grants passkeys and the two kinds of link', async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association');

  expect(response.headers.get('content-type')).toMatch('application/json');
  expect(await response.json()).toEqual({
    webcredentials: { apps: [config.iosAppId] },
    applinks: { details: [{ appIDs: [config.iosAppId], components: [{ '/': '/business/*' }, { '/': '/event/*' }] }] },
  });
});

test('Android’s association file grants passkeys and links to the configured certificates', async () => {
  const response = await fetchPath('/.well-known/assetlinks.json');

  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: config.androidPackage,
        sha256_cert_fingerprints: config.androidCertificateFingerprints,
      },
    },
  ]);
});

test.each(['/terms', '/privacy', '/contact', '/delete-account'])('%s gives the support address', async (path) => {
  const response = await fetchPath(path);

  expect(response.status).toBe(200);
  expect(await response.text()).toContain(`href="mailto:${config.supportEmail}"`);
});

test('every link between the pages leads to one of them', () => {
  const markup = LEGAL_PAGES.map(({ renderBody }) => renderBody(config)).join('');

  const linkedPaths = [...markup.matchAll(/href="(?!mailto:)([^"]*)"/g)].map(([, href]) => `/${href}`);

  expect(linkedPaths).not.toEqual([]);
  expect(LEGAL_PATHS).toEqual(expect.arrayContaining(linkedPaths));
});
