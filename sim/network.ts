import type { OpenServer } from '@expat/server';
import type { Random } from '@expat/server/demo/seeded-random';
import type { Model, SentChange } from './model';
import type { Phone } from './phone';

const FAULT_CHANCE = 0.08;

interface Call {
  phone: Phone;
  url: URL;
  init: RequestInit | undefined;
}

/** Loses, repeats and delays requests, and tells the model what the server accepted. */
export class Network {
  isFaulty = false;
  /** Runs while a request is on its way, as a user's tap might. */
  meanwhile: (phone: Phone) => Promise<void> = () => Promise.resolve();
  readonly faults = { lostRequests: 0, lostReplies: 0, duplicates: 0, refusals: 0 };
  /** The client takes any failed fetch for a lost one, so what goes wrong in here is kept for the end. */
  readonly surprises: unknown[] = [];
  private readonly delayed: Call[] = [];
  private readonly acceptedIds = new Set<string>();

  constructor(
    private readonly server: OpenServer,
    private readonly model: Model,
    private readonly random: Random,
  ) {}

  async fetch(phone: Phone, address: string, init: RequestInit | undefined): Promise<Response> {
    const call = { phone, url: new URL(address), init };
    if (call.url.pathname === '/api/sync/pull')
      call.url.searchParams.set('limit', String(this.random.pick([3, 10, 500])));
    const happens = () => this.isFaulty && this.random.chance(FAULT_CHANCE);
    const [isLost, isDuplicated, isRaced, isReplyLost] = [happens(), happens(), happens(), happens()];

    if (isDuplicated) {
      this.faults.duplicates++;
      this.delayed.push(call);
    }
    if (isLost || phone.isDead) {
      this.faults.lostRequests++;
      throw new TypeError('The request was lost');
    }
    const surprised = (error: unknown) => {
      this.surprises.push(error);
      throw error;
    };
    const response = await this.deliver(call).catch(surprised);
    if (isRaced) await this.meanwhile(phone).catch(surprised);
    if (!isReplyLost) return response;
    this.faults.lostReplies++;
    throw new TypeError('The reply was lost');
  }

  /** An old request turns up at the server, and no one hears the answer. */
  async deliverDelayed(): Promise<void> {
    const [call] = this.delayed.splice(this.random.between(0, this.delayed.length - 1), 1);
    if (call) await this.deliver(call);
  }

  private async deliver({ phone, url, init }: Call): Promise<Response> {
    const response = await this.server.fetch(new Request(url, { ...init, signal: null }));
    if (response.status >= 500 || response.status === 400)
      throw new Error(`${url.pathname}: ${await response.text()}`);
    if (url.pathname !== '/api/sync/push') return response;

    const { mutations } = JSON.parse(init?.body as string) as {
      mutations: { id: string; changes: SentChange[] }[];
    };
    if (response.status === 422) {
      const { error } = (await response.clone().json()) as { error: { mutationId: string } };
      this.faults.refusals++;
      phone.promises.refused(mutations.find(({ id }) => id === error.mutationId)?.changes ?? []);
    }
    for (const { id, changes } of response.ok ? mutations : []) {
      if (this.acceptedIds.has(id)) continue;
      this.acceptedIds.add(id);
      for (const change of changes) {
        this.model.apply(change);
        phone.promises.kept(change);
      }
    }
    return response;
  }
}
