import { ClientError, openClient, type Client, type Device } from '@expat/client';
import { nodeDevice, openNodeDatabase, secretsInMemory, type NodeDatabase } from '@expat/client/node';
import { Promises } from './promises';

/** A real client on a real file, which can be killed between any two statements. */
export class Phone {
  readonly promises = new Promises();
  readonly shownKeys: string[] = [];
  clockErrorMs = 0;
  /** Dies just before this many more statements have run. */
  statementsToLive = Infinity;
  client!: Client;
  private database?: NodeDatabase;
  private readonly secrets = secretsInMemory();

  constructor(
    readonly name: string,
    private readonly path: string,
    private readonly surroundings: (phone: Phone) => Partial<Device>,
  ) {}

  get isDead(): boolean {
    return this.statementsToLive <= 0;
  }

  /** Closing the file drops an open transaction, as a kill does. */
  close(): void {
    this.database?.close();
  }

  async restart(): Promise<void> {
    this.close();
    const database = (this.database = openNodeDatabase(this.path));
    this.statementsToLive = Infinity;
    this.client = await openClient(
      nodeDevice({
        ...this.surroundings(this),
        secrets: this.secrets,
        database: {
          exec: (sql) => database.exec(sql),
          query: (sql, params) =>
            --this.statementsToLive > 0 ? database.query(sql, params) : Promise.reject(new Error('Killed')),
        },
      }),
    );
    // No power is cut here, and flushing would take most of the time.
    await database.exec('pragma synchronous = off');
  }

  /** Looks into the file directly, which no kill interrupts. */
  async hasTransaction(id: string): Promise<boolean> {
    return (await this.database?.query('select id from transactions where id = ?', [id]))?.length === 1;
  }

  /** Runs something that a kill may cut short, or that a device whose clock is days out may turn down. */
  async attempt(work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!(error instanceof ClientError)) throw error;
      const isKill = this.isDead && error.code === 'storage';
      if (!isKill && !(error.code === 'invalid_change' && error.details.field === 'date')) throw error;
    }
  }
}
