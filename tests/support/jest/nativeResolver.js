const resolveNativeModule = require('react-native-worklets/jest/resolver');

// uuid and jose are dependencies of the Admin SDK, which tests use to arrange data.
const FIREBASE_MODULE_PATTERN = /^(firebase|@firebase|uuid|jose)(\/|$)/;

/**
 * Resolves Firebase to its Node build, since jest has no XMLHttpRequest. Auth keeps its React
 * Native build, which persists the session in AsyncStorage.
 */
module.exports = (request, options) => {
  if (!FIREBASE_MODULE_PATTERN.test(request)) return resolveNativeModule(request, options);

  const runtimeCondition = request.startsWith('@firebase/auth') ? 'react-native' : 'node';
  const conditions = [runtimeCondition, 'require', 'default'];
  return options.defaultResolver(request, { ...options, conditions });
};
