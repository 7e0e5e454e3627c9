import { events } from './backend';

async function runSteps(steps, afterStep) {
  for (const step of steps) {
    await step();
    await afterStep();
  }
}

/** Each `runWrites` performs the same writes, and differs only in how their events arrive. */
export const DELIVERY_MODES = [
  { mode: 'once and in order', runWrites: (steps) => runSteps(steps, events.deliver) },
  { mode: 'twice', runWrites: (steps) => runSteps(steps, events.deliver).then(events.replayInReverse) },
  {
    mode: 'late and in reverse',
    runWrites: (steps) => runSteps(steps, events.collect).then(events.replayInReverse),
  },
];
