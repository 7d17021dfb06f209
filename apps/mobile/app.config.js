// What app.json cannot say: whatever depends on the server's address, and what the libraries' plugins add unasked.
const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');
const english = require('./locales/en.json');

function serverAddress() {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  // A release build refuses plain HTTP, so it would install and then be offline for ever.
  const isRelease = process.env.EAS_BUILD === 'true' && process.env.EAS_BUILD_PROFILE !== 'development';
  if (isRelease && !address?.startsWith('https://')) {
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https:// address of your server. See docs/phone.md.');
  }
  return address ? new URL(address) : undefined;
}

/** Links to the server's web app open the phone app instead. */
function withWebLinks(config, { host, hostname }) {
  const links = {
    action: 'VIEW',
    autoVerify: true,
    category: ['DEFAULT', 'BROWSABLE'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: `${config.experiments.baseUrl}/` }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [...config.android.intentFilters, links] },
  };
}

/** The task manager's plugin adds the `fetch` mode, and the notifications' plugin adds push. The app uses neither. */
function withOnlyWhatIosNeeds(config) {
  const withModes = withInfoPlist(config, (plist) => {
    Object.assign(plist.modResults, english.ios, { UIBackgroundModes: ['audio', 'location'] });
    return plist;
  });
  return withEntitlementsPlist(withModes, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

module.exports = ({ config }) => {
  const server = serverAddress();
  return withOnlyWhatIosNeeds(server?.protocol === 'https:' ? withWebLinks(config, server) : config);
};
