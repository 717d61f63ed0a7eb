const { Agent } = require('node:http');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXMLHttpRequest = require('xhr2');

const fetchOnNewConnection = require('./fetchOnNewConnection');
const { recordRequest, removeAllTargets } = require('./listenChannels');

// A reused connection fails when the emulator has closed it, and xhr2 does not retry.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

class XMLHttpRequest extends NodeXMLHttpRequest {
  open(method, url, ...options) {
    this.requestUrl = new URL(url);
    super.open(method, url, ...options);
  }

  send(body) {
    const { pathname, searchParams } = this.requestUrl;
    // The channel has to stay open until `removeAllTargets`.
    if (searchParams.get('TYPE') === 'terminate') return;
    if (body && pathname.endsWith('/Listen/channel')) recordRequest(this, this.requestUrl, body);
    // xhr2 logs a warning for the empty body that Firestore sends with each GET request.
    super.send(body || undefined);
  }
}

module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  timers = new Set();

  async setup() {
    await super.setup();

    const networkGlobals = {
      fetch: fetchOnNewConnection,
      Headers,
      Request,
      Response,
      XMLHttpRequest,
    };
    Object.assign(this.global, networkGlobals);
    // Expo's set-up replaces these with inert mocks, and setUpNativeTests.ts restores them.
    this.global.nodeNetworkGlobals = networkGlobals;

    // The app's long timers, such as the query cache's garbage collection, would keep jest alive.
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.timers.add(timer);
      return timer;
    };
  }

  async handleTestEvent({ name }) {
    if (name === 'test_done') await removeAllTargets();
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
