// Serves a functions bundle as Cloud Functions would, from the directory that it is copied to.
const { createRequire } = require('node:module');

const express = createRequire(require.resolve('firebase-functions'))('express');
const functions = require('./lib/index.js');

const server = express()
  .use(express.json())
  .post('/:name', (request, response) => functions[request.params.name](request, response))
  .listen(0, '127.0.0.1', () => process.send(server.address().port));
