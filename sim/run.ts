import type { Notifier } from '@expat/client';
import { NO_NOTIFIER } from '@expat/client/node';
import { addDays, rowKeyText, type AlertMessage, type Change } from '@expat/core';
import bundle from '@expat/core/rates.json';
import type { OpenServer } from '@expat/server';
import { seededRandom } from '@expat/server/demo/seeded-random';
import { join } from 'node:path';
import { randomAction } from './actions';
import { saveTransaction, type Actor } from './ledger-actions';
import { Model } from './model';
import { Network } from './network';
import { Operator } from './operator';
import { Phone } from './phone';

const HOUR_MS = 3_600_000;
const SERVER_URL = 'http://127.0.0.1';
/** Five days fast is enough for the server to refuse what such a device dates today. */
const CLOCK_ERRORS_HOURS = [0, 0, 3, -3, -48, 120];

export interface World {
  server: OpenServer;
  clock: { nowMs: number };
  folder: string;
}

/** One seed's devices, and everything that can happen to them. */
export class Run {
  readonly story: string[] = [];
  readonly model = new Model();
  readonly random;
  readonly network;
  readonly operator;
  readonly phones: Phone[] = [];
  /** Transactions that someone saved, and that no one has deleted or discarded. */
  readonly mustSurvive = new Set<string>();
  private readonly undoable = new Map<Phone, Actor['undoable']>();

  constructor(
    readonly world: World,
    readonly seed: number,
  ) {
    this.random = seededRandom(seed);
    this.network = new Network(world.server, this.model, this.random);
    this.operator = new Operator(world.server, this.random);
    this.network.meanwhile = (phone) => this.act(phone);
  }

  async addPhone(type: 'sign-up' | 'sign-in'): Promise<Phone> {
    const name = `phone ${this.phones.length + 1}`;
    const phone = new Phone(name, join(this.world.folder, `${this.seed} ${name}.db`), (self) => ({
      fetch: (address, init) => this.network.fetch(self, address as string, init),
      nowMs: () => this.world.clock.nowMs + self.clockErrorMs,
      timeZone: () => 'Asia/Tokyo',
      notifier: this.notifierFor(self),
      newId: () => this.random.uuid(),
      loadRateBundle: () => Promise.resolve({ snapshots: bundle.snapshots.slice(-3) }),
    }));
    this.phones.push(phone);
    this.undoable.set(phone, []);
    await phone.restart();
    const { isFaulty } = this.network;
    this.network.isFaulty = false;
    await phone.client.signIn(SERVER_URL, {
      type,
      email: `seed${this.seed}@example.com`,
      password: 'simulated password',
    });
    // Every row is priced from the operator's rates, which the model knows.
    await phone.client.refreshRates();
    this.network.isFaulty = isFaulty;
    return phone;
  }

  private notifierFor(phone: Phone): Notifier {
    const show = ({ data: { key } }: AlertMessage) => Promise.resolve(void phone.shownKeys.push(key));
    return { ...NO_NOTIFIER, show };
  }

  private actorOn(phone: Phone): Actor {
    return { client: phone.client, random: this.random, undoable: this.undoable.get(phone) ?? [] };
  }

  async commit(phone: Phone, changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    const [first] = changes as [Change];
    const isThere = () => phone.hasTransaction(first.id);
    const wasThere = await isThere();
    await phone.client.commit(changes);
    // An undo does nothing if another device's undo, or its second delete, got here first.
    if (
      first.op === 'create' &&
      first.kind === 'transaction' &&
      first.generation > 1 &&
      (wasThere || !(await isThere()))
    )
      return;
    phone.promises.made(changes);
    for (const change of changes) {
      this.story.push(`  ${change.op} ${rowKeyText(change)}`);
      if (change.op === 'delete') this.mustSurvive.delete(change.id);
      // A payment is left out: another device may have made the same one, and deleted it.
      else if (change.op === 'create' && change.fields.source === 'manual' && change.generation === 1)
        this.mustSurvive.add(change.id);
    }
  }

  /** A new device shows no screen to act on until its first load has brought the profile and categories. */
  async act(phone: Phone): Promise<void> {
    const { hasFirstPage, completeAfter } = phone.client.state();
    if (!hasFirstPage || completeAfter?.startsWith('9999')) return;
    const { name, action } = randomAction(this.random);
    this.story.push(`${phone.name}: ${name}`);
    await phone.attempt(async () => this.commit(phone, await action(this.actorOn(phone))));
  }

  async resolveRefusals(phone: Phone): Promise<void> {
    const { client } = phone;
    for (const refusal of await client.queries.refusals()) {
      const row = await client.queries.transaction(refusal.id);
      const fix =
        row && this.random.chance(0.6)
          ? await saveTransaction(this.actorOn(phone), { date: addDays(client.today(), -7) }, row)
          : [];
      this.story.push(
        `${phone.name}: ${fix.length > 0 ? 'fix' : 'discard'} ${refusal.id} (${refusal.reason})`,
      );
      await (fix.length > 0 ? this.commit(phone, fix) : client.discardRefused(refusal));
      if (fix.length === 0) this.mustSurvive.delete(refusal.id);
    }
  }

  async step(): Promise<void> {
    const { random, network, world } = this;
    const phone = random.pick(this.phones);
    const events: [weight: number, name: string, happen: () => unknown][] = [
      [20, 'acts', () => this.act(phone)],
      [12, 'syncs', () => phone.client.sync()],
      [3, 'is about to be killed', () => (phone.statementsToLive = random.between(0, 40))],
      [2, 'has its clock set', () => (phone.clockErrorMs = random.pick(CLOCK_ERRORS_HOURS) * HOUR_MS)],
      [1, 'reviews refusals', () => phone.attempt(() => this.resolveRefusals(phone))],
      [2, 'waits while the alerts job runs', () => world.server.runJob('alerts')],
      [3, 'waits while an old request arrives', () => network.deliverDelayed()],
      [1, 'waits until access tokens expire', () => (world.clock.nowMs += HOUR_MS)],
      [1, 'waits while rates are published', () => this.operator.publish(random.pick([0, 1, 9, 30]))],
    ];
    const [, name, happen] = random.pick(
      events.flatMap((event) => Array.from({ length: event[0] }, () => event)),
    );
    this.story.push(`${phone.name} ${name}`);
    await happen();
    if (phone.isDead) await phone.restart();
  }

  async settle(): Promise<void> {
    this.network.isFaulty = false;
    for (const phone of this.phones) {
      phone.clockErrorMs = 0;
      await phone.restart();
      await phone.client.sync();
      for (let tries = 0; phone.client.state().refusedCount > 0 && tries < 10; tries++) {
        await this.resolveRefusals(phone);
        await phone.client.sync();
      }
    }
    await this.addPhone('sign-in');
    for (const { client } of this.phones) await client.sync();
  }
}
