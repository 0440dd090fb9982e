const { withMainActivity } = require('expo/config-plugins');

const SUPER_CALL = '    super.onCreate(';
const STATEMENTS = `    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }
`;

/**
 * Android gives a restored activity the intent that first launched it, and expo-linking and
 * expo-notifications then report its link or notification again. This replaces that intent before
 * they read it. A link that is opened later arrives through `onNewIntent`, which is unaffected.
 */
module.exports = function withSingleUseLaunchIntent(config) {
  return withMainActivity(config, (activityConfig) => {
    const { contents, path } = activityConfig.modResults;
    if (!contents.includes(SUPER_CALL)) throw new Error(`${path} must call super.onCreate`);
    if (!contents.includes(STATEMENTS)) {
      activityConfig.modResults.contents = contents.replace(SUPER_CALL, STATEMENTS + SUPER_CALL);
    }
    return activityConfig;
  });
};
