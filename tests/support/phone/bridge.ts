import { readFileSync } from 'node:fs';

const BRIDGES = {
  android: 'node_modules/@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: 'node_modules/@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
};

/** Carries the messages. It is a shared worker because Playwright copies and keeps what pages and their workers send. */
export const RELAY_SCRIPT = `onconnect = ({ ports: [port] }) => {
  port.onmessage = async ({ data: body }) => {
    port.postMessage(await (await fetch('/_native_', { method: 'POST', body })).json());
  };
};`;

/** Runs in the page, and sets up what a phone's web view has before Capacitor's script starts. */
function prepareWebView(platform, plugins) {
  const { port } = new SharedWorker('/_native_.js', { name: crypto.randomUUID() });
  port.onmessage = ({ data }) => data.forEach((result) => window.Capacitor.fromNative(result));
  const post = (message) => port.postMessage(message);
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
