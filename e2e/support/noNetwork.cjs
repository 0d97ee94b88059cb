// Loaded into each thread of a server under test. Any attempt to connect out fails, as it would with no network.
const { Socket } = require('node:net');

Socket.prototype.connect = () => {
  throw new Error('This server has no network.');
};
