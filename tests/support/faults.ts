/** Brings about a fault at a chosen step of what the app does. A step is a change to storage, or a worker's message. */

/** Runs in the page, before the app. It stops at a dialog, so that the test can act at that very moment. */
function countSteps() {
  if (location.protocol === 'about:') return;
  const faults = (window.faults = { steps: 0, at: Infinity, failingWrites: 0 });
  const step = () => {
    if (++faults.steps !== faults.at) return;
    const { worker, failingWrites = 0 } = JSON.parse(prompt('fault'));
    if (worker) new BroadcastChannel('crash').postMessage(worker);
    faults.failingWrites = failingWrites;
  };
  const before = (type, name, action) => {
    const original = type.prototype[name];
    type.prototype[name] = function (...args) {
      step();
      const result = original.apply(this, args);
      action?.call(this);
      return result;
    };
  };
  for (const name of ['put', 'delete']) {
    before(IDBObjectStore, name, function () {
      if (faults.failingWrites-- > 0) this.transaction.abort();
    });
  }
  before(FileSystemFileHandle, 'move');
  before(FileSystemDirectoryHandle, 'removeEntry');
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', step);
    }
  };
}

export const CRASH = 'Crash on demand';

const crashOnDemand = (url) => `new BroadcastChannel('crash').onmessage = ({ data }) => {
  if ('${url}'.includes(data)) { reportError(new Error('${CRASH}')); close(); }
};`;

async function killPage(app) {
  const session = await app.page.context().browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  for (const { id } of processInfo.filter(({ type }) => type === 'renderer')) process.kill(id, 'SIGKILL');
}

/** Each does its part outside the page, and returns what the page is to do. */
export const FAULTS = {
  'a killed page': killPage,
  'a crashed worker': (app, random) => ({
    worker: ['engine', 'engine', 'ffmpeg', '.worker'][Math.floor(random() * 4)],
  }),
  'a full disk': (app) => app.limitSpace(0).then(() => ({})),
  'a failed record write': (app, random) => ({ failingWrites: 1 + Math.floor(random() * 2) }),
};

/** Starts the browser again, ready for faults. */
export async function restartForFaults(app) {
  app.workerPrelude = crashOnDemand;
  app.pagePrelude = countSteps;
  await app.restart();
}

export const stepsSoFar = (app) => app.page.evaluate(() => window.faults.steps);

/** Has `fault` happen `steps` from now. The function that it returns calls that off, and says whether it came too late. */
export async function arm(app, fault, steps, random) {
  let happening;
  app.page.once('dialog', (dialog) => {
    happening = Promise.resolve(fault(app, random)).then((orders) => orders && dialog.accept(JSON.stringify(orders)));
  });
  await app.page.evaluate((steps) => (window.faults.at = window.faults.steps + steps), steps);
  return async () => {
    await app.page.evaluate(() => (window.faults.at = Infinity)).catch(() => {}); // The page may have been killed.
    await happening;
    return happening !== undefined;
  };
}
