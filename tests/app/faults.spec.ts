import { writeFileSync } from 'node:fs';
import { arm, CRASH, FAULTS, restartForFaults, stepsSoFar } from '../support/faults.ts';
import { markedClip } from '../support/marks.ts';
import { decodingErrors } from '../support/native.ts';
import { seededRandom } from '../support/random.ts';
import { expect, test } from '../support/test.ts';

/** `FAULTS=200 npm test -- faults` runs that many in all. */
const TOTAL = Number(process.env.FAULTS ?? 8);

const clip = () => markedClip('clip.mp4', 2);
const toast = (app) => app.page.locator('ion-toast:not(.overlay-hidden)').first();
const EXPORTS = [
  ['extract-audio', 'format-mp3'],
  ['convert', 'format-mov'],
  ['convert', 'format-avi'],
  ['gif', 'width-240'],
  ['convert', 'quality-medium'],
];

async function saveProject(app) {
  await app.tap('name-save');
  await toast(app).waitFor();
  return (await app.page.getByText('Project saved').count()) ? { projects: 1 } : {};
}

/** `ready` leads up to the action. `act` ends when the app has answered, and says what it has promised to keep. */
const ACTIONS = {
  import: {
    ready: (app) => app.tap('tool-convert'),
    async act(app) {
      await app.choose(clip());
      await app.get('start').or(app.get('failure')).first().waitFor();
      await app.page.waitForTimeout(300);
    },
  },
  export: {
    async ready(app, round) {
      const [tool, choice] = EXPORTS[round % EXPORTS.length];
      await app.open(tool, clip());
      await app.tap(choice);
    },
    async act(app) {
      await app.tap('start');
      await app.get('result').or(app.get('failure')).first().waitFor();
      return { outputs: await app.get('result').count() };
    },
  },
  save: {
    async ready(app) {
      await app.open('edit', clip());
      await app.tap('edit-rotate', 'save-project');
      await app.get('name').waitFor();
    },
    act: saveProject,
  },
  delete: {
    mayRemove: 1,
    async ready(app) {
      await app.open('convert', clip());
      await app.tap('start');
      await app.finished();
      await app.tap('delete');
    },
    async act(app) {
      await app.answer('Delete');
      await app.get('tab-exports').or(toast(app)).first().waitFor();
    },
  },
};

const idsOf = (records) => records.map(({ id }) => id);
const kept = async (app) => ({
  outputs: idsOf(await app.storedRecords('output')),
  projects: idsOf(await app.storedRecords('project')),
});

/** Every job has ended, every listed file is there in full, and there is no other file. */
async function expectTidy(app) {
  await expect(async () => {
    const jobs = await app.storedRecords('job');
    expect(jobs.filter(({ status }) => status === 'queued' || status === 'running')).toEqual([]);
    const listed = [...(await app.storedRecords('output')), ...(await app.storedRecords('source'))];
    expect(await app.storedSizes()).toEqual(Object.fromEntries(listed.map(({ uri, media }) => [uri, media.sizeBytes])));
  }).toPass({ timeout: 20_000 });
}

async function expectNothingLost(app, before, promised, mayRemove, scratchFile) {
  const after = await kept(app);
  expect(after.projects).toEqual(expect.arrayContaining(before.projects));
  expect(after.projects.length).toBeGreaterThanOrEqual(before.projects.length + (promised?.projects ?? 0));
  expect(after.outputs).toEqual(expect.arrayContaining(before.outputs.filter((id) => id !== mayRemove)));
  if (!mayRemove) expect(after.outputs.length).toBeGreaterThanOrEqual(before.outputs.length + (promised?.outputs ?? 0));

  const sources = idsOf(await app.storedRecords('source'));
  for (const { history } of await app.storedRecords('project'))
    expect(sources).toContain(history.present.clips[0].sourceId);
  for (const id of after.outputs.filter((id) => !before.outputs.includes(id))) {
    writeFileSync(scratchFile, await app.storedBytes(`outputs/${id}`));
    expect(decodingErrors(scratchFile)).toBe('');
  }
}

/** A job that failed runs to its end, unless the app was killed before it had its own copy of the source. */
async function expectRetryWorks(app) {
  const sources = idsOf(await app.storedRecords('source'));
  for (const { id, request } of (await app.storedRecords('job')).filter(({ status }) => status === 'failed')) {
    await app.page.goto(`${app.url}#/progress/${id}`);
    await app.tap('retry');
    if (sources.includes(request.composition.clips[0].sourceId)) await app.get('result').waitFor();
    else {
      await expect(app.get('failure')).toContainText('Choose it again');
      await app.tap('dismiss');
    }
    await app.home();
  }
}

test.use({ expectFallback: true, expectedError: new RegExp(CRASH) });

Object.entries(FAULTS).forEach(([faultName, fault], faultIndex) => {
  Object.entries(ACTIONS).forEach(([actionName, { ready, act, mayRemove }], actionIndex) => {
    // In this order, the first eight meet each fault and each action twice.
    const place = ((actionIndex - faultIndex + 4) % 4) * 4 + faultIndex;
    const rounds = Math.ceil((TOTAL - place) / 16);
    if (rounds <= 0) return;

    test(`${faultName} during ${actionName}, ${rounds} times`, async ({ app }, testInfo) => {
      test.setTimeout(120_000 + 60_000 * rounds);
      const random = seededRandom(faultName + actionName);
      await restartForFaults(app);

      // A run without a fault counts the steps, and leaves something to lose.
      await ready(app, faultIndex);
      const start = await stepsSoFar(app);
      await act(app);
      let steps = (await stepsSoFar(app)) - start;
      await app.home();

      for (let round = 0; round < rounds;) {
        await ready(app, faultIndex + round);
        const before = await kept(app);
        const target = mayRemove && app.page.url().split('/').at(-1);
        const at = 1 + Math.floor(random() * steps);
        const disarm = await arm(app, fault, at, random);
        const promised = await act(app).catch(async (error) => {
          if (faultName !== 'a killed page' || !(await disarm())) throw error;
        });
        if (await disarm()) round++;
        else steps = Math.max(1, at - 1);

        // An app that lives on has cleaned up already.
        if (faultName !== 'a killed page') {
          await expect.poll(() => app.storedFiles('scratch')).toEqual([]);
          const listed = (await app.storedRecords('output')).map(({ uri }) => uri);
          expect((await app.storedFiles('outputs')).sort()).toEqual(listed.sort());
        }
        await app.restart();
        await expectTidy(app);
        await expectNothingLost(app, before, promised, target, testInfo.outputPath('output'));
        await expectRetryWorks(app);
      }
    });
  });
});
