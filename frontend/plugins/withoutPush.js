const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, which local notifications do not need.
 * Plugins edit a file in reverse order, so app.json lists this one before it.
 */
module.exports = config =>
  withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
