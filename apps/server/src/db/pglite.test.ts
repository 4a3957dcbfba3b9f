import fs from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../../test/test-server';
import { openPglite } from './pglite';

test('the embedded database survives a broken first start, flushes commits, and admits one server', async () => {
  const folder = scratchFolder();
  fs.mkdirSync(join(folder, 'pglite.new'));
  fs.writeFileSync(join(folder, 'pglite.new', 'PG_VERSION'), 'left by a kill');
  const engine = await openPglite(folder);
  await engine.drizzle.execute('create table notes (text text)');

  const fsync = vi.spyOn(fs, 'fsyncSync');
  await engine.drizzle.execute("insert into notes values ('kept')");
  expect(fsync).toHaveBeenCalled();

  await expect(openPglite(folder)).rejects.toThrow('Another server is using');
  await engine.tidy();
  await engine.close();

  const reopened = await openPglite(folder);
  expect((await reopened.drizzle.execute('select * from notes')).rows).toEqual([{ text: 'kept' }]);
  await reopened.close();
  expect(fs.statSync(join(folder, 'pglite')).mode & 0o077).toBe(0);
});
