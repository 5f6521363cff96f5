/** What the server stores, in Apple's terms. The App Store's form in docs/phone.md must agree. */
const COLLECTED = [
  'EmailAddress',
  'Name',
  'UserID',
  'OtherFinancialInfo',
  'PurchaseHistory',
  'OtherUserContent',
  'OtherUsageData',
];

module.exports = config => {
  config.ios.privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: COLLECTED.map(type => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  };
  return config;
};
