import { onboardingChanges } from '@expat/core';
import assert from 'node:assert/strict';
import { Run, type World } from './run';
import { checkDevice, checkServerTotals } from './verdict';

const STEPS = 150;
const START_MS = Date.parse('2027-03-10T03:00:00Z');

async function play(run: Run): Promise<void> {
  const { world, operator, network, model } = run;
  world.clock.nowMs = START_MS;
  await operator.forgetEarlierSeeds();
  await operator.publish(30);
  const first = await run.addPhone('sign-up');
  const userId = first.client.state().account?.userId ?? '';
  const draft = {
    countryCode: 'JP',
    localCurrency: 'JPY',
    monthlyIncome: '',
    savingsGoal: '100000',
  } as const;
  const onboarding = onboardingChanges(draft, {
    userId,
    today: first.client.today(),
    timeZone: 'Asia/Tokyo',
    nowMs: START_MS,
  });
  await run.commit(first, onboarding.ok ? onboarding.value : []);
  await first.client.sync();
  await run.addPhone('sign-in');

  network.isFaulty = true;
  for (let step = 0; step < STEPS; step++) {
    if (step === STEPS / 3) await run.addPhone('sign-in');
    await run.step();
  }
  await run.settle();

  assert.deepEqual(network.surprises, []);
  assert.deepEqual(
    [...run.mustSurvive].filter((id) => !model.records('transaction')[id]),
    [],
    'Saved transactions were lost',
  );
  for (const phone of run.phones) {
    phone.promises.checkAllKept();
    assert.deepEqual(phone.shownKeys, [...new Set(phone.shownKeys)], `${phone.name} showed an alert twice`);
    await checkDevice(phone.name, phone.client, model, operator.rates);
  }
  await checkServerTotals(world.server, userId, model, operator.rates);
}

/** Three devices live through one seed's events. A fourth then loads what the server holds. */
export async function runSeed(world: World, seed: number) {
  const run = new Run(world, seed);
  const error = await play(run).then(
    () => undefined,
    (thrown: unknown) => thrown,
  );
  for (const phone of run.phones) phone.close();
  return { error, story: run.story, faults: run.network.faults };
}
