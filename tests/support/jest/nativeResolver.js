const resolveNativeModule = require('react-native-worklets/jest/resolver');

const REACT_NATIVE_BUILD_PATTERN = /^@firebase\/(auth|firestore)$/;

// uuid, jose and mediabunny are dependencies of the server code that tests use to arrange data.
const NODE_BUILD_PATTERN = /^(firebase|@firebase|uuid|jose|mediabunny)(\/|$)/;

/**
 * Auth and Firestore get the builds that run on a phone. Firestore's Node build would use gRPC,
 * whose listen streams the emulator corrupts at random (firebase/firebase-tools#8654).
 */
module.exports = (request, options) => {
  if (!NODE_BUILD_PATTERN.test(request)) return resolveNativeModule(request, options);

  const runtimeCondition = REACT_NATIVE_BUILD_PATTERN.test(request) ? 'react-native' : 'node';
  const conditions = [runtimeCondition, 'require', 'default'];
  return options.defaultResolver(request, { ...options, conditions });
};
