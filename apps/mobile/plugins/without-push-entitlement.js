const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications adds the push entitlement, but every reminder is local. Mods run in reverse
// order, so this plugin is listed first.
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
