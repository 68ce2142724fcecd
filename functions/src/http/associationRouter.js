import { Router } from 'express';

const LINKED_PATHS = ['/business/*', '/event/*'];

function buildAppleAssociation({ iosAppId }) {
  return {
    applinks: { details: [{ appIDs: [iosAppId], components: LINKED_PATHS.map((path) => ({ '/': path })) }] },
    webcredentials: { apps: [iosAppId] },
  };
}

// Before Android 15 the linked paths come only from the app's intent filters, in app.config.js.
function buildAndroidAssociation({ androidPackage, androidCertificateFingerprints }) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertificateFingerprints.map((fingerprint) => fingerprint.trim().toUpperCase()),
      },
    },
  ];
}

/** Serves the files that let the app use this host for passkeys and universal links. */
export function createAssociationRouter({ getConfig }) {
  const createHandler = (buildAssociation) => (request, response) =>
    response.set('Cache-Control', 'public, max-age=3600').json(buildAssociation(getConfig()));

  return Router()
    .get('/.well-known/apple-app-site-association', createHandler(buildAppleAssociation))
    .get('/.well-known/assetlinks.json', createHandler(buildAndroidAssociation));
}
