module.exports = () => globalThis.testServer.remove();
