const { execFileSync } = require('node:child_process');
const { startTestServer } = require('../../../e2e/support/server');

module.exports = async () => {
  execFileSync(process.execPath, [require.resolve('../../server/scripts/build.mjs')]);
  const twoDaysAgo = new Date(Date.now() - 2 * 86_400_000).toISOString().slice(0, 10);
  globalThis.testServer = await startTestServer({ [twoDaysAgo]: { JPY: 150, EUR: 0.9 } });
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
};
