import { readFileSync } from 'node:fs';

const BRIDGES = {
  android: 'node_modules/@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: 'node_modules/@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
};

/** Runs in the page, and sets up what a phone's web view has before Capacitor's script starts. */
function prepareWebView(platform, plugins) {
  async function post(body) {
    const response = await fetch('/_native_', { method: 'POST', body });
    for (const result of await response.json()) window.Capacitor.fromNative(result);
  }
  const header = ([name, methods]) => ({
    name,
    methods: methods.map((name) => ({ name, rtype: name === 'addListener' ? 'callback' : 'promise' })),
  });
  window.WEBVIEW_SERVER_URL = location.origin;
  window.Capacitor = {
    Plugins: Object.fromEntries(plugins.map(([name]) => [name, {}])),
    PluginHeaders: plugins.map(header),
  };
  // Capacitor asks this way whether to replace fetch and cookies.
  window.prompt = () => 'false';
  if (platform === 'android') return void (window.androidBridge = { postMessage: post });

  window.webkit = { messageHandlers: { bridge: { postMessage: (call) => post(JSON.stringify(call)) } } };
  window.navigation.addEventListener('navigate', (event) => {
    const { url } = event.destination;
    if (url.startsWith(location.origin) || url === 'about:blank') return;
    event.preventDefault();
    post(JSON.stringify({ pluginId: 'UIApplication', methodName: 'open', options: { url } }));
  });
}

/** Capacitor's own script for the platform, whose messages go to the test's server instead of native code. */
export const bridgeScript = (platform, plugins) => `if (location.protocol === 'http:') {
  (${prepareWebView})(${JSON.stringify(platform)}, ${JSON.stringify(plugins)});
  ${readFileSync(BRIDGES[platform], 'utf8')}
}`;
