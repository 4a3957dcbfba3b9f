import { addDays, utcDay } from '@expat/core';
import type { OpenServer } from '@expat/server';
import type { Random } from '@expat/server/demo/seeded-random';
import { writeFileSync } from 'node:fs';
import type { RateTable } from './model';

/** Publishes and corrects rates through the rates file, and keeps its own table of every revision for the model. */
export class Operator {
  readonly rates: RateTable = new Map();

  constructor(
    private readonly server: OpenServer,
    private readonly random: Random,
  ) {}

  /** The server is shared between seeds, and a seed must not depend on the ones before it. */
  async forgetEarlierSeeds(): Promise<void> {
    await this.server.services.database.asServer(async (tx) => {
      await tx.execute('delete from rate_snapshots where revision > 0');
      await tx.execute('delete from rate_readings');
    });
  }

  async publish(daysAgo: number): Promise<void> {
    const { settings, nowMs } = this.server.services;
    const revision = this.rates.size + 1;
    const date = addDays(utcDay(nowMs()), -daysAgo);
    // Adding the revision makes sure that a correction differs from what it corrects.
    const hundredths = {
      JPY: this.random.between(14, 16) * 1000 + revision,
      EUR: this.random.between(80, 99),
      GBP: this.random.between(70, 85),
    };
    const quotes = Object.fromEntries(
      Object.entries(hundredths).map(([code, rate]) => [`USD${code}`, rate / 100]),
    );
    writeFileSync(
      settings.RATES_FILE ?? '',
      JSON.stringify([{ source: 'USD', timestamp: Date.parse(date) / 1000, quotes }]),
    );
    await this.server.runJob('rates');
    this.rates.set(`${date}#${revision}`, hundredths);
  }
}
