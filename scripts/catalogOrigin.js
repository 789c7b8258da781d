/** Throws unless the value is an https origin, to which the app can append a path. */
function assertCatalogOrigin(value = '') {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `EXPO_PUBLIC_CATALOG_ORIGIN must be an https address without a path, such as https://manuals.example.com; received "${value}". See docs/phone-builds.md.`,
    );
  }
}

module.exports = { assertCatalogOrigin };
