/** `fetch` without connection reuse, which fails when an emulator has closed an idle connection. */
module.exports = function fetchOnNewConnection(input, options) {
  const request = new Request(input, options);
  request.headers.set('connection', 'close');
  return fetch(request);
};
