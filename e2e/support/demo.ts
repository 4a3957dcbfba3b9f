import type { Login } from './app';
import { runServer, type RunningServer } from './server';

/** The demo command, with the sign-in that it prints. */
export async function startDemo(): Promise<RunningServer & { login: Login }> {
  const server = await runServer(['demo'], { TZ: 'Asia/Tokyo' }, /erased when you stop/);
  const [, email = '', password = ''] = /Email: +(\S+)\s+Password: +(\S+)/.exec(server.output) ?? [];
  return { ...server, login: { email, password } };
}
