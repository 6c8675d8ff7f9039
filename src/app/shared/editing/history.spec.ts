import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { historyOf, record, redo, undo } from './history';

const times = (count, action, history) => Array.from({ length: count }).reduce(action, history);

test('it behaves as a list with a place in it', async () => {
  await fc.assert(
    fc.property(fc.array(fc.oneof(fc.constantFrom('undo', 'redo'), fc.nat(3)), { maxLength: 45 }), (actions) => {
      let [history, states, at] = [historyOf(0), [0], 0];
      for (const action of actions) {
        if (action === 'undo') [history, at] = [undo(history), Math.max(0, at - 1)];
        else if (action === 'redo') [history, at] = [redo(history), Math.min(states.length - 1, at + 1)];
        else {
          history = record(history, action);
          if (action !== states[at]) [states, at] = [[...states.slice(0, at + 1), action], at + 1];
        }
        expect([...history.past, history.present, ...history.future]).toEqual(states);
        expect(history.present).toBe(states[at]);
      }
    }),
  );
});

test('it goes back 50 steps, and forward again', () => {
  const undone = times(
    99,
    undo,
    times(70, (history) => record(history, history.present + 1), historyOf(0)),
  );
  expect([undone.present, times(99, redo, undone).present]).toEqual([20, 70]);
});
