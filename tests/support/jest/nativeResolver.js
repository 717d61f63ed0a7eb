const resolveNativeModule = require('react-native-worklets/jest/resolver');

// uuid, jose and mediabunny are dependencies of the server code that tests use to arrange data.
const NODE_BUILD_PATTERN = /^(firebase|@firebase|uuid|jose|mediabunny)(\/|$)/;

/**
 * Resolves Firebase to its Node build, since jest has no XMLHttpRequest. Auth keeps its React
 * Native build, which persists the session in AsyncStorage.
 */
module.exports = (request, options) => {
  if (!NODE_BUILD_PATTERN.test(request)) return resolveNativeModule(request, options);

  const runtimeCondition = request.startsWith('@firebase/auth') ? 'react-native' : 'node';
  const conditions = [runtimeCondition, 'require', 'default'];
  return options.defaultResolver(request, { ...options, conditions });
};
